import type { ShareContent, ShareOutcome, ShareSheet } from '@/core/attachments/mediaServices';
import { runSystemPrompt } from '@/platform/device/systemPrompt';
import { downloadFile, toBrowserFile, wrapBrowserFile } from '@/platform/files/browserFiles';

/** Returns `false` if the browser has no share sheet, or refuses to open it for `data`. */
async function presentShareSheet(data: ShareData): Promise<boolean> {
  if (!navigator.canShare?.(data)) return false;
  try {
    await runSystemPrompt(() => navigator.share(data));
    return true;
  } catch (error) {
    const isCancelled = error instanceof DOMException && error.name === 'AbortError';
    return isCancelled;
  }
}

async function bundleFiles(files: File[], title: string): Promise<File> {
  const [firstFile] = files;
  if (firstFile && files.length === 1) return firstFile;
  const { createZipFile } = await import('./createZipFile');
  return createZipFile(files, `${title}.zip`);
}

async function shareContent({ title, text, ...content }: ShareContent): Promise<ShareOutcome> {
  const files = await Promise.all(content.files.map(toBrowserFile));
  if (await presentShareSheet({ title, text, files })) return 'presented';

  if (files.length === 0) {
    await navigator.clipboard.writeText(text);
    return 'copied';
  }
  const textFiles = text === '' ? [] : [new File([text], `${title}.txt`)];
  downloadFile(wrapBrowserFile(await bundleFiles([...textFiles, ...files], title)));
  return 'downloaded';
}

export const shareSheet: ShareSheet = { shareContent };
