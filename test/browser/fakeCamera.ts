import {readFileSync} from 'node:fs';
import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import sharp from 'sharp';
import {prepareZXingModule, writeBarcode} from 'zxing-wasm/writer';
import {test as baseTest} from './fixtures';

const FRAME_WIDTH = 800;
const FRAME_HEIGHT = 600;
const MARGIN = 60;

// Without wasmBinary, zxing-wasm downloads its module from a CDN.
prepareZXingModule({
  overrides: {
    wasmBinary: readFileSync(
      new URL(import.meta.resolve('zxing-wasm/writer/zxing_writer.wasm')),
    ),
  },
});

/** Encodes a one-frame greyscale Y4M video; white without a luma plane. */
function encodeVideo(luma = Buffer.alloc(FRAME_WIDTH * FRAME_HEIGHT, 255)) {
  return Buffer.concat([
    Buffer.from(
      `YUV4MPEG2 W${FRAME_WIDTH} H${FRAME_HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`,
    ),
    luma,
    Buffer.alloc(luma.length / 2, 128),
  ]);
}

function createCamera(videoPath) {
  // Chromium keeps the file open and rereads it for every frame, so it is overwritten without truncation.
  const writeFrame = luma =>
    writeFile(videoPath, encodeVideo(luma), {flag: 'r+'});

  async function showImage(image) {
    await writeFrame(
      await sharp(image)
        .flatten({background: 'white'})
        .resize(FRAME_WIDTH - 2 * MARGIN, FRAME_HEIGHT - 2 * MARGIN, {
          fit: 'contain',
          background: 'white',
        })
        .extend({
          top: MARGIN,
          bottom: MARGIN,
          left: MARGIN,
          right: MARGIN,
          background: 'white',
        })
        .extractChannel('green')
        .raw()
        .toBuffer(),
    );
  }

  async function showCode(text, format) {
    const {svg, error} = await writeBarcode(text, {format});
    if (error) {
      throw new Error(`text ${text} cannot be encoded as ${format}: ${error}`);
    }
    await showImage(Buffer.from(svg));
  }

  return {
    showImage,
    showQrCode: text => showCode(text, 'QRCode'),
    showBarcode: digits => showCode(digits, 'EAN13'),
    clear: () => writeFrame(undefined),
  };
}

/**
 * Adds `camera`, which sets the image of Chromium's fake camera, also while a
 * page is scanning. A context with `permissions: []` is denied the camera.
 */
export const test = baseTest.extend<
  {camera: ReturnType<typeof createCamera>},
  {videoPath: string}
>({
  videoPath: [
    async ({}, provide) => {
      const directory = await mkdtemp(join(tmpdir(), 'lendcrate-camera-'));
      const videoPath = join(directory, 'camera.y4m');
      await writeFile(videoPath, encodeVideo());
      await provide(videoPath);
      await rm(directory, {recursive: true});
    },
    {scope: 'worker'},
  ],
  launchOptions: [
    ({launchOptions, videoPath}, provide) =>
      provide({
        ...launchOptions,
        args: [
          ...launchOptions.args,
          '--use-fake-device-for-media-stream',
          `--use-file-for-fake-video-capture=${videoPath}`,
        ],
      }),
    {scope: 'worker'},
  ],
  permissions: ['camera'],
  async camera({videoPath}, provide) {
    const camera = createCamera(videoPath);
    await provide(camera);
    await camera.clear();
  },
});
