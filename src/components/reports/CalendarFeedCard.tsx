import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {usePlatform} from '../../context/PlatformContext';
import {useCalendarFeed, useSetCalendarFeed} from '../../hooks/useCalendarFeed';
import {Button} from '../common/Button';
import {ButtonRow} from '../common/ButtonRow';
import {Card} from '../common/Card';
import {useConfirm} from '../common/ConfirmProvider';
import {InlineError} from '../common/InlineError';
import {QueryState} from '../common/QueryState';
import {Text} from '../common/Text';
import {useToast} from '../common/ToastProvider';

export function CalendarFeedCard(): ReactElement {
  const {t} = useTranslation();
  const {clipboard} = usePlatform();
  const showToast = useToast();
  const requestConfirmation = useConfirm();
  const query = useCalendarFeed();
  const mutation = useSetCalendarFeed();

  function copyUrl(url: string): void {
    clipboard.copyText(url).then(
      () => showToast(t('reports.feed.copied')),
      () => showToast(t('reports.feed.copyFailed'), 'error'),
    );
  }

  function handleRevoke(): void {
    requestConfirmation({
      title: t('reports.feed.revokeTitle'),
      message: t('reports.feed.revokeMessage'),
      confirmLabel: t('reports.feed.revoke'),
      destructive: true,
      onConfirm: () => mutation.mutateAsync(false),
    });
  }

  return (
    <Card title={t('reports.feed.title')}>
      <QueryState query={query} compact>
        {({url}) =>
          url ? (
            <>
              <Text color="secondaryText">
                {t('reports.feed.instructions')}
              </Text>
              <Text variant="caption" color="text" selectable>
                {url}
              </Text>
              <ButtonRow>
                <Button
                  title={t('reports.feed.revoke')}
                  variant="outlined"
                  destructive
                  onPress={handleRevoke}
                />
                <Button
                  title={t('reports.feed.copy')}
                  icon="content-copy"
                  onPress={() => copyUrl(url)}
                />
              </ButtonRow>
            </>
          ) : (
            <>
              <Text color="secondaryText">
                {t('reports.feed.introduction')}
              </Text>
              <InlineError error={mutation.error} />
              <Button
                title={t('reports.feed.create')}
                variant="outlined"
                icon="event"
                loading={mutation.isPending}
                onPress={() => mutation.mutate(true)}
              />
            </>
          )
        }
      </QueryState>
    </Card>
  );
}
