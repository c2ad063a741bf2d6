import {
  hasMessageContent,
  messageContentSchema,
  type Item,
  type ItemLending,
  type MessageContent,
  type Reservation,
} from '@lendcrate/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {useIsKeyboardVisible} from '../../hooks/useIsKeyboardVisible';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useQuote} from '../../hooks/useLiveQuote';
import {useCreateReservation} from '../../hooks/useReservations';
import {useZodForm} from '../../hooks/useZodForm';
import type {RootStackParamList} from '../../navigation/types';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {layoutStyles} from '../../theme';
import {hasErrorCode} from '../../utils/ApiError';
import {Button} from '../common/Button';
import {ButtonRow} from '../common/ButtonRow';
import {Card} from '../common/Card';
import {PageContainer} from '../common/PageContainer';
import {Pill} from '../common/Pill';
import {Stepper} from '../common/Stepper';
import {useToast} from '../common/ToastProvider';
import {useDiscardGuard} from '../common/useDiscardGuard';
import {ItemTerms} from './ItemTerms';
import {MessageFields} from './MessageFields';
import {createPeriodDraft, getDraftPeriod} from './periodDraft';
import {PeriodPicker} from './PeriodPicker';
import {QuoteStatus} from './QuoteStatus';
import {getRequestFailure} from './requestFailure';
import {parseQtyParam} from './reserveParams';
import {WaitlistButton} from './WaitlistButton';

interface ReserveFormProps {
  item: Item;
  lending: ItemLending;
  params: RootStackParamList['Reserve'];
}

export function ReserveForm({
  item,
  lending,
  params,
}: ReserveFormProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  // On a small phone, the keyboard and the quote together would cover the focused field.
  const isKeyboardVisible = useIsKeyboardVisible();
  const [draft, setDraft] = useState(() => createPeriodDraft(params));
  const [requestedQty, setRequestedQty] = useState(parseQtyParam(params));
  const [isUploading, setIsUploading] = useState(false);

  const {itemId, groupId, qrCode} = params;
  const reference = {itemId, groupId, qrCode};
  const qty = Math.min(requestedQty, item.stock);
  const period = getDraftPeriod(draft);
  const input = period && {...reference, ...period, qty};
  const quote = useQuote(input);
  const creation = useCreateReservation();
  const {form, control, submit} = useZodForm({
    schema: messageContentSchema,
    defaultValues: {text: '', imageUrls: []},
    onSubmit: reserveItem,
  });
  const allowLeaving = useDiscardGuard(form.formState.isDirty);
  const {error, isRefused} = getRequestFailure(input, quote, creation);

  function openResult({
    id: reservationId,
    status,
    itemName,
  }: Reservation): void {
    allowLeaving();
    if (status === 'pending_payment') {
      navigation.replace('Pay', {reservationId});
    } else {
      showToast(t('loans.results.reserve', {itemName}));
      navigation.replace('Reservation', {reservationId});
    }
  }

  function reserveItem(content: MessageContent): void {
    Keyboard.dismiss();
    if (input) {
      const message = hasMessageContent(content) ? content : undefined;
      creation.mutate({...input, message}, {onSuccess: openResult});
    }
  }

  function openBatchForm(batchGroupId: string): void {
    const {isHourly, dates, ...times} = draft;
    navigation.replace('ReserveMany', {
      groupId: batchGroupId,
      itemId,
      qty,
      ...dates,
      ...(isHourly && times),
    });
  }

  const footer = (
    <>
      <View style={isKeyboardVisible && styles.hidden}>
        <QuoteStatus
          draft={draft}
          quote={quote.data}
          isChecking={quote.isPending}
          error={error}
          onRetry={error === quote.error ? quote.refetch : submit}
          onSelectPeriod={nextPeriod =>
            setDraft(createPeriodDraft(nextPeriod))
          }>
          {input && hasErrorCode(error, 'not_available', 'blocked_range') && (
            <WaitlistButton key={JSON.stringify(input)} input={input} />
          )}
        </QuoteStatus>
      </View>
      <ButtonRow>
        <Button
          variant="outlined"
          title={t('common.cancel')}
          onPress={navigation.goBack}
        />
        <Button
          title={
            item.price
              ? t('loans.reserve.submitPaid')
              : t('loans.actions.reserve')
          }
          disabled={!isOnline || !input || isRefused || isUploading}
          loading={creation.isPending}
          onPress={submit}
        />
      </ButtonRow>
    </>
  );

  return (
    <PageContainer footer={footer}>
      <Card>
        <View style={layoutStyles.row}>
          <ItemTerms item={item} />
          {groupId && !item.price ? (
            <Pill
              icon="playlist-add"
              title={t('loans.reserve.addMoreItems')}
              onPress={() => openBatchForm(groupId)}
            />
          ) : null}
        </View>
        <PeriodPicker
          items={[reference]}
          lending={lending}
          allowsHourly={item.hourly}
          value={draft}
          onChange={setDraft}
        />
        {item.stock > 1 && (
          <Stepper
            label={t('loans.quantity')}
            hint={t('loans.reserve.inStock', {stock: item.stock})}
            min={1}
            max={item.stock}
            value={qty}
            onChange={setRequestedQty}
          />
        )}
        <MessageFields
          control={control}
          label={t('loans.reserve.message')}
          onUploadingChange={setIsUploading}
        />
      </Card>
    </PageContainer>
  );
}

const styles = StyleSheet.create({hidden: {display: 'none'}});
