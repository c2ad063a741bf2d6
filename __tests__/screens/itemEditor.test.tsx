import {DomainError} from '@lendcrate/domain';
import {screen} from '@testing-library/react-native';
import {setUpGroup} from '../../test/contract/publicApi';
import {scanCode} from '../support/fakeAdapters';
import {
  fillField,
  pressControl,
  renderApp,
  setUpServer,
} from '../support/renderApp';

const server = setUpServer({
  'GET /groups/:id/items/by-isbn/:isbn': ({params}) => {
    throw new DomainError('not_found', `No item has isbn ${params.isbn}`);
  },
  'GET /books/:isbn': ({params: {isbn}}) => ({
    isbn,
    title: 'Collected Poems',
    author: 'Ono',
    publisher: 'Ungar',
  }),
});

async function openEditor() {
  const group = await setUpGroup(server);
  const adapters = await renderApp(server, {
    user: group.admin,
    path: `groups/${group.id}/item-editor`,
  });

  /** Returns the item that the server stored. */
  async function saveItem(name) {
    await pressControl('Save');
    await screen.findByRole('button', {name: new RegExp(`^${name}`)});
    const {body} = await group.admin.get(`/groups/${group.id}/items`);
    return (await group.admin.get(`/items/${body.data[0].id}`)).body;
  }
  return {adapters, saveItem};
}

it("ignores a book's price barcode, and fills title, author and publisher from its ISBN", async () => {
  const {saveItem} = await openEditor();
  await pressControl('Scan barcode');

  await scanCode('1920193004001');
  expect(screen.queryByText(/^That isn’t an ISBN/)).toBeNull();
  await scanCode('9780804429573');
  await screen.findByDisplayValue('Collected Poems');

  expect(await saveItem('Collected Poems')).toMatchObject({
    isbn: '9780804429573',
    author: 'Ono',
    publisher: 'Ungar',
  });
});

it('saves an item without a photo after the photo permission is denied', async () => {
  const {adapters, saveItem} = await openEditor();
  adapters.imagePicker.pickImages.mockResolvedValue({status: 'denied'});
  await fillField('Name', 'Tripod');

  await pressControl('Add photo');
  await pressControl('Take a photo');
  await screen.findByRole('button', {name: /^Open settings$/i});

  expect(await saveItem('Tripod')).toMatchObject({photoUrl: null});
});

it('explains that setting both grace days keeps a gap in either booking order', async () => {
  await openEditor();
  expect(await screen.findByText(/Set both to keep a gap/)).toBeOnTheScreen();
});
