/** Presses Create PDF, waits until the browser has opened or saved the document, and returns its bytes. */
export async function createPdf(page) {
  let pdfBytes;
  await page.route(
    /-sheets$/,
    async route => {
      const response = await route.fetch();
      pdfBytes = await response.body();
      await route.fulfill({response});
    },
    {times: 1},
  );
  const hasViewer = await page.evaluate(() => navigator.pdfViewerEnabled);
  const [target] = await Promise.all([
    page.waitForEvent(hasViewer ? 'popup' : 'download'),
    page.getByRole('button', {name: 'Create PDF'}).click(),
  ]);
  if (hasViewer) {
    await target.waitForURL(/^blob:/, {waitUntil: 'commit'});
    await target.close();
  }
  return pdfBytes;
}
