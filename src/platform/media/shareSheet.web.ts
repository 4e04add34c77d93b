import type { ShareContent, ShareOutcome, ShareSheet } from '@/core/attachments/mediaServices';
import { createFileNameAllocator } from '@/core/files/fileNames';
import { runSystemPrompt } from '@/platform/device/systemPrompt';
import { downloadFile, toBrowserFile, wrapBrowserFile } from '@/platform/files/browserFiles';
import { fileDialogs } from '@/platform/files/fileDialogs';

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

/** Several files are downloaded as one zip file. */
async function downloadFiles(files: File[], title: string): Promise<void> {
  const [firstFile] = files;
  if (firstFile && files.length === 1) return downloadFile(wrapBrowserFile(firstFile));

  const { streamZip, ZIP_MIME_TYPE } = await import('@/core/zip/writeZip');
  const allocateName = createFileNameAllocator();
  const content = streamZip(async (zip) => {
    for (const file of files) {
      await zip.addFile(allocateName(file.name), wrapBrowserFile(file), file.lastModified);
    }
  });
  await fileDialogs.saveFile({ name: `${title}.zip`, mimeType: ZIP_MIME_TYPE, content });
}

async function shareContent({ title, text, ...content }: ShareContent): Promise<ShareOutcome> {
  const files = await Promise.all(content.files.map(toBrowserFile));
  if (await presentShareSheet({ title, text, files })) return 'presented';

  if (files.length === 0) {
    await navigator.clipboard.writeText(text);
    return 'copied';
  }
  const textFiles = text === '' ? [] : [new File([text], `${title}.txt`)];
  await downloadFiles([...textFiles, ...files], title);
  return 'downloaded';
}

export const shareSheet: ShareSheet = { shareContent };
