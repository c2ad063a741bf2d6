import type {FileSharer} from '../types';

// The PDF viewer reads the URL again when the user saves or prints.
const OBJECT_URL_LIFETIME_MS = 30 * 60_000;

function createTemporaryUrl(blob: Blob): string {
  const url = URL.createObjectURL(blob);
  setTimeout(() => URL.revokeObjectURL(url), OBJECT_URL_LIFETIME_MS);
  return url;
}

function saveBlob(blob: Blob, fileName: string): void {
  const anchor = document.createElement('a');
  anchor.href = createTemporaryUrl(blob);
  anchor.download = fileName;
  anchor.click();
}

export const fileSharer: FileSharer = {
  async shareDownload({fileName, mimeType, download}) {
    // The tab is opened before the download, while the press still permits popups.
    const viewerTab =
      mimeType === 'application/pdf' && navigator.pdfViewerEnabled
        ? window.open()
        : null;
    try {
      const blob = await download();
      if (viewerTab) {
        viewerTab.location.replace(createTemporaryUrl(blob));
      } else {
        saveBlob(blob, fileName);
      }
    } catch (error) {
      viewerTab?.close();
      throw error;
    }
  },
  async shareText({fileName, mimeType, text}) {
    saveBlob(new Blob([text], {type: mimeType}), fileName);
  },
};
