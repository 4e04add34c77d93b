import { UserError } from '@/core/errors/userError';
import type { FileContent } from '@/core/files/file';

type SizedContent = { byteCount: number; content: FileContent };

const MAX_JSON_MEGABYTES = 250;

/** Throws a `UserError` if the content is over `maxMegabytes` or is not UTF-8. */
export async function readTextContent(
  { byteCount, content }: SizedContent,
  maxMegabytes: number,
): Promise<string> {
  if (byteCount > maxMegabytes * 1e6) throw new UserError(`The file is over ${maxMegabytes} MB.`);
  const bytes = new Uint8Array(byteCount);
  let offset = 0;
  await content((chunk) => {
    bytes.set(chunk, offset);
    offset += chunk.length;
    return Promise.resolve();
  });
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw new UserError('The text is not UTF-8. Save it again as UTF-8.', { cause: error });
  }
}

export async function readJsonContent(file: SizedContent): Promise<unknown> {
  const text = await readTextContent(file, MAX_JSON_MEGABYTES);
  try {
    return JSON.parse(text) as unknown;
  } catch (error) {
    throw new UserError('The file is cut off or is not valid JSON.', { cause: error });
  }
}
