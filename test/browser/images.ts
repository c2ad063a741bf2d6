import {createImage} from '../support/images';
import {expect} from './fixtures';

export async function buildImageFile(background = '#1976d2') {
  return {
    name: 'photo.png',
    mimeType: 'image/png',
    buffer: await createImage(800, 600, background).png().toBuffer(),
  };
}

/** Presses "Add photo" and chooses files in the browser's file dialog. */
export async function pickImages(page, files) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', {name: 'Add photo'}).click();
  await (await fileChooser).setFiles(files);
}

/** Waits until the browser has decoded the one image in container. */
export function expectImageWidth(container, expectedWidth) {
  return expect(container.locator('img')).toHaveJSProperty(
    'naturalWidth',
    expectedWidth,
  );
}
