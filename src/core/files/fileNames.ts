// Path separators, what Windows forbids, control characters and text direction overrides.
const UNSAFE_CHARACTER_PATTERN = /[/\\:*?"<>|\p{Cc}\u202a-\u202e\u2066-\u2069]/gu;
const EXTENSION_PATTERN = /\.[a-z0-9]{1,10}$/i;
// File systems allow 255 bytes, and the extension and a duplicate's number need some of them.
const STEM_BYTE_LIMIT = 230;
const FIRST_COPY_NUMBER = 2;

/** Splits `fileName` before its last dot. `extension` includes the dot, or is empty. */
export function splitFileName(fileName: string): { stem: string; extension: string } {
  const extension = EXTENSION_PATTERN.exec(fileName)?.[0] ?? '';
  return { stem: fileName.slice(0, fileName.length - extension.length), extension };
}

function truncateStem(stem: string): string {
  const characters = [...stem].slice(0, STEM_BYTE_LIMIT);
  const encoder = new TextEncoder();
  while (encoder.encode(characters.join('')).length > STEM_BYTE_LIMIT) characters.pop();
  return characters.join('');
}

/** Returns `fileName` as a single path segment that every file system accepts. */
export function sanitizeFileName(fileName: string): string {
  const { stem, extension } = splitFileName(fileName.replace(UNSAFE_CHARACTER_PATTERN, '_'));
  const trimmedStem = truncateStem(stem).replace(/^[\s.]+|[\s.]+$/g, '');
  return (trimmedStem || 'File') + extension;
}

/** Returns a function that sanitizes names and numbers repeated ones: `a.jpg`, `a (2).jpg`. */
export function createFileNameAllocator(): (fileName: string) => string {
  // Each used name with the next number to try for it, so that a repeat does not count from 2 again.
  const copyNumbersByName = new Map<string, number>();
  return (fileName) => {
    const { stem, extension } = splitFileName(sanitizeFileName(fileName));
    let name = stem + extension;
    const baseKey = name.toLowerCase();
    let copyNumber = copyNumbersByName.get(baseKey) ?? FIRST_COPY_NUMBER;
    while (copyNumbersByName.has(name.toLowerCase()))
      name = `${stem} (${copyNumber++})${extension}`;
    copyNumbersByName.set(name.toLowerCase(), FIRST_COPY_NUMBER);
    copyNumbersByName.set(baseKey, copyNumber);
    return name;
  };
}
