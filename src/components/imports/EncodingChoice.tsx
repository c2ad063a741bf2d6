import type {Locale} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useAppearance} from '../../context/AppearanceContext';
import {layoutStyles} from '../../theme';
import {Card} from '../common/Card';
import {Chip} from '../common/Chip';
import {SelectField} from '../common/SelectField';

const ENCODINGS = [
  'windows-1252',
  'shift_jis',
  'windows-1250',
  'windows-1251',
  'windows-1253',
  'windows-1254',
  'gb18030',
  'big5',
  'euc-kr',
  'macintosh',
  'euc-jp',
  'utf-16le',
] as const;

/** The encoding in which a spreadsheet program saves CSV files in that language. */
const DEFAULT_ENCODINGS: Record<Locale, (typeof ENCODINGS)[number]> = {
  en: 'windows-1252',
  ja: 'shift_jis',
};

interface EncodingChoiceProps {
  value: string | undefined;
  onChange: (encoding: string) => void;
  /** true shows every encoding as a chip; false shows the chosen one as a field. */
  isRequired: boolean;
}

export function EncodingChoice({
  value,
  onChange,
  isRequired,
}: EncodingChoiceProps): ReactElement {
  const {t} = useTranslation();
  const {locale} = useAppearance();
  const encodings = [...new Set([DEFAULT_ENCODINGS[locale], ...ENCODINGS])];
  const options = encodings.map(encoding => ({
    value: encoding,
    label: t(`imports.encoding.names.${encoding}`),
  }));
  return isRequired ? (
    <Card title={t('imports.encoding.label')}>
      <View style={layoutStyles.wrappingRow}>
        {options.map(option => (
          <Chip
            key={option.value}
            title={option.label}
            disabled={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </Card>
  ) : (
    <Card>
      <SelectField<string>
        icon="translate"
        label={t('imports.encoding.label')}
        hint={t('imports.encoding.hint')}
        searchable={false}
        options={options}
        value={value}
        onChange={onChange}
      />
    </Card>
  );
}
