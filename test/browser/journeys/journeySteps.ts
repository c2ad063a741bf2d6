import {countCells} from '@lendcrate/domain';
import {getCellBox} from '../../../server/src/modules/printing/pdf/geometry';
import {renderPdfPages} from '../../support/pdf';
import {expect} from '../fixtures';
import {getButton} from '../controls';
import {createPdf} from '../printing';

/** Presses the buttons whose accessible names start with namePrefixes, in order. */
export async function pressButtons(scope, ...namePrefixes) {
  for (const namePrefix of namePrefixes) {
    await scope
      .getByRole('button', {name: new RegExp(`^${namePrefix}`)})
      .click();
  }
}

/** Presses Back once per screen, waiting for each screen to close. */
export async function closeScreens(page, screenCount, buttonName = 'Back') {
  for (let index = 0; index < screenCount; index++) {
    const previousUrl = page.url();
    await getButton(page, buttonName).click();
    await expect(page).not.toHaveURL(previousUrl);
  }
}

/** Creates the A4 PDF of the open print screen. cropCell returns the image of one label or card. */
export async function printSheets(page, grid) {
  const sheets = await renderPdfPages(await createPdf(page));
  const cellCount = countCells(grid);
  return {
    sheets,
    cropCell: index =>
      sheets[Math.floor(index / cellCount)].cropImage(
        getCellBox('a4', grid, index % cellCount),
      ),
  };
}
