import {usePlatform} from '../context/PlatformContext';
import {useApiMutation, type ApiMutation} from './useApiMutation';

export const CSV_MIME_TYPE = 'text/csv';

/** Saves the file in a browser, and opens the share sheet on a phone. */
export function useCsvDownload(
  fileName: string,
  download: () => Promise<Blob>,
): ApiMutation<void> {
  const {fileSharer} = usePlatform();
  return useApiMutation({
    mutationFn: () =>
      fileSharer.shareDownload({fileName, mimeType: CSV_MIME_TYPE, download}),
  });
}
