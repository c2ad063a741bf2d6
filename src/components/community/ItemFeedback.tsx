import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {FeedbackScope} from '../../hooks/useItemFeedback';
import {layoutStyles} from '../../theme';
import {CommentsCard} from './CommentsCard';
import {ReviewsCard} from './ReviewsCard';

/** One group's reviews of an item and its comments on it. */
export function ItemFeedback(scope: FeedbackScope): ReactElement {
  // The key keeps a draft from being posted to another item or group.
  return (
    <View key={`${scope.itemId} ${scope.groupId}`} style={layoutStyles.column}>
      <ReviewsCard {...scope} />
      <CommentsCard {...scope} />
    </View>
  );
}
