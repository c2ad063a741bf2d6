import {LABEL_STOCKS} from '@lendcrate/domain';
import {getTimestamp} from '../../support/periods';
import {decodeQrCodes} from '../../support/pdf';
import {test} from '../fakeCamera';
import {uploadFile} from '../files';
import {expect} from '../fixtures';
import {openItem} from '../itemControls';
import {
  expectToast,
  getButton,
  getTextbox,
  selectOption,
  selectTab,
} from '../controls';
import {getCalendarDay, getLoanRow, selectDays} from '../loanSteps';
import {signInByEmail} from '../signIn';
import {closeScreens, pressButtons, printSheets} from './journeySteps';

const INVENTORY_CSV = `Item,Quantity,Tags,Folder,Max days,Bought on
Battery NP-F970,8,power,Cameras,7,2025-01-10
Cinema camera,1,camera 4k,Cameras,7,2024-09-02
Shotgun microphone,2,sound,Sound,7,2024-09-02
Van,1,transport,,3,2019-05-20`;
const LABEL_INDEXES = {battery: 0, camera: 1, van: 3};

test('a film club imports its inventory, lends a camera kit and a paid van, and settles a late return and a refund', async ({
  page: admin,
  server,
  camera,
  createPage,
}) => {
  const member = await createPage();
  const nonMember = await createPage();

  await test.step('the admin creates the group and imports the inventory', async () => {
    await admin.goto('/');
    await signInByEmail(admin, server, 'noor@film.example', 'Noor Haddad');
    await getButton(admin, 'Create group').click();
    await getTextbox(admin, 'Group name').fill('Northside Film Club');
    await admin
      .getByRole('switch', {name: 'Members return items themselves'})
      .click();
    await pressButtons(admin, 'Create group', 'Import a spreadsheet');
    await uploadFile(
      getButton(admin, 'Choose a file'),
      'inventory.csv',
      INVENTORY_CSV,
    );
    await expect(admin.getByText('Ignored: Bought on')).toBeVisible();
    await pressButtons(admin, 'Import 4 items', 'View items');
    await expect(admin.getByText('8 of 8 available')).toBeVisible();
  });

  await test.step('the admin prices the van and sets up payouts', async () => {
    await openItem(admin, 'Van');
    await getButton(admin, 'Edit').click();
    await admin.getByRole('textbox', {name: /per day/}).fill('40');
    await admin.getByRole('switch', {name: 'Allow hourly lending'}).click();
    await admin.getByRole('switch', {name: 'Lend to non-members'}).click();
    await getButton(admin, 'Save').click();
    await expect(
      admin.getByRole('heading', {name: 'Van', level: 2}),
    ).toBeVisible();
    await closeScreens(admin, 1);
    await pressButtons(
      admin,
      'Manage',
      'Group settings',
      'Set up payouts',
      'Complete onboarding',
    );
    await expect(
      admin.getByRole('group', {name: 'Payout account'}),
    ).toContainText('Ready');
    await closeScreens(admin, 1);
  });

  const labels = await test.step('the admin prints labels', async () => {
    await pressButtons(admin, 'Manage', 'Print labels');
    const printout = await printSheets(admin, LABEL_STOCKS.a4);
    await closeScreens(admin, 1);
    return printout;
  });

  await test.step('a member joins by scanning the invitation on the admin’s screen', async () => {
    await pressButtons(admin, 'Invitations', 'Create invitation');
    const [invitationUrl] = await decodeQrCodes(
      await admin.getByRole('img', {name: 'Invitation QR code'}).screenshot(),
    );
    await member.goto(invitationUrl);
    await signInByEmail(member, server, 'theo@film.example', 'Theo Brandt');
    await getButton(member, 'Join group').click();
    await expect(
      member.getByRole('tab', {name: 'Northside Film Club'}),
    ).toBeVisible();
    await closeScreens(admin, 2);
  });

  await test.step('the member reserves the camera with six batteries and picks them up', async () => {
    await openItem(member, 'Battery NP-F970');
    await getButton(member, 'Reserve').click();
    await selectDays(member, 2, 4);
    await getTextbox(member, 'Quantity').fill('6');
    await pressButtons(member, 'Add more items', 'Choose from list');
    await member.getByRole('checkbox', {name: 'Cinema camera'}).click();
    await getButton(member, 'Done').click();
    await getButton(member, 'Reserve 2 items').click();
    await expect(member.getByText('Battery NP-F970 × 6')).toBeVisible();

    await server.setClock(getTimestamp(2, '10:00'));
    await member.reload();
    await getButton(member, 'Pick up all').click();
    await expect(getLoanRow(member, 'Cinema camera')).toContainText('On loan');
    await closeScreens(member, 1);
    await expect(member.getByText('2 of 8 available')).toBeVisible();
  });

  async function reserveVan(dayOfMonth) {
    await nonMember.getByRole('radio', {name: 'By the hour'}).click();
    await getCalendarDay(nonMember, dayOfMonth).click();
    await selectOption(nonMember, 'Start time', '14:00');
    await selectOption(nonMember, 'End time', '17:30');
    await getButton(nonMember, 'Reserve and pay').click();
    await getButton(nonMember, 'Pay').click();
    await expect(nonMember.getByText('£40.00 is paid.')).toBeVisible();
    await getButton(nonMember, 'View reservation').click();
    await expect(getButton(nonMember, 'Cancel')).toBeVisible();
  }

  await test.step('a non-member scans the van’s label, pays for an afternoon and returns it', async () => {
    const [vanUrl] = await decodeQrCodes(
      await labels.cropCell(LABEL_INDEXES.van),
    );
    await nonMember.goto(vanUrl);
    await signInByEmail(
      nonMember,
      server,
      'ines@theatre.example',
      'Inês Rocha',
    );
    await getButton(nonMember, 'Reserve').click();
    await reserveVan(2);

    await server.setClock(getTimestamp(2, '14:05'));
    await nonMember.goto(vanUrl);
    await expectToast(nonMember, 'Picked up');
    await server.setClock(getTimestamp(2, '17:15'));
    await nonMember.goto(vanUrl);
    await getButton(nonMember, 'Return').click();
    await expect(
      nonMember.getByText('Waiting for admin').first(),
    ).toBeVisible();
  });

  await test.step('the non-member pays for another afternoon, cancels and is refunded', async () => {
    await getButton(nonMember, 'Reserve').click();
    await reserveVan(13);
    await getButton(nonMember, 'Cancel').click();
    await expect(
      nonMember.getByText('£40.00 will be refunded in full.'),
    ).toBeVisible();
    await getButton(nonMember, 'Cancel reservation').click();
    await expect(nonMember.getByText('Refund on its way')).toBeVisible();
    await server.setClock(getTimestamp(6, '09:00'));
    await expect(nonMember.getByText('Refunded', {exact: true})).toBeVisible();
  });

  await test.step('the admin messages the member about the overdue camera', async () => {
    await admin.reload();
    await pressButtons(admin, 'Manage, 3 to check', 'Overdue loans');
    await expect(getLoanRow(admin, 'Cinema camera')).toContainText(
      /Theo Brandt.*2 days late/,
    );
    await getButton(getLoanRow(admin, 'Cinema camera'), 'Messages').click();
    await getTextbox(admin, 'Message').fill('We need the camera by Sunday.');
    await getButton(admin, 'Send').click();
    await expect(getTextbox(admin, 'Message')).toBeEmpty();
    await closeScreens(admin, 1);

    await member.reload();
    await pressButtons(member, 'Notifications');
    await expect(member.getByText('Cinema camera is overdue')).toBeVisible();
    await member.getByText('Noor Haddad wrote about Cinema camera').click();
    await expect(
      member.getByText('We need the camera by Sunday.').last(),
    ).toBeVisible();
    await closeScreens(member, 2);
    await pressButtons(member, 'My loans, 2 due', 'Return all');
    await expect(getLoanRow(member, 'Cinema camera')).toContainText(
      'Waiting for admin',
    );
  });

  await test.step('the admin confirms the returns in the list and by scanning', async () => {
    await selectTab(admin, 'To confirm');
    await getButton(getLoanRow(admin, 'Van'), 'Confirm return').click();
    await expect(getLoanRow(admin, 'Van')).toBeHidden();
    await getButton(admin, 'Scan returns').click();
    await camera.showImage(await labels.cropCell(LABEL_INDEXES.camera));
    await expect(admin.getByText('Returned so far: 1')).toBeVisible();
    await camera.showImage(await labels.cropCell(LABEL_INDEXES.battery));
    await expect(admin.getByText('Returned so far: 2')).toBeVisible();
    await closeScreens(admin, 1);
    await expect(admin.getByText('No returns to confirm')).toBeVisible();

    await closeScreens(admin, 1);
    await pressButtons(admin, 'Payments');
    await expect(admin.getByText('The group receives £36.00')).toBeVisible();
    await expect(admin.getByText('Refunded', {exact: true})).toBeVisible();
    await closeScreens(admin, 2);
    await expect(admin.getByText('8 of 8 available')).toBeVisible();
  });
});
