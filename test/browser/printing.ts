import {readFile} from 'node:fs/promises';

/** Presses Create PDF and returns the bytes that the browser opened or, without a PDF viewer, saved. */
export async function createPdf(page) {
  const hasViewer = await page.evaluate(() => navigator.pdfViewerEnabled);
  const [target] = await Promise.all([
    page.waitForEvent(hasViewer ? 'popup' : 'download'),
    page.getByRole('button', {name: 'Create PDF'}).click(),
  ]);
  if (!hasViewer) {
    return readFile(await target.path());
  }
  await target.waitForURL(/^blob:/, {waitUntil: 'commit'});
  const bytes = await page.evaluate(
    async url => [...new Uint8Array(await (await fetch(url)).arrayBuffer())],
    target.url(),
  );
  await target.close();
  return Buffer.from(bytes);
}
