import {
  addIsbnsToBatch,
  type IsbnAddition,
  type IsbnMatch,
} from '@lendcrate/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {IsbnBatch} from '../../hooks/useIsbnBatch';
import {getFieldErrorText} from '../../i18n/errorText';
import {Callout} from '../common/Callout';
import {Card} from '../common/Card';
import {SegmentedControl} from '../common/SegmentedControl';
import {ScannerPanel} from '../scan/ScannerPanel';
import {IsbnPasteForm} from './IsbnPasteForm';

const INPUT_MODES = ['paste', 'scan'] as const;
type InputMode = (typeof INPUT_MODES)[number];

interface IsbnInputCardProps {
  batch: IsbnBatch;
  matchesByIsbn: Map<string, IsbnMatch> | undefined;
  pastedText: string;
  onChangePastedText: (text: string) => void;
}

export function IsbnInputCard({
  batch,
  matchesByIsbn,
  pastedText,
  onChangePastedText,
}: IsbnInputCardProps): ReactElement {
  const {t} = useTranslation();
  const [mode, setMode] = useState<InputMode>('paste');
  const [lastAddition, setLastAddition] = useState<IsbnAddition | null>(null);
  const entries = batch.entries ?? [];
  const copyCount = entries.reduce((sum, entry) => sum + entry.copyCount, 0);
  const lastEntry = entries.find(({isbn}) => isbn === lastAddition?.lastIsbn);
  const rejection = lastAddition?.rejected[0];
  const errorText = rejection && getFieldErrorText(t, rejection.error);

  /** Returns the rejected parts of text, one on each line. */
  function addText(text: string): string {
    const addition = addIsbnsToBatch(batch.getLatestEntries(), text);
    batch.saveEntries(addition.entries);
    setLastAddition(addition);
    return addition.rejected.map(rejected => rejected.text).join('\n');
  }

  function changeMode(nextMode: InputMode): void {
    setMode(nextMode);
    setLastAddition(null);
  }

  function getScanMessage(): string {
    return lastEntry
      ? t('imports.isbns.scanned', {
          count: copyCount,
          title: matchesByIsbn?.get(lastEntry.isbn)?.name ?? lastEntry.isbn,
        })
      : t('imports.isbns.scanHint');
  }

  return (
    <Card>
      <SegmentedControl
        label={t('imports.isbns.modeLabel')}
        options={INPUT_MODES.map(value => ({
          value,
          label: t(`imports.isbns.modes.${value}`),
        }))}
        value={mode}
        onChange={changeMode}
      />
      {mode === 'paste' ? (
        <IsbnPasteForm
          text={pastedText}
          error={pastedText ? errorText : undefined}
          onChangeText={onChangePastedText}
          onSubmit={() => onChangePastedText(addText(pastedText))}
        />
      ) : (
        <ScannerPanel kind="isbn" onCode={text => addText(text) === ''}>
          {errorText ? (
            <Callout tone="error" message={errorText} />
          ) : (
            <Callout
              tone={lastEntry ? 'success' : 'neutral'}
              message={getScanMessage()}
            />
          )}
        </ScannerPanel>
      )}
    </Card>
  );
}
