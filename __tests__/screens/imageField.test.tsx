import {screen} from '@testing-library/react-native';
import {setUpGroup} from '../../test/contract/publicApi';
import {createFakeFile} from '../support/fakeAdapters';
import {
  fillField,
  pressControl,
  renderApp,
  setUpServer,
} from '../support/renderApp';

const UPLOAD_URL = 'https://lendcrate.test/uploads/upload-1';
const images = [createFakeFile('photo.jpg', 'content', 'image/jpeg')];
const handleUpload = jest.fn();
const handleTicket = jest.fn();
const server = setUpServer({
  'POST /uploads': handleUpload,
  'POST /support': handleTicket,
});

beforeEach(() => {
  handleUpload.mockReset();
  handleTicket.mockReset().mockReturnValue({id: 'ticket-1'});
});

async function pickSupportImage(sourceName, pickerResult) {
  const {admin} = await setUpGroup(server);
  const adapters = await renderApp(server, {user: admin, path: 'support'});
  adapters.imagePicker.pickImages.mockResolvedValue(pickerResult);
  await fillField('Subject', 'Scanner');
  await fillField('What happened?', 'The preview is black.');
  await pressControl('Add photo');
  await pressControl(sourceName);
  return adapters;
}

async function sendTicket() {
  await pressControl('Send');
  await screen.findByText('Your message was sent');
  return handleTicket.mock.lastCall[0].body;
}

test('a denied photo permission leaves the field empty and the form usable', async () => {
  const adapters = await pickSupportImage('Choose from your photos', {
    status: 'denied',
  });

  await pressControl('Open settings');
  expect(adapters.openAppSettings).toHaveBeenCalledTimes(1);
  expect(screen.queryByRole('button', {name: 'View photo 1'})).toBeNull();
  expect(await sendTicket()).toMatchObject({imageUrl: null});
  expect(handleUpload).not.toHaveBeenCalled();
});

test('a camera photo disables Send until it is uploaded', async () => {
  let resolveUpload;
  handleUpload.mockReturnValue(
    new Promise(resolve => (resolveUpload = resolve)),
  );
  const adapters = await pickSupportImage('Take a photo', {
    status: 'picked',
    images,
  });

  expect(adapters.imagePicker.pickImages).toHaveBeenCalledWith({
    source: 'camera',
    maxCount: 1,
  });
  await screen.findByLabelText('Uploading photo');
  expect(screen.getByRole('button', {name: 'Send'})).toBeDisabled();

  resolveUpload({id: 'upload-1', url: UPLOAD_URL});
  await screen.findByRole('button', {name: 'View photo 1'});
  expect(await sendTicket()).toMatchObject({imageUrl: UPLOAD_URL});
});

test('an uploaded photo opens in the zoom viewer', async () => {
  // zoom-toolkit passes Reanimated the dependency arrays that only a browser uses; a debug build warns of that.
  const warningSpy = jest.mocked(console.warn).mockImplementation(() => {});
  handleUpload.mockReturnValue({id: 'upload-1', url: UPLOAD_URL});
  await pickSupportImage('Take a photo', {status: 'picked', images});

  await pressControl('View photo 1');
  expect(await screen.findByLabelText('Zoom in')).toBeOnTheScreen();
  await pressControl('Close');
  expect(screen.queryByLabelText('Zoom in')).not.toBeOnTheScreen();

  for (const [message] of warningSpy.mock.calls) {
    expect(message).toContain('Dependencies should only be used on the web');
  }
  warningSpy.mockClear();
});
