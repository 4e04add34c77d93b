import { BACKUP_EXTENSION, MANIFEST_PATH } from '@/core/backup/backupFormat';
import { groupByKey } from '@/core/collections/arrays';
import { UserError } from '@/core/errors/userError';
import { streamFile, type ReadableFile } from '@/core/files/file';
import { splitFileName } from '@/core/files/fileNames';
import { hasZipSignature, listZipEntries, type ZipEntry } from '@/core/zip/readZip';

/** A file that the user picked, or one inside a zip file that they picked. */
export type SourceFile = ZipEntry;

export type SourceTree = ReturnType<typeof createSourceTree>;

/** Matches `.obsidian/`, `.trash/`, `.DS_Store` and the resource forks that macOS adds. */
const HIDDEN_PATH_PATTERN = /(?:^|\/)(?:\.[^./]|__MACOSX\/)/;

/** One tree for each zip file among `pickedFiles`, and one for all the other files. */
export async function openSourceTrees(pickedFiles: readonly ReadableFile[]): Promise<SourceTree[]> {
  const archives: SourceFile[][] = [];
  const looseFiles: SourceFile[] = [];
  for (const file of pickedFiles) {
    const { name, byteCount, modifiedAt = null } = file;
    if (/\.(tgz|tar|gz|7z|rar|jex)$/i.test(name)) {
      throw new UserError(`“${name}” is not a zip file. Export as a zip, or unpack it and zip it.`);
    }
    if (await isArchive(file)) archives.push(await listArchiveFiles(file));
    else looseFiles.push({ path: name, byteCount, modifiedAt, content: streamFile(file) });
  }
  return [...archives, looseFiles].map(createSourceTree);
}

/** A .docx has the signature of a zip file too, so the extension decides where there is one. */
async function isArchive(file: ReadableFile): Promise<boolean> {
  const extension = splitFileName(file.name).extension.toLowerCase();
  return extension === '' ? hasZipSignature(file) : ['.zip', BACKUP_EXTENSION].includes(extension);
}

async function listArchiveFiles(file: ReadableFile): Promise<SourceFile[]> {
  const entries = await listZipEntries(file);
  if (entries.some(({ path }) => path === MANIFEST_PATH)) {
    throw new UserError(`“${file.name}” is a backup. Open it with “Restore a backup”.`);
  }
  return entries.filter(({ path }) => !HIDDEN_PATH_PATTERN.test(path));
}

export function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1).normalize('NFC');
}

/** Resolves `.` and `..`, and folds the differences that Windows and macOS ignore. */
function toPathKey(path: string): string {
  const segments: string[] = [];
  for (const segment of path.normalize('NFC').toLowerCase().split(/[/\\]/)) {
    if (segment === '..') segments.pop();
    else if (segment !== '.' && segment !== '') segments.push(segment);
  }
  return `/${segments.join('/')}`;
}

function toStemKey(path: string): string {
  return splitFileName(getBaseName(toPathKey(path))).stem;
}

function createSourceTree(files: readonly SourceFile[]) {
  const filesByStem = groupByKey(files, ({ path }) => toStemKey(path));
  const filesByPath = new Map(files.map((file) => [toPathKey(file.path), file]));

  /** The files that are named like `path`, whatever their directory and extension. */
  function listFilesByStem(path: string): SourceFile[] {
    return filesByStem.get(toStemKey(path)) ?? [];
  }

  /** Looks for `target` beside `notePath`, then under any directory, then by its name alone. */
  function findLinkedFile(notePath: string, target: string): SourceFile | undefined {
    const targetKey = toPathKey(target);
    const findBySuffix = (suffix: string) =>
      listFilesByStem(target)
        .filter(({ path }) => toPathKey(path).endsWith(suffix))
        .sort((left, right) => left.path.length - right.path.length)[0];
    return (
      filesByPath.get(toPathKey(`${notePath}/../${target}`)) ??
      findBySuffix(targetKey) ??
      findBySuffix(`/${getBaseName(targetKey)}`)
    );
  }

  return { files, listFilesByStem, findLinkedFile };
}
