import {useContext, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {DateData} from 'react-native-calendars';
import {useFormatters} from '../../hooks/useFormatters';
import {createThemedStyles, fontSizes, radii} from '../../theme';
import {CalendarContext} from './calendarContext';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** Seven columns cannot fit larger text. */
const MAX_FONT_SCALE = 1.2;

export function CalendarDay({
  date: dateData,
}: {
  date?: DateData;
}): ReactElement | null {
  const {t} = useTranslation();
  const {formatFullDate} = useFormatters();
  const styles = useStyles();
  const options = useContext(CalendarContext);
  if (!options || !dateData) {
    return null;
  }

  const date = dateData.dateString;
  const {today, selection, minDate = date, maxDate = date} = options;
  const isToday = date === today;
  const isDisabled = date < minDate || date > maxDate;
  const isSelected =
    selection !== null &&
    date >= selection.startDate &&
    date <= selection.endDate;
  const isEndpoint =
    date === selection?.startDate || date === selection?.endDate;
  const annotation = isDisabled ? undefined : options.getAnnotation?.(date);
  const numberColor = isToday ? 'primary' : 'text';
  const labelParts = [
    formatFullDate(date),
    isToday && t('common.calendar.today'),
    annotation?.label ?? annotation?.text,
    isSelected && t('common.calendar.selected'),
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      disabled={isDisabled}
      onPress={() => options.onSelectDate(date)}
      style={[
        styles.day,
        isToday && styles.today,
        isSelected && styles.selected,
        isEndpoint && styles.endpoint,
      ]}>
      <Text
        bold={isToday || isEndpoint}
        color={isEndpoint ? 'onPrimary' : numberColor}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.number}>
        {dateData.day}
      </Text>
      {options.getAnnotation && (
        <Text
          variant="caption"
          color={isEndpoint ? 'onPrimary' : annotation?.color}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.annotation}>
          {annotation?.text}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  day: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 0,
    minHeight: 46,
    borderRadius: radii.row,
  },
  today: {borderWidth: 1, borderColor: colors.primary},
  selected: {borderRadius: 0, backgroundColor: colors.primaryTint},
  endpoint: {
    borderWidth: 0,
    borderRadius: radii.row,
    backgroundColor: colors.primaryFill,
  },
  number: {fontSize: fontSizes.label},
  annotation: {minHeight: 16, fontSize: 11},
}));
