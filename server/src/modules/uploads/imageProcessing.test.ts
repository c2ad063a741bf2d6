import sharp from 'sharp';
import {afterAll, beforeAll, describe, expect, test} from 'vitest';
import {createImage} from '../../../../test/support/images';
import {processImage, restrictImageLoaders} from './imageProcessing';

const buildSvg = size =>
  Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}"/>`,
  );
const readFirstPixel = async image => [
  ...(await sharp(image).raw().toBuffer()).subarray(0, 3),
];

describe.each([
  ['default', () => {}],
  ['restricted', restrictImageLoaders],
])('processImage with %s loaders', (_name, configureLoaders) => {
  beforeAll(() => configureLoaders());
  afterAll(() => sharp.unblock({operation: ['VipsForeignLoad']}));

  test.each(['jpeg', 'png', 'webp', 'gif', 'tiff', 'avif'])(
    'converts %s to JPEG without enlarging it',
    async format => {
      const {image} = await processImage(
        await createImage(64, 48).toFormat(format).toBuffer(),
      );
      expect(await sharp(image).metadata()).toMatchObject({
        format: 'jpeg',
        width: 64,
        height: 48,
      });
    },
  );

  test.each([
    ['an empty file', () => Buffer.alloc(0)],
    ['text', () => Buffer.from('name,stock\nTripod,1\n')],
    ['a PDF', () => Buffer.from('%PDF-1.4\n%%EOF\n')],
    ['an SVG', () => buildSvg(10)],
    ['an SVG over the pixel limit', () => buildSvg(20_000)],
    [
      'a truncated JPEG',
      async () =>
        (await createImage(800, 600).jpeg().toBuffer()).subarray(0, 1000),
    ],
  ])('rejects %s with invalid_image', async (_description, buildContent) => {
    await expect(processImage(await buildContent())).rejects.toMatchObject({
      code: 'invalid_image',
    });
  });
});

test('applies the EXIF orientation, removes metadata and bounds both sizes', async () => {
  const photo = await createImage(4000, 3000)
    .withMetadata({orientation: 6})
    .withExifMerge({IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1'}})
    .jpeg()
    .toBuffer();
  expect(await sharp(photo).metadata()).toMatchObject({
    orientation: 6,
    exif: expect.any(Buffer),
  });

  const {image, thumbnail} = await processImage(photo);

  for (const [content, expectedSize] of [
    [image, [1536, 2048]],
    [thumbnail, [300, 400]],
  ]) {
    const {width, height, exif, icc, xmp, orientation} =
      await sharp(content).metadata();
    expect([width, height]).toEqual(expectedSize);
    expect({exif, icc, xmp, orientation}).toEqual({});
  }
});

test('renders transparent pixels as white', async () => {
  const {image} = await processImage(
    await createImage(8, 8, '#00000000').png().toBuffer(),
  );
  expect(await readFirstPixel(image)).toEqual([255, 255, 255]);
});

test('accepts 64 megapixels and rejects one more row', async () => {
  const buildPhoto = height =>
    createImage(8000, height).jpeg({optimiseCoding: false}).toBuffer();
  const {image} = await processImage(await buildPhoto(8000));
  expect(await sharp(image).metadata()).toMatchObject({
    width: 2048,
    height: 2048,
  });
  await expect(processImage(await buildPhoto(8001))).rejects.toMatchObject({
    code: 'image_too_large',
  });
});
