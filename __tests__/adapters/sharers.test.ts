import Share from 'react-native-share';
import {fileSharer} from '../../src/platform/native/fileSharer';
import {linkSharer} from '../../src/platform/native/linkSharer';

const mockFiles = new Map();
jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  exists: async () => mockFiles.size > 0,
  mkdir: async () => {},
  unlink: async () => mockFiles.clear(),
  writeFile: async (path, content, encoding) =>
    mockFiles.set(path, Buffer.from(content, encoding)),
}));

// React Native provides FileReader; Node does not.
globalThis.FileReader = class {
  async readAsDataURL(blob) {
    const base64 = Buffer.from(await blob.arrayBuffer()).toString('base64');
    this.result = `data:${blob.type};base64,${base64}`;
    this.onload();
  }
};

const pdfFile = {fileName: 'cards.pdf', mimeType: 'application/pdf'};

it('shares a download byte for byte', async () => {
  const bytes = Buffer.from([0x25, 0x50, 0x00, 0xff, 0x80]);

  await fileSharer.shareDownload({
    ...pdfFile,
    download: async () => new Blob([bytes]),
  });

  expect(mockFiles.get('/cache/shared/cards.pdf')).toEqual(bytes);
  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/shared/cards.pdf',
    type: 'application/pdf',
    failOnCancel: false,
  });
});

it('passes on a failed download without opening the share sheet', async () => {
  const error = new Error('timeout');
  await expect(
    fileSharer.shareDownload({
      ...pdfFile,
      download: () => Promise.reject(error),
    }),
  ).rejects.toBe(error);
  expect(Share.open).not.toHaveBeenCalled();
});

it('deletes the previous file and keeps any fileName inside the share directory', async () => {
  mockFiles.set('/cache/shared/cards.pdf', Buffer.from('card tokens'));

  await fileSharer.shareText({
    fileName: '../備品 #1.csv',
    mimeType: 'text/csv',
    text: '品名',
  });

  const expectedPath = '/cache/shared/.._備品 _1.csv';
  expect([...mockFiles]).toEqual([[expectedPath, Buffer.from('品名')]]);
  expect(decodeURI(Share.open.mock.lastCall[0].url)).toBe(
    `file://${expectedPath}`,
  );
});

it('shares a link with its fragment', async () => {
  const link = {title: 'Film club', url: 'https://lend.example/app/join#TOKEN'};
  await linkSharer.shareLink(link);
  expect(Share.open.mock.lastCall[0]).toMatchObject({
    ...link,
    failOnCancel: false,
  });
});
