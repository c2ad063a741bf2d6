import {hasPermission} from '@lendcrate/domain';
import {useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useActiveGroup} from '../../context/ActiveGroupContext';
import {useGroup} from '../../hooks/useGroups';
import {useScanHandler} from '../../hooks/useScanHandler';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {isRetryableError} from '../../utils/ApiError';
import {Button} from '../common/Button';
import {Callout} from '../common/Callout';
import {InlineError} from '../common/InlineError';
import {PageContainer} from '../common/PageContainer';
import {ProgressBar} from '../common/ProgressBar';
import {Text} from '../common/Text';
import {ScannerPanel} from './ScannerPanel';

interface ScanPageProps {
  instruction: string;
  /** The group in which barcodes are looked up; defaults to the active group. */
  groupId?: string;
}

export function ScanPage({instruction, groupId}: ScanPageProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {activeGroup} = useActiveGroup();
  const group = useGroup(groupId) ?? activeGroup;
  const {
    mutateAsync,
    data: refusal,
    error,
    variables: lastText,
    isPending,
  } = useScanHandler(group?.id ?? groupId);
  // One frame can hold several codes, such as a book's label and its barcode.
  const isHandling = useRef(false);

  async function handleCode(text: string): Promise<boolean> {
    if (isHandling.current || !navigation.isFocused()) {
      return false;
    }
    isHandling.current = true;
    const isAccepted = await mutateAsync(text).then(
      result => result === null,
      () => false,
    );
    isHandling.current = false;
    return isAccepted;
  }

  return (
    <PageContainer>
      <Text variant="label" centered>
        {instruction}
      </Text>
      <ScannerPanel kind="all" onCode={handleCode}>
        {isPending && <ProgressBar label={t('scan.checking')} />}
        <InlineError
          error={error}
          onRetry={
            lastText && isRetryableError(error)
              ? () => handleCode(lastText)
              : undefined
          }
        />
        {refusal && (
          <Callout
            tone={refusal.reason === 'alreadySignedIn' ? 'primary' : 'error'}
            message={t(`scan.refusals.${refusal.reason}`, {...refusal})}
          />
        )}
        {refusal?.isbn && group && hasPermission(group.role, 'manageItems') ? (
          <Button
            title={t('scan.addBook')}
            icon="add"
            onPress={() =>
              navigation.navigate('ItemEditor', {
                groupId: group.id,
                isbn: refusal.isbn,
              })
            }
          />
        ) : null}
      </ScannerPanel>
    </PageContainer>
  );
}
