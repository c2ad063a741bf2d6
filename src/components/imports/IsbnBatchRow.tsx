import {ITEM_LIMITS, type IsbnEntry, type IsbnMatch} from '@lendcrate/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {layoutStyles} from '../../theme';
import {BorderedRow} from '../common/BorderedRow';
import {IconButton} from '../common/IconButton';
import {StatusBadge} from '../common/StatusBadge';
import {Stepper} from '../common/Stepper';
import {TextField} from '../common/TextField';

interface IsbnBatchRowProps {
  entry: IsbnEntry;
  /** Undefined until the ISBN has been looked up. */
  match: IsbnMatch | undefined;
  /** null removes the entry. */
  onChange: (changes: Partial<IsbnEntry> | null) => void;
}

export function IsbnBatchRow({
  entry,
  match,
  onChange,
}: IsbnBatchRowProps): ReactElement {
  const {t} = useTranslation();
  const [initialName] = useState(entry.name);
  const title = match?.name ?? entry.isbn;
  const subtitle = match?.name
    ? [match.author, entry.isbn].filter(Boolean).join(' · ')
    : t(match ? 'imports.isbns.notFound' : 'imports.isbns.notLookedUp');
  return (
    <BorderedRow
      title={title}
      subtitle={subtitle}
      trailing={
        <IconButton
          icon="close"
          color="secondaryText"
          label={t('imports.isbns.remove', {title})}
          onPress={() => onChange(null)}
        />
      }>
      <View style={layoutStyles.column}>
        {match?.name === null && (
          // Uncontrolled, because the batch updates asynchronously, which would move the caret and break IME composition.
          <TextField
            label={t('imports.isbns.bookTitle')}
            maxLength={ITEM_LIMITS.nameLength}
            defaultValue={initialName}
            onChangeText={name => onChange({name})}
          />
        )}
        {match?.currentStock ? (
          <StatusBadge
            tone="warning"
            title={t('imports.isbns.ownedCopies', {count: match.currentStock})}
          />
        ) : null}
        <Stepper
          label={t('imports.isbns.copies')}
          min={1}
          max={ITEM_LIMITS.stock}
          value={entry.copyCount}
          onChange={copyCount => onChange({copyCount})}
        />
      </View>
    </BorderedRow>
  );
}
