import {normalizeSearchText} from '@lendcrate/domain';
import {useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {createThemedStyles, layoutStyles, radii, spacing} from '../../theme';
import {Dialog} from './Dialog';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {TextField} from './TextField';
import {Touchable} from './Touchable';

const MIN_SEARCHABLE_OPTION_COUNT = 9;

export interface SelectOption<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  disabled?: boolean;
}

interface SelectDialogProps<Value> {
  visible?: boolean;
  title: string;
  options: readonly SelectOption<Value>[];
  value?: Value;
  /** The option that a non-searchable list opens at when value is undefined. */
  initialScrollValue?: Value;
  /** Followed by onClose. */
  onChange: (value: Value) => void;
  onClose: () => void;
  /** Defaults to true for long lists. */
  searchable?: boolean;
}

export function SelectDialog<Value>({
  visible,
  title,
  options,
  value,
  initialScrollValue,
  onChange,
  onClose,
  searchable = options.length >= MIN_SEARCHABLE_OPTION_COUNT,
}: SelectDialogProps<Value>): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const [searchText, setSearchText] = useState('');
  const listRef = useRef<FlatList<SelectOption<Value>>>(null);
  const keyword = normalizeSearchText(searchText.trim());
  const matchingOptions = options.filter(({label, description = ''}) =>
    normalizeSearchText(`${label} ${description}`).includes(keyword),
  );

  function handleClose(): void {
    setSearchText('');
    onClose();
  }

  // Without a search field every row is rendered, so contentHeight gives the row height.
  function scrollToSelection(
    _contentWidth: number,
    contentHeight: number,
  ): void {
    const scrollValue = value === undefined ? initialScrollValue : value;
    const scrollIndex = options.findIndex(
      option => option.value === scrollValue,
    );
    const rowHeight = contentHeight / options.length;
    if (scrollIndex > 1) {
      listRef.current?.scrollToOffset({
        offset: (scrollIndex - 1.5) * rowHeight,
        animated: false,
      });
    }
  }

  function renderOption({
    item: option,
  }: {
    item: SelectOption<Value>;
  }): ReactElement {
    const isSelected = option.value === value;
    return (
      <Touchable
        role="radio"
        aria-checked={isSelected}
        disabled={option.disabled}
        onPress={() => {
          onChange(option.value);
          handleClose();
        }}
        style={[
          layoutStyles.row,
          styles.option,
          isSelected && styles.selected,
        ]}>
        {option.icon && <Icon name={option.icon} size={20} />}
        <View style={layoutStyles.fill}>
          <Text bold={isSelected} color={isSelected ? 'primary' : 'text'}>
            {option.label}
          </Text>
          {option.description ? (
            <Text variant="caption">{option.description}</Text>
          ) : null}
        </View>
        {isSelected && <Icon name="check" size={20} />}
      </Touchable>
    );
  }

  return (
    <Dialog
      visible={visible}
      title={title}
      onClose={handleClose}
      scrollable={false}>
      {searchable && (
        <TextField
          label={t('common.search')}
          placeholder={t('common.search')}
          hideLabel
          icon="search"
          autoCapitalize="none"
          autoCorrect={false}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      <FlatList
        role="radiogroup"
        aria-label={title}
        data={matchingOptions}
        extraData={value}
        keyExtractor={option => String(option.value)}
        renderItem={renderOption}
        ref={listRef}
        initialNumToRender={searchable ? 30 : options.length}
        onContentSizeChange={searchable ? undefined : scrollToSelection}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <Text color="secondaryText" centered>
            {t('common.noMatches')}
          </Text>
        }
      />
    </Dialog>
  );
}

const useStyles = createThemedStyles(colors => ({
  option: {
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.row,
  },
  selected: {backgroundColor: colors.primaryTint},
}));
