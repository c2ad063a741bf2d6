import type {PaperSize} from '@lendcrate/domain';
import {useState} from 'react';
import {usePlatform} from '../context/PlatformContext';
import {downloadSheet, type SheetRequests} from '../services/printingApi';
import {useDeviceSetting} from './useDeviceSetting';

const LETTER_REGION_PATTERN = /-(US|CA|MX|CL|CO|PH)\b/;

export function usePaperSize(): [PaperSize, (paperSize: PaperSize) => void] {
  const {languageTag} = usePlatform().getDeviceLocale();
  const defaultSize = LETTER_REGION_PATTERN.test(languageTag) ? 'letter' : 'a4';
  const [paperSize = defaultSize, setPaperSize] = useDeviceSetting<PaperSize>(
    'paperSize',
    defaultSize,
  );
  return [paperSize, setPaperSize];
}

interface SheetPrinter<Request> {
  /** Resolves to the failure, or to null. Call it synchronously from a press, or browsers block the tab. */
  printSheet: (request: Request) => Promise<unknown>;
  isPending: boolean;
  error: unknown;
}

/** Not a useMutation, which starts its function asynchronously. */
export function useSheetPrinter<Kind extends keyof SheetRequests>(
  groupId: string,
  kind: Kind,
): SheetPrinter<SheetRequests[Kind]> {
  const {fileSharer} = usePlatform();
  const [state, setState] = useState<{isPending: boolean; error: unknown}>({
    isPending: false,
    error: null,
  });

  async function printSheet(request: SheetRequests[Kind]): Promise<unknown> {
    setState({isPending: true, error: null});
    const error = await fileSharer
      .shareDownload({
        fileName: `lendcrate-${kind}s.pdf`,
        mimeType: 'application/pdf',
        download: () => downloadSheet(groupId, kind, request),
      })
      .then(
        () => null,
        (failure: unknown) => failure,
      );
    setState({isPending: false, error});
    return error;
  }

  return {...state, printSheet};
}
