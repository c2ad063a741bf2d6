import {readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import {PDFiumLibrary} from '@hyzyla/pdfium';
import sharp from 'sharp';
import {prepareZXingModule, readBarcodes} from 'zxing-wasm/reader';

// Without wasmBinary, zxing-wasm downloads its module from a CDN.
prepareZXingModule({
  overrides: {
    wasmBinary: readFileSync(
      createRequire(import.meta.url).resolve(
        'zxing-wasm/reader/zxing_reader.wasm',
      ),
    ),
  },
});

/** 216 dpi, below the resolution of any office printer. */
const PIXELS_PER_POINT = 3;

/** Renders each page with PDFium. Page sizes and the box parameters are in points. */
export async function renderPdfPages(pdfBytes) {
  const library = await PDFiumLibrary.init();
  const document = await library.loadDocument(pdfBytes);
  const pages = [];
  for (let index = 0; index < document.getPageCount(); index++) {
    const page = document.getPage(index);
    const text = page.getText();
    const {originalWidth, originalHeight} = page.getOriginalSize();
    const {data, width, height} = await page.render({
      scale: PIXELS_PER_POINT,
      render: 'bitmap',
    });
    pages.push({
      text,
      width: originalWidth,
      height: originalHeight,
      cropImage: (
        box = {x: 0, y: 0, width: originalWidth, height: originalHeight},
      ) =>
        sharp(data, {raw: {width, height, channels: 4}})
          .extract({
            left: Math.round((box.x / originalWidth) * width),
            top: Math.round((box.y / originalHeight) * height),
            width: Math.round((box.width / originalWidth) * width),
            height: Math.round((box.height / originalHeight) * height),
          })
          .png({compressionLevel: 1})
          .toBuffer(),
    });
  }
  document.destroy();
  library.destroy();
  return pages;
}

export async function decodeQrCodes(image) {
  const results = await readBarcodes(image, {formats: ['QRCode']});
  return results.map(result => result.text);
}

/** Returns the text of every QR code in the document, sorted. */
export async function decodePdfCodes(pdfBytes) {
  const texts = [];
  for (const page of await renderPdfPages(pdfBytes)) {
    texts.push(...(await decodeQrCodes(await page.cropImage())));
  }
  return texts.sort();
}
