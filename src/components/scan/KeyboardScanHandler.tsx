import {useTranslation} from 'react-i18next';
import {useErrorText} from '../../hooks/useErrorText';
import {useKeyboardScans} from '../../hooks/useKeyboardScans';
import {useScanHandler} from '../../hooks/useScanHandler';
import {useToast} from '../common/ToastProvider';

/** Acts on a USB scanner's codes on a screen without a scanner, so that the next card is never ignored. */
export function KeyboardScanHandler(): null {
  const {t} = useTranslation();
  const showToast = useToast();
  const getErrorText = useErrorText();
  const {mutate} = useScanHandler(undefined);

  useKeyboardScans(text =>
    mutate(text, {
      onSuccess: refusal =>
        refusal &&
        showToast(
          t(`scan.refusals.${refusal.reason}`, {...refusal}),
          refusal.reason === 'alreadySignedIn' ? 'success' : 'error',
        ),
      onError: error => showToast(getErrorText(error), 'error'),
    }),
  );
  return null;
}
