import {DomainError, MAX_UPLOAD_MEGAPIXELS} from '@lendcrate/domain';
import sharp from 'sharp';

export const STORED_IMAGE_TYPE = 'image/jpeg';

const IMAGE_SIZE_PX = 2048;
const THUMBNAIL_SIZE_PX = 400;
const MAX_PIXEL_COUNT = MAX_UPLOAD_MEGAPIXELS * 1_000_000;
/** A progressive or interlaced image is held in memory whole, so larger ones are decoded one at a time. */
const MAX_CONCURRENT_PIXEL_COUNT = 16_000_000;
const DECODE_TIMEOUT_SECONDS = 12;

/** libvips loaders by sharp's format name. sharp reports AVIF as heif. */
const RASTER_LOADERS = {
  jpeg: 'VipsForeignLoadJpegBuffer',
  png: 'VipsForeignLoadPngBuffer',
  webp: 'VipsForeignLoadWebpBuffer',
  gif: 'VipsForeignLoadNsgifBuffer',
  tiff: 'VipsForeignLoadTiffBuffer',
  heif: 'VipsForeignLoadHeifBuffer',
};

// No upload is decoded twice, and libvips does not count a cached decoder's buffers toward its cache limit.
sharp.cache(false);

export interface ProcessedImage {
  image: Buffer;
  thumbnail: Buffer;
}

/** Disables every other libvips loader in this process, so that an SVG upload is refused without being parsed. */
export function restrictImageLoaders(): void {
  sharp.block({operation: ['VipsForeignLoad']});
  sharp.unblock({operation: Object.values(RASTER_LOADERS)});
}

function throwInvalidImage(): never {
  throw new DomainError(
    'invalid_image',
    'file is not a decodable JPEG, PNG, WebP, GIF, TIFF or AVIF image',
  );
}

/** Reads only the header, so an oversized image is refused before it is decoded. */
async function readPixelCount(content: Buffer): Promise<number> {
  if (content.length === 0) {
    throwInvalidImage();
  }
  const {format, width, height} = await sharp(content, {
    limitInputPixels: false,
  })
    .metadata()
    .catch(throwInvalidImage);
  if (!(format in RASTER_LOADERS)) {
    throwInvalidImage();
  }
  if (width * height > MAX_PIXEL_COUNT) {
    throw new DomainError(
      'image_too_large',
      `image of ${width}x${height} pixels exceeds ${MAX_UPLOAD_MEGAPIXELS} megapixels`,
      {details: {maximum: MAX_UPLOAD_MEGAPIXELS}},
    );
  }
  return width * height;
}

/** sharp converts to sRGB and omits all metadata by default. */
function encodeJpeg(content: Buffer, maxSizePx: number): Promise<Buffer> {
  return sharp(content, {autoOrient: true, limitInputPixels: MAX_PIXEL_COUNT})
    .resize(maxSizePx, maxSizePx, {fit: 'inside', withoutEnlargement: true})
    .flatten({background: 'white'})
    .jpeg()
    .timeout({seconds: DECODE_TIMEOUT_SECONDS})
    .toBuffer();
}

let decodeQueue: Promise<unknown> = Promise.resolve();

function enqueueDecode(decodeImage: () => Promise<Buffer>): Promise<Buffer> {
  const image = decodeQueue.then(decodeImage);
  decodeQueue = Promise.allSettled([image]);
  return image;
}

export async function processImage(content: Buffer): Promise<ProcessedImage> {
  const pixelCount = await readPixelCount(content);
  const decodeImage = (): Promise<Buffer> =>
    encodeJpeg(content, IMAGE_SIZE_PX).catch(throwInvalidImage);
  const image = await (pixelCount > MAX_CONCURRENT_PIXEL_COUNT
    ? enqueueDecode(decodeImage)
    : decodeImage());
  return {image, thumbnail: await encodeJpeg(image, THUMBNAIL_SIZE_PX)};
}
