import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const CAMERA_BARCODE = '2000000000015';

/** The EAN-13 modules of `CAMERA_BARCODE`: guard, six digits, guard, six digits, guard. */
const MODULES = [
  '101',
  '0001101 0001101 0100111 0100111 0001101 0100111',
  '01010',
  '1110010 1110010 1110010 1110010 1100110 1001110',
  '101',
]
  .join('')
  .replaceAll(' ', '');

const WIDTH = 640;
const HEIGHT = 480;
const MODULE_WIDTH = 3;
const BAR_HEIGHT = 140;

/** One YUV4MPEG2 frame with the barcode at its centre. */
function createVideo() {
  const luma = Buffer.alloc(WIDTH * HEIGHT, 200);
  const bars = Buffer.concat(
    [...MODULES].map((bit) => Buffer.alloc(MODULE_WIDTH, bit === '1' ? 20 : 200)),
  );
  const left = Math.floor((WIDTH - bars.length) / 2);
  const top = (HEIGHT - BAR_HEIGHT) / 2;
  for (let row = top; row < top + BAR_HEIGHT; row++) bars.copy(luma, row * WIDTH + left);

  const header = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  return Buffer.concat([Buffer.from(header), luma, Buffer.alloc(luma.length / 2, 128)]);
}

/** For `test.use`: gives Chromium a camera that shows `CAMERA_BARCODE`, and answers its prompt. */
export function createFakeCamera({ isAllowed }) {
  async function provideLaunchOptions({ launchOptions }, provide) {
    const directory = mkdtempSync(path.join(tmpdir(), 'daystrand-camera-'));
    const videoPath = path.join(directory, 'barcode.y4m');
    writeFileSync(videoPath, createVideo());
    const cameraArgs = [
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${videoPath}`,
      `--use-fake-ui-for-media-stream${isAllowed ? '' : '=deny'}`,
    ];
    await provide({ ...launchOptions, args: [...launchOptions.args, ...cameraArgs] });
    rmSync(directory, { recursive: true });
  }
  return { launchOptions: [provideLaunchOptions, { scope: 'worker' }] };
}
