import { pressButton } from './actions';

export const EXIF_LOCATION = 'Location 54.4542 N 3.2115 W';

/** Presses the button named `buttonName`, and picks `files` in the dialog that it opens. */
export async function chooseFiles(page, buttonName, files) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles(files);
}

/** A JPEG of a gradient with noise, which compresses about as well as a photograph. */
export async function createJpeg(page, size) {
  const dataUrl = await page.evaluate(({ width, height }) => {
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    const image = new ImageData(width, height);
    for (let index = 0; index < width * height; index++) {
      const noise = Math.random() * 16;
      image.data[index * 4] = ((index % width) / width) * 230 + noise;
      image.data[index * 4 + 1] = (index / width / height) * 230 + noise;
      image.data[index * 4 + 2] = 120 + Math.sin((index % width) / 9) * 60 + noise;
      image.data[index * 4 + 3] = 255;
    }
    canvas.getContext('2d').putImageData(image, 0, 0);
    return canvas.toDataURL('image/jpeg', 0.92);
  }, size);
  return Buffer.from(dataUrl.split(',')[1], 'base64');
}

/** Adds Exif data that holds `EXIF_LOCATION` and says that `jpeg` is rotated by 90 degrees. */
export function addExif(jpeg) {
  const tiffHeader = '4d4d002a00000008';
  const directoryWithOrientation = '0001' + '011200030000000100060000' + '00000000';
  const segment = Buffer.concat([
    Buffer.from('ffe10000', 'hex'),
    Buffer.from('Exif\0\0'),
    Buffer.from(tiffHeader + directoryWithOrientation, 'hex'),
    Buffer.from(EXIF_LOCATION),
  ]);
  segment.writeUInt16BE(segment.length - 2, 2);
  return Buffer.concat([jpeg.subarray(0, 2), segment, jpeg.subarray(2)]);
}

export function getImageSize(page, bytes) {
  return page.evaluate(async (imageBytes) => {
    const { width, height } = await createImageBitmap(new Blob([imageBytes]));
    return { width, height };
  }, new Uint8Array(bytes));
}

/** Records a WebM video of about a second. */
export async function recordVideo(page) {
  const bytes = await page.evaluate(async () => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 320, height: 180 });
    const context = canvas.getContext('2d');
    const recorder = new MediaRecorder(canvas.captureStream(), { mimeType: 'video/webm' });
    const recording = new Promise((resolve) => (recorder.ondataavailable = resolve));
    recorder.start();
    for (let frameIndex = 0; frameIndex < 20; frameIndex++) {
      context.fillStyle = `hsl(${200 + frameIndex * 3} 55% 55%)`;
      context.fillRect(0, 0, canvas.width, canvas.height);
      await new Promise((resolve) => setTimeout(resolve, 40));
    }
    recorder.stop();
    return new Uint8Array(await (await recording).data.arrayBuffer());
  });
  return Buffer.from(bytes);
}

/** Counts the originals, thumbnails and temporary files in the browser's storage. */
export function countStoredFiles(page) {
  return page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    let count = 0;
    for (const name of ['journal-files', 'journal-thumbnails', 'temporary-files']) {
      const directory = await root.getDirectoryHandle(name, { create: true });
      count += (await Array.fromAsync(directory.keys())).length;
    }
    return count;
  });
}
