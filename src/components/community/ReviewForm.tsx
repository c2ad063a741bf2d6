import {reviewInputSchema, type Review} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {Controller} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useSaveReview, type FeedbackScope} from '../../hooks/useItemFeedback';
import {useZodForm} from '../../hooks/useZodForm';
import {layoutStyles} from '../../theme';
import {Button} from '../common/Button';
import {ButtonRow} from '../common/ButtonRow';
import {Callout} from '../common/Callout';
import {FormTextField} from '../common/FormTextField';
import {InlineError} from '../common/InlineError';
import {useToast} from '../common/ToastProvider';
import {useDiscardGuard} from '../common/useDiscardGuard';
import {RatingField} from './RatingField';

interface ReviewFormProps extends FeedbackScope {
  /** The review to edit, or null for a new one. */
  review: Review | null;
  onClose: () => void;
}

export function ReviewForm({
  itemId,
  groupId,
  review,
  onClose,
}: ReviewFormProps): ReactElement {
  const {t} = useTranslation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const saveReview = useSaveReview(itemId);
  const {form, control, submit, isSubmitting, submitError} = useZodForm({
    schema: reviewInputSchema,
    defaultValues: {
      groupId,
      rating: review?.rating ?? 0,
      text: review?.text ?? '',
    },
    async onSubmit(input) {
      await saveReview.mutateAsync(input);
      showToast(t('community.reviews.saved'), 'success');
      onClose();
    },
  });
  useDiscardGuard(form.formState.isDirty);

  return (
    <View style={layoutStyles.column}>
      {review && review.groupId !== groupId && (
        <Callout message={t('community.reviews.otherGroup')} />
      )}
      <Controller
        control={control}
        name="rating"
        render={({field, fieldState}) => (
          <RatingField
            value={field.value}
            onChange={field.onChange}
            isInvalid={fieldState.invalid}
          />
        )}
      />
      <FormTextField
        control={control}
        name="text"
        label={t('community.reviews.text')}
        multiline
      />
      <InlineError error={submitError} />
      <ButtonRow>
        <Button
          variant="outlined"
          title={t('common.cancel')}
          onPress={onClose}
        />
        <Button
          title={t('community.reviews.save')}
          loading={isSubmitting}
          disabled={!isOnline}
          onPress={submit}
        />
      </ButtonRow>
    </View>
  );
}
