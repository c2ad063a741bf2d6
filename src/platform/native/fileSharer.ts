import {
  CachesDirectoryPath,
  exists,
  mkdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import type {FileDescription, FileSharer} from '../types';

// react-native-share's FileProvider exposes the cache directory.
const SHARE_DIRECTORY = `${CachesDirectoryPath}/shared`;

function encodeBase64(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => {
      const dataUrl = String(reader.result);
      resolve(dataUrl.slice(dataUrl.indexOf(',') + 1));
    };
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

async function shareFile(
  {fileName, mimeType}: FileDescription,
  content: string,
  encoding: 'base64' | 'utf8',
): Promise<void> {
  // The receiving app can read a file after Share.open resolves, so the next share deletes it.
  if (await exists(SHARE_DIRECTORY)) {
    await unlink(SHARE_DIRECTORY);
  }
  await mkdir(SHARE_DIRECTORY);
  const path = `${SHARE_DIRECTORY}/${fileName.replace(/[/\\:#?%]/g, '_')}`;
  await writeFile(path, content, encoding);
  await Share.open({
    url: `file://${encodeURI(path)}`,
    type: mimeType,
    failOnCancel: false,
  });
}

export const fileSharer: FileSharer = {
  async shareDownload({download, ...file}) {
    await shareFile(file, await encodeBase64(await download()), 'base64');
  },
  shareText: ({text, ...file}) => shareFile(file, text, 'utf8'),
};
