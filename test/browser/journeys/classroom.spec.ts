import {CARD_GRID} from '@lendcrate/domain';
import {getTimestamp} from '../../support/periods';
import {test} from '../fakeCamera';
import {uploadFile} from '../files';
import {expect} from '../fixtures';
import {expectAlert, expectToast, getButton, getTextbox} from '../controls';
import {getLoanRow} from '../loanSteps';
import {signInByEmail} from '../signIn';
import {closeScreens, pressButtons, printSheets} from './journeySteps';

const ISBNS_BY_TITLE = {
  "Charlotte's Web": '9780064400558',
  'The Hobbit': '9780547928227',
  'The Little Prince': '9780156012195',
};
const UNKNOWN_ISBN = '9791000000015';
// prettier-ignore
const PUPIL_NAMES = [
  'Amara', 'Bruno', 'Chloé', 'Dev', 'Elif', 'Finn', 'Greta', 'Hugo',
  'Imani', 'Jonas', 'Keira', 'Leo', 'Mei', 'Nico', 'Olive', 'Priya',
  'Quinn', 'Rosa', 'Sami', 'Tariq', 'Uma', 'Viktor', 'Wren', 'Yusuf',
];

test('a class scans in its books, and 24 pupils with printed cards share one tablet', async ({
  page: teacher,
  server,
  camera,
  createPage,
}) => {
  const tablet = await createPage({viewport: {width: 820, height: 1180}});
  const sessionBar = tablet.getByRole('region', {
    name: 'Signed in with a card',
  });

  await test.step('the teacher creates the group and scans in the books', async () => {
    await teacher.goto('/');
    await signInByEmail(teacher, server, 'okafor@school.example', 'Ms Okafor');
    await getButton(teacher, 'Create group').click();
    await getTextbox(teacher, 'Group name').fill('Class 4B');
    await pressButtons(teacher, 'Create group', 'Manage', 'ISBN import');
    await teacher.getByRole('radio', {name: 'Scan barcodes'}).click();
    for (const [title, isbn] of Object.entries(ISBNS_BY_TITLE)) {
      await camera.showBarcode(isbn);
      await expect(teacher.getByText(`Last: ${title}`)).toBeVisible();
    }
    await camera.showBarcode(UNKNOWN_ISBN);
    await getTextbox(teacher, 'Title').fill('Our class poems');
    await camera.clear();
    await pressButtons(teacher, 'Import 4 titles', 'View items');
    await expect(teacher.getByText('Our class poems')).toBeVisible();
  });

  const cards =
    await test.step('the teacher issues 24 cards from a file and prints them', async () => {
      await pressButtons(
        teacher,
        'Manage',
        'Members and cards',
        'Cards from a file',
      );
      await uploadFile(
        getButton(teacher, 'Choose a file'),
        'class-4b.csv',
        ['Name', ...PUPIL_NAMES].join('\n'),
      );
      await pressButtons(teacher, 'Issue 24 cards', 'Print these cards');
      const printout = await printSheets(teacher, CARD_GRID);
      expect(printout.sheets).toHaveLength(3);
      await closeScreens(teacher, 2);
      await expect(teacher.getByText('25 of 25').last()).toBeVisible();
      return printout;
    });

  const cropCard = pupilName => cards.cropCell(PUPIL_NAMES.indexOf(pupilName));

  async function scanCard(pupilName, cardImage = cropCard(pupilName)) {
    await camera.showImage(await cardImage);
    await expect(sessionBar).toContainText(pupilName);
  }

  async function scanBook(title, buttonNames, expectedToast) {
    await camera.showBarcode(ISBNS_BY_TITLE[title]);
    for (const buttonName of buttonNames) {
      await getButton(tablet, buttonName).click();
    }
    await expectToast(tablet, expectedToast);
    await camera.clear();
    await expect(tablet.getByText('Scan an item to borrow')).toBeVisible();
  }

  const borrowBook = title =>
    scanBook(title, ['Borrow now', 'Borrow'], `Picked up ${title}`);
  const returnBook = title =>
    scanBook(title, ['Return'], `${title} is returned`);

  await test.step('a queue of pupils borrows with 2 taps each', async () => {
    await tablet.goto(server.url);
    await getButton(tablet, 'Scan membership card').click();
    for (const [pupilName, title] of [
      ['Amara', 'The Hobbit'],
      ['Mei', "Charlotte's Web"],
      ['Yusuf', 'The Little Prince'],
    ]) {
      await scanCard(pupilName);
      await borrowBook(title);
    }
    await getButton(sessionBar, 'Done').click();
    await expect(sessionBar).toBeHidden();
  });

  await test.step('a lost card is refused, and its replacement returns the loan with 1 tap', async () => {
    await server.setClock(getTimestamp(12, '09:00'));
    await pressButtons(
      teacher,
      'Show, print or replace the card for Amara',
      'Replace lost card',
      'Replace card',
    );
    await expect(
      teacher.getByText('The old card no longer works.'),
    ).toBeVisible();
    await getButton(teacher, 'Print card').click();
    const replacement = await printSheets(teacher, CARD_GRID);

    await getButton(tablet, 'Scan membership card').click();
    await camera.showImage(await cropCard('Amara'));
    await expectAlert(tablet, 'This card isn’t valid.');
    await scanCard('Amara', replacement.cropCell(0));
    await returnBook('The Hobbit');
    await scanCard('Chloé');
    await borrowBook('The Hobbit');
    await getButton(sessionBar, 'Done').click();
  });

  await test.step('the teacher sees who has what at the end of term', async () => {
    await closeScreens(teacher, 2);
    await server.setClock(getTimestamp(24, '15:00'));
    await pressButtons(teacher, 'Group loans');
    for (const [title, expectedText] of [
      ["Charlotte's Web", /Mei.*Overdue/],
      ['The Little Prince', /Yusuf.*Overdue/],
      ['The Hobbit', /Chloé.*On loan/],
    ]) {
      await expect(getLoanRow(teacher, title)).toContainText(expectedText);
    }
  });
});
