import {buildItemUrl} from '@lendcrate/domain';
import {requireSuccess} from '../../dev/apiClient';
import {decodePdfCodes, renderPdfPages} from '../support/pdf';
import {expect, expectNoAxeViolations, openAs, test} from './fixtures';
import {createPdf} from './printing';

test('an admin prints labels for one item, a folder, a selection and a part', async ({
  page,
  server,
}) => {
  const group = await server.createGroup();
  const folder = await requireSuccess(
    group.admin.post(`/groups/${group.id}/folders`, {name: 'Cameras'}),
  );
  const tripod = await group.createItem({stock: 3});
  const lens = await group.createItem({name: 'Lens', folderId: folder.id});
  const [tripodUrl, lensUrl] = [tripod, lens].map(item =>
    buildItemUrl(server.url, item.qrCode),
  );

  await openAs(page, group.admin, `items/${tripod.id}`);
  await page.getByRole('button', {name: 'Print QR'}).click();
  await expect(
    page.getByRole('img', {name: 'QR code for Tripod'}),
  ).toBeVisible();
  await page.getByRole('radio', {name: 'US Letter'}).click();
  await page.getByRole('button', {name: 'Increase Labels per item'}).click();
  await page.getByLabel('Start at label', {exact: true}).fill('30');
  await expectNoAxeViolations(page);
  const pdfBytes = await createPdf(page);
  expect(await decodePdfCodes(pdfBytes)).toEqual([tripodUrl, tripodUrl]);
  expect((await renderPdfPages(pdfBytes)).map(sheet => sheet.width)).toEqual([
    612, 612,
  ]);

  await page.goto(`/app/groups/${group.id}/print-labels`);
  await page.getByRole('radio', {name: 'Folder'}).click();
  await expect(page.getByRole('button', {name: 'Create PDF'})).toBeDisabled();
  await page.getByRole('button', {name: /^Folder:/}).click();
  await page.getByRole('dialog').getByText('Cameras').click();
  expect(await decodePdfCodes(await createPdf(page))).toEqual([lensUrl]);

  await page.getByRole('radio', {name: 'Selection'}).click();
  await page.getByRole('button', {name: 'Choose items'}).click();
  await page.getByRole('dialog').getByText('Tripod').click();
  await page.getByRole('button', {name: 'Done · 1 selected'}).click();
  expect(await decodePdfCodes(await createPdf(page))).toEqual([tripodUrl]);

  const perUnitSwitch = page.getByRole('switch', {
    name: 'One label for each unit',
  });
  await perUnitSwitch.check();
  expect(await decodePdfCodes(await createPdf(page))).toEqual(
    Array(3).fill(tripodUrl),
  );
  await perUnitSwitch.uncheck();

  for (let index = 0; index < 9; index++) {
    await group.createItem({name: `Battery ${index}`});
  }
  await page.getByRole('radio', {name: 'All items'}).click();
  await page.getByLabel('Labels per item', {exact: true}).fill('100');
  await page.getByRole('button', {name: 'Create PDF'}).click();
  await expect(page.getByText('split into 2 parts')).toBeVisible();
  await page.getByRole('button', {name: 'Increase Part'}).click();
  expect(new Set(await decodePdfCodes(await createPdf(page)))).toEqual(
    new Set([tripodUrl]),
  );
});
