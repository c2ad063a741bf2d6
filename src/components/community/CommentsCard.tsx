import {commentInputSchema} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  useComments,
  useCreateComment,
  useDeleteComment,
  type FeedbackScope,
} from '../../hooks/useItemFeedback';
import {Card} from '../common/Card';
import {Composer} from './Composer';
import {FeedbackList} from './FeedbackList';

const composerSchema = commentInputSchema.pick({text: true});

export function CommentsCard(scope: FeedbackScope): ReactElement {
  const {t} = useTranslation();
  const commentsQuery = useComments(scope);
  const createComment = useCreateComment(scope);
  const deleteComment = useDeleteComment();

  return (
    <Card title={t('community.comments.title')}>
      <Composer
        label={t('community.comments.field')}
        submitTitle={t('community.comments.post')}
        schema={composerSchema}
        onSubmit={createComment.mutateAsync}
      />
      <FeedbackList
        kind="comments"
        groupId={scope.groupId}
        query={commentsQuery}
        emptyMessage={t('community.comments.empty')}
        onDelete={deleteComment.mutateAsync}
      />
    </Card>
  );
}
