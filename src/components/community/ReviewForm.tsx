import {reviewInputSchema, type Review} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {Controller} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useSaveReview, type FeedbackScope} from '../../hooks/useItemFeedback';
import {useZodForm} from '../../hooks/useZodForm';
import {layoutStyles} from '../../theme';
import {Callout} from '../common/Callout';
import {FormTextField} from '../common/FormTextField';
import {useToast} from '../common/ToastProvider';
import {useDiscardGuard} from '../common/useDiscardGuard';
import {FormActions} from '../forms/FormActions';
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
  const zodForm = useZodForm({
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
  const {form, control} = zodForm;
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
      <FormActions
        form={zodForm}
        saveTitle={t('community.reviews.save')}
        isSaveDisabled={!isOnline}
        onCancel={onClose}
      />
    </View>
  );
}
