/** A manifest element with the given `android:name`. */
function createNamedElement(name, attributes = {}, children = {}) {
  return { $: { 'android:name': name, ...attributes }, ...children };
}

/** Adds `element` under `parent`, in place of the `tag` element that has the same name. */
function setNamedElement(parent, tag, element) {
  const otherElements = (parent[tag] ?? []).filter(
    (other) => other.$['android:name'] !== element.$['android:name'],
  );
  parent[tag] = [...otherElements, element];
}

module.exports = { createNamedElement, setNamedElement };
