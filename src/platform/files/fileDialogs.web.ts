import type { PickedFile } from '@/core/files/file';
import type { FileDialogs, OutgoingFile, PickOptions } from '@/core/files/fileDialogs';
import { runSystemPrompt } from '@/platform/device/systemPrompt';

import { downloadBlob, wrapBrowserFile, writeTemporaryFile } from './browserFiles';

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

async function saveFile({ name, content }: OutgoingFile): Promise<boolean> {
  const handle = await writeTemporaryFile(content);
  downloadBlob(await handle.getFile(), name);
  return true;
}

export const fileDialogs: FileDialogs = { pickFiles, saveFile };
