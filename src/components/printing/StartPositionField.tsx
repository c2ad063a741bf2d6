import {countCells, type SheetGrid} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {createThemedStyles, layoutStyles, spacing} from '../../theme';
import {Stepper} from '../common/Stepper';
import {Text} from '../common/Text';

interface StartPositionFieldProps {
  grid: SheetGrid;
  value: number;
  onChange: (value: number) => void;
}

/** A stepper with a diagram of the first sheet, in which skipped labels are outlined. */
export function StartPositionField({
  grid,
  value,
  onChange,
}: StartPositionFieldProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <>
      <Stepper
        label={t('cards.print.startPosition')}
        min={1}
        max={countCells(grid)}
        value={value}
        onChange={onChange}
      />
      <View style={styles.field}>
        <View aria-hidden style={styles.sheet}>
          {Array.from({length: grid.rowCount}, (_row, rowIndex) => (
            <View key={rowIndex} style={styles.row}>
              {Array.from(
                {length: grid.columnCount},
                (_column, columnIndex) => (
                  <View
                    key={columnIndex}
                    style={[
                      styles.cell,
                      rowIndex * grid.columnCount + columnIndex + 1 >= value &&
                        styles.printedCell,
                    ]}
                  />
                ),
              )}
            </View>
          ))}
        </View>
        <Text variant="caption" style={layoutStyles.fill}>
          {t('cards.print.startPositionHint')}
        </Text>
      </View>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  sheet: {
    width: 64,
    height: 88,
    gap: 2,
    padding: spacing.xs,
    borderWidth: 1,
    borderRadius: 4,
    borderColor: colors.inputOutline,
  },
  row: {flex: 1, flexDirection: 'row', gap: 2},
  cell: {flex: 1, borderWidth: 1, borderRadius: 2, borderColor: colors.divider},
  printedCell: {borderColor: colors.primary, backgroundColor: colors.primary},
}));
