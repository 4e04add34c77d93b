type Identified = { id: string };

export function replaceItem<Item extends Identified>(items: readonly Item[], item: Item): Item[] {
  return items.map((other) => (other.id === item.id ? item : other));
}

export function removeItem<Item extends Identified>(items: readonly Item[], item: Item): Item[] {
  return items.filter((other) => other.id !== item.id);
}

export function moveItem<Item extends Identified>(
  items: readonly Item[],
  item: Item,
  targetIndex: number,
): Item[] {
  const otherItems = removeItem(items, item);
  return [...otherItems.slice(0, targetIndex), item, ...otherItems.slice(targetIndex)];
}
