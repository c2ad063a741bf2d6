import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useFormatters} from '../../hooks/useFormatters';
import {
  useDeleteReview,
  useReviews,
  useReviewSummary,
  type FeedbackScope,
} from '../../hooks/useItemFeedback';
import {layoutStyles} from '../../theme';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {InlineError} from '../common/InlineError';
import {Text} from '../common/Text';
import {FeedbackList} from './FeedbackList';
import {ReviewForm} from './ReviewForm';
import {StarRating} from './StarRating';

export function ReviewsCard(scope: FeedbackScope): ReactElement {
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  const summaryQuery = useReviewSummary(scope);
  const reviewsQuery = useReviews(scope);
  const deleteReview = useDeleteReview();
  const [isEditing, setIsEditing] = useState(false);
  const summary = summaryQuery.data;
  const roundedRating = Math.round((summary?.averageRating ?? 0) * 10) / 10;

  return (
    <Card title={t('community.reviews.title')}>
      {summary && summary.reviewCount > 0 && (
        <View style={layoutStyles.wrappingRow}>
          <Text variant="heading" aria-hidden>
            {formatNumber(roundedRating)}
          </Text>
          <StarRating rating={roundedRating} size={22} />
          <Text color="secondaryText">
            {t('community.reviews.count', {count: summary.reviewCount})}
          </Text>
        </View>
      )}
      {!summary && reviewsQuery.data && (
        <InlineError
          error={summaryQuery.error}
          onRetry={() => summaryQuery.refetch()}
        />
      )}
      {isEditing && (
        <ReviewForm
          {...scope}
          review={summary?.ownReview ?? null}
          onClose={() => setIsEditing(false)}
        />
      )}
      {!isEditing && summary?.canReview && (
        <Button
          variant="outlined"
          compact
          icon="rate-review"
          title={t(
            summary.ownReview
              ? 'community.reviews.edit'
              : 'community.reviews.write',
          )}
          onPress={() => setIsEditing(true)}
        />
      )}
      <FeedbackList
        kind="reviews"
        groupId={scope.groupId}
        query={reviewsQuery}
        emptyMessage={t(
          summary?.canReview
            ? 'community.reviews.emptyForBorrower'
            : 'community.reviews.empty',
        )}
        onDelete={deleteReview.mutateAsync}
      />
    </Card>
  );
}
