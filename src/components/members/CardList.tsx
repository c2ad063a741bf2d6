import type {Member} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import type {CardDialogState} from '../cards/CardDialog';
import {Button} from '../common/Button';
import {ButtonRow} from '../common/ButtonRow';
import {Card} from '../common/Card';
import {Text} from '../common/Text';
import {CardRow} from './CardRow';

interface CardListProps {
  groupId: string;
  cards: Member[];
  onOpenDialog: (state: CardDialogState) => void;
}

export function CardList({
  groupId,
  cards,
  onOpenDialog,
}: CardListProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();

  return (
    <Card title={t('cards.members.cards')}>
      {cards.length === 0 && (
        <Text color="secondaryText">{t('cards.members.noCards')}</Text>
      )}
      <ButtonRow>
        {cards.length > 0 && (
          <Button
            title={t('cards.titles.PrintCards')}
            icon="print"
            variant="outlined"
            compact
            onPress={() => navigation.navigate('PrintCards', {groupId})}
          />
        )}
        <Button
          title={t('cards.members.importCards')}
          icon="upload-file"
          variant="outlined"
          compact
          onPress={() => navigation.navigate('CardImport', {groupId})}
        />
      </ButtonRow>
      {cards.map(card => (
        <CardRow
          key={card.id}
          card={card}
          onShow={() => onOpenDialog({mode: 'show', card})}
          onRename={() => onOpenDialog({mode: 'rename', card})}
        />
      ))}
    </Card>
  );
}
