import {
  messageInputSchema,
  type MessageContent,
  type Reservation,
} from '@lendcrate/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useReportCondition} from '../../hooks/useReservations';
import {useZodForm} from '../../hooks/useZodForm';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {Button} from '../common/Button';
import {ButtonRow} from '../common/ButtonRow';
import {Card} from '../common/Card';
import {EmptyState} from '../common/EmptyState';
import {PageContainer} from '../common/PageContainer';
import {Text} from '../common/Text';
import {useToast} from '../common/ToastProvider';
import {useDiscardGuard} from '../common/useDiscardGuard';
import {LoanError} from './LoanError';
import {LoanOverview} from './LoanOverview';
import {MessageFields} from './MessageFields';
import {OfflineNote} from './OfflineNote';

export function ConditionForm({
  reservation,
}: {
  reservation: Reservation;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const mutation = useReportCondition(reservation);
  const [isUploading, setIsUploading] = useState(false);
  const {form, control, submit, isSubmitting, submitError} = useZodForm({
    schema: messageInputSchema,
    defaultValues: {text: '', imageUrls: []},
    // A photo alone is a valid report, so leaving the text field is not yet an error.
    mode: 'onSubmit',
    onSubmit: sendReport,
  });
  const {isDirty} = form.formState;
  const allowLeaving = useDiscardGuard(isDirty);
  const includesReturn = reservation.actions.includes('return');

  async function sendReport(condition: MessageContent): Promise<void> {
    await mutation.mutateAsync(condition);
    showToast(t('loans.condition.sent'));
    allowLeaving();
    navigation.goBack();
  }

  if (
    !includesReturn &&
    !reservation.actions.includes('reportCondition') &&
    !isDirty
  ) {
    return (
      <PageContainer>
        <EmptyState
          icon="chat"
          title={t('loans.condition.closedTitle')}
          message={t('loans.condition.closedMessage')}
          action={{
            title: t('loans.actions.messages'),
            onPress: () =>
              navigation.replace('Messages', {reservationId: reservation.id}),
          }}
        />
      </PageContainer>
    );
  }
  return (
    <PageContainer>
      <Card>
        <LoanOverview
          reservation={reservation}
          showsBorrower={!reservation.isOwn}
        />
      </Card>
      <Card>
        <Text color="secondaryText">{t('loans.condition.intro')}</Text>
        <MessageFields
          control={control}
          label={t('loans.condition.note')}
          onUploadingChange={setIsUploading}
        />
        <OfflineNote />
        <LoanError error={submitError} onRetry={submit} />
        <ButtonRow>
          <Button
            variant="outlined"
            title={t('common.cancel')}
            onPress={navigation.goBack}
          />
          <Button
            title={
              includesReturn
                ? t('loans.condition.submitWithReturn')
                : t('loans.condition.submit')
            }
            disabled={!isOnline || isUploading}
            loading={isSubmitting}
            onPress={submit}
          />
        </ButtonRow>
      </Card>
    </PageContainer>
  );
}
