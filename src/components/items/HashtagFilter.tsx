import {ITEM_LIMITS} from '@lendcrate/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useHashtags} from '../../hooks/useItems';
import {Chip} from '../common/Chip';
import {ChipStrip} from '../common/ChipStrip';
import {HashtagSearchDialog} from './HashtagSearchDialog';

const SUGGESTED_HASHTAG_COUNT = 8;

interface HashtagFilterProps {
  groupId: string;
  selectedHashtags: string[];
  onChange: (hashtags: string[]) => void;
}

export function HashtagFilter({
  groupId,
  selectedHashtags,
  onChange,
}: HashtagFilterProps): ReactElement | null {
  const {t} = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const {data: groupHashtags = []} = useHashtags(groupId);
  const suggestedHashtags = groupHashtags.slice(0, SUGGESTED_HASHTAG_COUNT);
  const shownHashtags = [
    ...selectedHashtags.filter(hashtag => !suggestedHashtags.includes(hashtag)),
    ...suggestedHashtags,
  ];

  function renderChip(hashtag: string): ReactElement {
    const isSelected = selectedHashtags.includes(hashtag);
    return (
      <Chip
        key={hashtag}
        title={`#${hashtag}`}
        selected={isSelected}
        disabled={
          !isSelected && selectedHashtags.length >= ITEM_LIMITS.hashtagCount
        }
        onPress={() =>
          onChange(
            isSelected
              ? selectedHashtags.filter(selected => selected !== hashtag)
              : [...selectedHashtags, hashtag],
          )
        }
      />
    );
  }

  if (shownHashtags.length === 0) {
    return null;
  }
  return (
    <>
      <ChipStrip label={t('items.fields.hashtags')}>
        {shownHashtags.map(renderChip)}
        {groupHashtags.length > SUGGESTED_HASHTAG_COUNT && (
          <Chip
            icon="search"
            title={t('items.list.moreHashtags')}
            onPress={() => setIsDialogOpen(true)}
          />
        )}
      </ChipStrip>
      {isDialogOpen && (
        <HashtagSearchDialog
          groupId={groupId}
          renderChip={renderChip}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
