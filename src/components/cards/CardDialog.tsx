import type {CardInput, Member} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSaveCard} from '../../hooks/useCards';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {Dialog} from '../common/Dialog';
import {CardDetails} from './CardDetails';
import {CardLabelForm} from './CardLabelForm';

export type CardDialogState =
  | {mode: 'issue'; card?: undefined}
  | {mode: 'rename' | 'show'; card: Pick<Member, 'id' | 'displayName'>};

interface CardDialogProps {
  groupId: string;
  state: CardDialogState;
  /** null closes the dialog. */
  onStateChange: (state: CardDialogState | null) => void;
}

export function CardDialog({
  groupId,
  state,
  onStateChange,
}: CardDialogProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {mode, card} = state;
  const save = useSaveCard(groupId, card?.id);
  const closeDialog = (): void => onStateChange(null);

  async function saveCard(input: CardInput): Promise<void> {
    const {id, cardLabel} = await save.mutateAsync(input);
    onStateChange(
      mode === 'issue'
        ? {mode: 'show', card: {id, displayName: cardLabel}}
        : null,
    );
  }

  function printCard(): void {
    closeDialog();
    navigation.navigate('PrintCards', {groupId, membershipIds: card?.id});
  }

  return (
    <Dialog
      title={mode === 'show' ? card.displayName : t(`cards.card.${mode}Title`)}
      onClose={closeDialog}>
      {mode === 'show' ? (
        <CardDetails membershipId={card.id} onPrint={printCard} />
      ) : (
        <CardLabelForm
          initialLabel={card?.displayName ?? ''}
          submitTitle={t(card ? 'common.save' : 'cards.card.issue')}
          onSubmit={saveCard}
          onCancel={closeDialog}
        />
      )}
    </Dialog>
  );
}
