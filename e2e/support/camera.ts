import { toBuffer } from 'bwip-js/node';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';

import { findChromium } from './environment';
import { test as baseTest } from './test';

interface PrintedCode {
  symbology: 'ean13' | 'upca' | 'datamatrix';
  text: string;
}

interface CameraFixtures {
  /** Makes the camera show `codes` in turn, in a loop, from the next time that it starts. */
  setCameraCodes: (codes: PrintedCode[]) => Promise<void>;
}

const FRAME = { width: 480, height: 1040, channels: 3, background: '#50545F' } as const;
/** The centre of the viewfinder, in frame pixels. */
const LABEL_CENTER_Y = 282;
const MODULE_SCALES = { ean13: 2, upca: 2, datamatrix: 3 };
/** Chromium plays the file at 30 frames a second. */
const FRAMES_PER_CODE = 40;

async function renderFrame({ symbology, text }: PrintedCode): Promise<Buffer> {
  const label = await toBuffer({
    bcid: symbology,
    text,
    scale: MODULE_SCALES[symbology],
    ...(symbology !== 'datamatrix' && { height: 16 }),
    paddingwidth: symbology === 'datamatrix' ? 8 : 16,
    paddingheight: 8,
    backgroundcolor: 'FFFFFF',
  });
  const { width, height } = await sharp(label).metadata();
  const left = Math.round((FRAME.width - width) / 2);
  const top = Math.round(LABEL_CENTER_Y - height / 2);
  return sharp({ create: FRAME })
    .composite([{ input: label, left, top }])
    .jpeg({ quality: 95 })
    .toBuffer();
}

/** Writes a Motion JPEG file, which is its frames concatenated. No `codes` gives a blank picture. */
async function writeVideo(videoPath: string, codes: PrintedCode[]): Promise<void> {
  const frames = await Promise.all(
    codes.length > 0 ? codes.map(renderFrame) : [sharp({ create: FRAME }).jpeg().toBuffer()],
  );
  // Chromium maps the file into memory, so truncating it in place would crash a running camera.
  await rm(videoPath, { force: true });
  await writeFile(
    videoPath,
    frames.flatMap((frame) => Array<Buffer>(FRAMES_PER_CODE).fill(frame)),
  );
}

/** `test` in a Chromium whose camera plays a generated file. The picture starts blank. */
export const test = baseTest.extend<CameraFixtures, { videoPath: string }>({
  videoPath: [
    async ({ browserName }, provideVideoPath) => {
      const directory = await mkdtemp(path.join(tmpdir(), `studbook-${browserName}-`));
      await provideVideoPath(path.join(directory, 'camera.mjpeg'));
      await rm(directory, { recursive: true });
    },
    { scope: 'worker' },
  ],
  launchOptions: async ({ videoPath }, provideOptions) => {
    await provideOptions({
      executablePath: findChromium(),
      args: [
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-video-capture=${videoPath}`,
      ],
    });
  },
  permissions: ['camera'],
  setCameraCodes: [
    async ({ videoPath }, provideSetter) => {
      await writeVideo(videoPath, []);
      await provideSetter((codes) => writeVideo(videoPath, codes));
    },
    { auto: true },
  ],
});
