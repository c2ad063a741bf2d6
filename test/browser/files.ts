import {readFile} from 'node:fs/promises';

/** Presses button and answers the file chooser that it opens. */
export async function uploadFile(button, name, content) {
  const [fileChooser] = await Promise.all([
    button.page().waitForEvent('filechooser'),
    button.click(),
  ]);
  await fileChooser.setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}

/** Presses button and returns the downloaded file, decoded as UTF-8. */
export async function readDownload(button) {
  const [download] = await Promise.all([
    button.page().waitForEvent('download'),
    button.click(),
  ]);
  return readFile(await download.path(), 'utf8');
}
