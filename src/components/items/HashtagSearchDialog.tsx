import {ITEM_LIMITS} from '@lendcrate/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useHashtags} from '../../hooks/useItems';
import {layoutStyles} from '../../theme';
import {Button} from '../common/Button';
import {Dialog} from '../common/Dialog';
import {QueryState} from '../common/QueryState';
import {Text} from '../common/Text';
import {TextField} from '../common/TextField';

interface HashtagSearchDialogProps {
  groupId: string;
  renderChip: (hashtag: string) => ReactElement;
  onClose: () => void;
}

export function HashtagSearchDialog({
  groupId,
  renderChip,
  onClose,
}: HashtagSearchDialogProps): ReactElement {
  const {t} = useTranslation();
  const [prefix, setPrefix] = useState('');
  const query = useHashtags(groupId, prefix);
  return (
    <Dialog
      title={t('items.fields.hashtags')}
      onClose={onClose}
      footer={<Button title={t('common.done')} onPress={onClose} />}>
      <TextField
        label={t('items.list.searchHashtags')}
        placeholder={t('items.list.searchHashtags')}
        hideLabel
        icon="tag"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={ITEM_LIMITS.hashtagLength}
        value={prefix}
        onChangeText={setPrefix}
      />
      <QueryState query={query} compact>
        {hashtags =>
          hashtags.length > 0 ? (
            <View style={layoutStyles.wrappingRow}>
              {hashtags.map(renderChip)}
            </View>
          ) : (
            <Text color="secondaryText" centered>
              {t('common.noMatches')}
            </Text>
          )
        }
      </QueryState>
    </Dialog>
  );
}
