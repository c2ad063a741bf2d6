import {ITEM_LIMITS, normalizeHashtag, parseHashtags} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useHashtags} from '../../../hooks/useItems';
import {Chip} from '../../common/Chip';
import {FormTextField} from '../../common/FormTextField';
import {ChipStrip} from '../../common/ChipStrip';
import type {ItemForm} from './itemFormSchema';

const MAX_SUGGESTION_COUNT = 8;

/** Space-separated hashtags. A suggestion completes the word that is being typed. */
export function HashtagsField({
  form: {control, setValue},
  groupId,
}: {
  form: ItemForm;
  groupId: string;
}): ReactElement {
  const {t} = useTranslation();
  const text = useWatch({control, name: 'hashtags'});
  const lastWord = text.split(/\s/).pop() ?? '';
  const prefix = normalizeHashtag(lastWord).slice(0, ITEM_LIMITS.hashtagLength);
  const {data: groupHashtags = []} = useHashtags(groupId, prefix);
  const enteredHashtags = parseHashtags(text).map(normalizeHashtag);
  const suggestions = groupHashtags
    .filter(
      hashtag =>
        hashtag.startsWith(prefix) && !enteredHashtags.includes(hashtag),
    )
    .slice(0, MAX_SUGGESTION_COUNT);

  function applySuggestion(hashtag: string): void {
    const precedingText = text.slice(0, text.length - lastWord.length);
    setValue('hashtags', `${precedingText}${hashtag} `, {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <View>
      <FormTextField
        control={control}
        name="hashtags"
        label={t('items.fields.hashtags')}
        hint={t('items.editor.hashtagsHint')}
        icon="tag"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {suggestions.length > 0 && (
        <ChipStrip label={t('items.editor.suggestions')}>
          {suggestions.map(hashtag => (
            <Chip
              key={hashtag}
              icon="add"
              title={`#${hashtag}`}
              onPress={() => applySuggestion(hashtag)}
            />
          ))}
        </ChipStrip>
      )}
    </View>
  );
}
