import type { LocalFile, PickedFile } from '@/core/files/file';
import type { FileDialogs, OutgoingFile, PickOptions } from '@/core/files/fileDialogs';
import { runSystemPrompt } from '@/platform/device/systemPrompt';

import { downloadFile, wrapBrowserFile, writeTemporaryFile } from './browserFiles';

// expo-document-picker would create an object URL of each file with its own type, HTML included.
function showFileInput(options: PickOptions): Promise<File[]> {
  const { mimeTypes = [], extensions = [], allowsMultiple = false } = options;
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = [...mimeTypes, ...extensions].join();
  input.multiple = allowsMultiple;
  input.hidden = true;
  document.body.append(input);
  return new Promise<File[]>((resolve) => {
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  }).finally(() => input.remove());
}

async function pickFiles(options: PickOptions = {}): Promise<PickedFile[]> {
  const files = await runSystemPrompt(() => showFileInput(options));
  return files.map(wrapBrowserFile);
}

function saveCopy(file: LocalFile): Promise<boolean> {
  downloadFile(file);
  return Promise.resolve(true);
}

async function saveFile({ name, content }: OutgoingFile): Promise<boolean> {
  const handle = await writeTemporaryFile(content);
  return saveCopy({ ...wrapBrowserFile(await handle.getFile()), name });
}

export const fileDialogs: FileDialogs = { pickFiles, saveFile, saveCopy };
