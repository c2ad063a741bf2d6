import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {usePlatform} from '../../context/PlatformContext';
import {useConfirm} from './ConfirmProvider';

/**
 * Asks before the screen is left while hasChanges is true.
 * Call the returned function before navigating away after a save.
 */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isLeavingAllowed = useRef(false);
  const {confirmUnload} = usePlatform();

  useEffect(
    () => (hasChanges ? confirmUnload?.() : undefined),
    [confirmUnload, hasChanges],
  );

  usePreventRemove(hasChanges, async ({data}) => {
    if (
      isLeavingAllowed.current ||
      (await confirm({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.keep'),
        destructive: true,
      }))
    ) {
      navigation.dispatch(data.action);
    }
  });

  return function allowLeaving() {
    isLeavingAllowed.current = true;
  };
}
