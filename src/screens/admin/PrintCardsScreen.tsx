import {CARD_GRID, countCells} from '@lendcrate/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/common/Button';
import {Card} from '../../components/common/Card';
import {Chip} from '../../components/common/Chip';
import {EmptyState} from '../../components/common/EmptyState';
import {PageContainer} from '../../components/common/PageContainer';
import {QueryFallback} from '../../components/common/QueryFallback';
import {PaperCard} from '../../components/printing/PaperCard';
import {PrintFooter} from '../../components/printing/PrintFooter';
import {useAppearance} from '../../context/AppearanceContext';
import {useMembers} from '../../hooks/useMembers';
import {usePaperSize, useSheetPrinter} from '../../hooks/usePrinting';
import type {ScreenProps} from '../../navigation/types';
import {layoutStyles} from '../../theme';
import {toggleValue} from '../../utils/toggleValue';

export default function PrintCardsScreen({
  route,
  navigation,
}: ScreenProps<'PrintCards'>): ReactElement {
  const {groupId} = route.params;
  const {t} = useTranslation();
  const {locale} = useAppearance();
  const membersQuery = useMembers(groupId);
  const {printSheet, isPending, error} = useSheetPrinter(groupId, 'card');
  const [paperSize, setPaperSize] = usePaperSize();
  // undefined selects every card.
  const [chosenIds, setChosenIds] = useState(
    route.params.membershipIds?.split(','),
  );

  const cards =
    membersQuery.data?.filter(member => member.role === 'card') ?? [];
  const membershipIds = cards
    .map(card => card.id)
    .filter(id => chosenIds?.includes(id) ?? true);
  const areAllSelected = membershipIds.length === cards.length;

  if (cards.length === 0) {
    return (
      <PageContainer centered>
        {membersQuery.data && !membersQuery.isFetching ? (
          <EmptyState
            icon="badge"
            title={t('cards.print.noCardsTitle')}
            message={t('cards.print.noCardsMessage')}
            action={{
              title: t('cards.titles.Members'),
              onPress: () => navigation.popTo('Members', {groupId}),
            }}
          />
        ) : (
          <QueryFallback query={membersQuery} />
        )}
      </PageContainer>
    );
  }
  return (
    <PageContainer
      onRefresh={membersQuery.refetch}
      footer={
        <PrintFooter
          hasSelection={membershipIds.length > 0}
          isPending={isPending}
          error={error}
          onPrint={() => printSheet({membershipIds, paperSize, locale})}
        />
      }>
      <PaperCard
        paperSize={paperSize}
        description={t('cards.print.cardStock', {
          cardCount: countCells(CARD_GRID),
        })}
        onChange={setPaperSize}
      />
      <Card
        title={t('cards.print.selectedCount', {count: membershipIds.length})}
        action={
          <Button
            title={t(
              areAllSelected
                ? 'cards.print.selectNone'
                : 'cards.print.selectAll',
            )}
            variant="text"
            compact
            onPress={() => setChosenIds(areAllSelected ? [] : undefined)}
          />
        }>
        <View style={layoutStyles.wrappingRow}>
          {cards.map(({id, displayName}) => (
            <Chip
              key={id}
              title={displayName}
              selected={membershipIds.includes(id)}
              onPress={() => setChosenIds(toggleValue(membershipIds, id))}
            />
          ))}
        </View>
      </Card>
    </PageContainer>
  );
}
