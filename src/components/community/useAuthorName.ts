import type {Post} from '@lendcrate/domain';
import {useTranslation} from 'react-i18next';

export function useAuthorName({isOwn, authorName}: Post): string {
  const {t} = useTranslation();
  return isOwn
    ? t('community.posts.you')
    : authorName || t('community.posts.deletedAccount');
}
