import {hasPermission} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useGroup} from '../../hooks/useGroups';
import type {PagedQuery} from '../../hooks/usePagedQuery';
import {layoutStyles} from '../../theme';
import {QueryState} from '../common/QueryState';
import {Text} from '../common/Text';
import {
  FeedbackRow,
  type FeedbackPost,
  type FeedbackRowProps,
} from './FeedbackRow';
import {ShowMoreButton} from './ShowMoreButton';

interface FeedbackListProps extends Pick<
  FeedbackRowProps,
  'kind' | 'onDelete'
> {
  groupId: string;
  query: PagedQuery<FeedbackPost>;
  emptyMessage: string;
}

export function FeedbackList({
  groupId,
  query,
  emptyMessage,
  ...rowProps
}: FeedbackListProps): ReactElement {
  const canModerate = hasPermission(useGroup(groupId)?.role, 'moderate');
  return (
    <>
      <QueryState query={query} compact>
        {posts =>
          posts.length === 0 ? (
            <Text color="secondaryText">{emptyMessage}</Text>
          ) : (
            <View role="list" style={layoutStyles.column}>
              {posts.map(post => (
                <FeedbackRow
                  key={post.id}
                  post={post}
                  canModerate={canModerate}
                  {...rowProps}
                />
              ))}
            </View>
          )
        }
      </QueryState>
      <ShowMoreButton query={query} />
    </>
  );
}
