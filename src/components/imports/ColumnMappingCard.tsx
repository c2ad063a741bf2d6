import {normalizeHeader} from '@lendcrate/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {layoutStyles, spacing} from '../../theme';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {StatusBadge} from '../common/StatusBadge';
import {Text} from '../common/Text';
import {
  ColumnMappingEditor,
  type ColumnMappingProps,
} from './ColumnMappingEditor';

interface ColumnMappingCardProps extends ColumnMappingProps {
  initiallyExpanded: boolean;
}

function formatMapping(header: string, fieldLabel: string): string {
  return normalizeHeader(header) === normalizeHeader(fieldLabel)
    ? fieldLabel
    : `${header} → ${fieldLabel}`;
}

export function ColumnMappingCard({
  initiallyExpanded,
  ...editorProps
}: ColumnMappingCardProps): ReactElement {
  const {t} = useTranslation();
  const [isExpanded, setIsExpanded] = useState(initiallyExpanded);
  const {columns, headerRowNumber} = editorProps.layout;
  const ignoredHeaders = columns.flatMap(({header, field}) =>
    field ? [] : header,
  );

  return (
    <Card
      title={t('imports.columns.title')}
      action={
        <Button
          variant="text"
          compact
          title={t(isExpanded ? 'common.close' : 'imports.columns.change')}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      }>
      {isExpanded ? (
        <ColumnMappingEditor {...editorProps} />
      ) : (
        <>
          <View style={[layoutStyles.wrappingRow, styles.badges]}>
            {columns.map(
              ({header, field}) =>
                field && (
                  <View key={header} style={layoutStyles.shrink}>
                    <StatusBadge
                      tone="primary"
                      title={formatMapping(
                        header,
                        t(`imports.fields.${field}`),
                      )}
                    />
                  </View>
                ),
            )}
          </View>
          {ignoredHeaders.length > 0 && (
            <Text color="secondaryText">
              {t('imports.columns.ignored', {
                headers: ignoredHeaders.join(t('imports.listSeparator')),
              })}
            </Text>
          )}
          {Number(headerRowNumber) > 1 && (
            <Text color="secondaryText">
              {t('imports.columns.headerHint', {rowNumber: headerRowNumber})}
            </Text>
          )}
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  badges: {rowGap: spacing.sm},
});
