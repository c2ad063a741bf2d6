import {ITEM_LIMITS} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {layoutStyles, useColors} from '../../theme';
import {IconButton} from '../common/IconButton';
import {TextField} from '../common/TextField';

interface ItemSearchFieldProps {
  value: string;
  onChange: (searchText: string) => void;
  isLoading: boolean;
}

export function ItemSearchField({
  value,
  onChange,
  isLoading,
}: ItemSearchFieldProps): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  return (
    <TextField
      label={t('items.list.search')}
      placeholder={t('items.list.search')}
      hideLabel
      icon="search"
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={ITEM_LIMITS.searchLength}
      value={value}
      onChangeText={onChange}
      trailing={
        value !== '' && (
          <View style={layoutStyles.row}>
            {isLoading && (
              <ActivityIndicator aria-hidden color={colors.primary} />
            )}
            <IconButton
              icon="close"
              size={20}
              color="secondaryText"
              label={t('items.list.clearSearch')}
              onPress={() => onChange('')}
            />
          </View>
        )
      }
    />
  );
}
