import {countCells, LABEL_STOCKS, MAX_LABEL_COPIES} from '@lendcrate/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PageContainer} from '../../components/common/PageContainer';
import {Stepper} from '../../components/common/Stepper';
import {SwitchField} from '../../components/common/SwitchField';
import {ItemCodeCard} from '../../components/printing/ItemCodeCard';
import {
  convertLabelSelection,
  type LabelSelection,
} from '../../components/printing/labelSelection';
import {LabelSelectionCard} from '../../components/printing/LabelSelectionCard';
import {PaperCard} from '../../components/printing/PaperCard';
import {PrintFooter} from '../../components/printing/PrintFooter';
import {StartPositionField} from '../../components/printing/StartPositionField';
import {useAppearance} from '../../context/AppearanceContext';
import {usePaperSize, useSheetPrinter} from '../../hooks/usePrinting';
import type {ScreenProps} from '../../navigation/types';
import {hasErrorCode} from '../../utils/ApiError';

export default function PrintLabelsScreen({
  route,
}: ScreenProps<'PrintLabels'>): ReactElement {
  const {groupId, itemId, folderId} = route.params;
  const {t} = useTranslation();
  const {locale} = useAppearance();
  const {printSheet, isPending, error} = useSheetPrinter(groupId, 'label');
  const [paperSize, setPaperSize] = usePaperSize();
  const [selection, setSelection] = useState<LabelSelection>({
    scope: folderId ? 'folder' : 'all',
    folderId,
    itemIds: [],
  });
  const [copies, setCopies] = useState({copyCount: 1, isPerUnit: false});
  const [chosenPosition, setChosenPosition] = useState(1);
  // Set once the server reports that the selection needs several documents.
  const [part, setPart] = useState<{
    partNumber: number;
    partCount: number;
  } | null>(null);

  const stock = LABEL_STOCKS[paperSize];
  const startPosition = Math.min(chosenPosition, countCells(stock));
  const itemFilter = itemId
    ? {itemIds: [itemId]}
    : convertLabelSelection(selection);

  function changeSelection(nextSelection: LabelSelection): void {
    setSelection(nextSelection);
    setPart(null);
  }

  function changeCopies(changes: Partial<typeof copies>): void {
    setCopies({...copies, ...changes});
    setPart(null);
  }

  async function printLabels(): Promise<void> {
    const failure = await printSheet({
      ...itemFilter,
      paperSize,
      locale,
      ...copies,
      startPosition,
      partNumber: part?.partNumber,
    });
    if (hasErrorCode(failure, 'print_limit_exceeded')) {
      setPart({partNumber: 1, partCount: Number(failure.details?.partCount)});
    }
  }

  return (
    <PageContainer
      footer={
        <>
          {part && (
            <Stepper
              label={t('cards.print.part')}
              hint={t('cards.print.partHint', part)}
              min={1}
              max={part.partCount}
              value={part.partNumber}
              onChange={partNumber => setPart({...part, partNumber})}
            />
          )}
          <PrintFooter
            hasSelection={itemFilter !== null}
            isPending={isPending}
            error={hasErrorCode(error, 'print_limit_exceeded') ? null : error}
            onPrint={printLabels}
          />
        </>
      }>
      {itemId ? (
        <ItemCodeCard itemId={itemId} />
      ) : (
        <LabelSelectionCard
          groupId={groupId}
          selection={selection}
          onChange={changeSelection}
        />
      )}
      <PaperCard
        paperSize={paperSize}
        description={t('cards.print.labelStock', {
          productName: stock.productName,
          labelCount: countCells(stock),
          width: stock.cellWidth.toFixed(1),
          height: stock.cellHeight.toFixed(1),
        })}
        onChange={setPaperSize}>
        <SwitchField
          label={t('cards.print.perUnit')}
          hint={t('cards.print.perUnitHint', {maximum: MAX_LABEL_COPIES})}
          value={copies.isPerUnit}
          onChange={isPerUnit => changeCopies({isPerUnit})}
        />
        {!copies.isPerUnit && (
          <Stepper
            label={t('cards.print.copyCount')}
            min={1}
            max={MAX_LABEL_COPIES}
            value={copies.copyCount}
            onChange={copyCount => changeCopies({copyCount})}
          />
        )}
        <StartPositionField
          grid={stock}
          value={startPosition}
          onChange={setChosenPosition}
        />
      </PaperCard>
    </PageContainer>
  );
}
