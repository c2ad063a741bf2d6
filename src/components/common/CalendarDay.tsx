import {useContext, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import type {DateData} from 'react-native-calendars';
import {useFormatters} from '../../hooks/useFormatters';
import {createThemedStyles, fontSizes, radii} from '../../theme';
import {
  CalendarContext,
  isSelectableDate,
  type DayFocus,
} from './calendarContext';
import {Text} from './Text';
import {Touchable, type TouchableProps} from './Touchable';

/** Seven columns cannot fit larger text. */
const MAX_FONT_SCALE = 1.2;

const DAY_COUNTS_BY_KEY: Record<string, number> = {
  ArrowLeft: -1,
  ArrowRight: 1,
  ArrowUp: -7,
  ArrowDown: 7,
};

/** For browsers only: on Android, tabIndex -1 removes the click action that TalkBack uses. */
function getKeyboardProps(date: string, focus: DayFocus): TouchableProps {
  return {
    tabIndex: date === focus.tabStopDate ? 0 : -1,
    ref(cell) {
      if (cell && focus.consumeFocusRequest(date)) {
        cell.focus();
      }
    },
    onFocus: () => focus.recordFocus(date),
    onKeyDown(event) {
      const dayCount = DAY_COUNTS_BY_KEY[event.nativeEvent.key];
      if (dayCount) {
        event.preventDefault();
        focus.moveFocus(date, dayCount);
      }
    },
  };
}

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
  const {today, selection} = options;
  const isToday = date === today;
  const isDisabled = !isSelectableDate(date, options);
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
      {...(Platform.OS === 'web' && getKeyboardProps(date, options))}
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
