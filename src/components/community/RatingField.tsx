import {RATINGS} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {FieldMessage} from '../common/FieldMessage';
import {IconButton} from '../common/IconButton';
import {Text} from '../common/Text';

interface RatingFieldProps {
  /** 0 until a rating is chosen. */
  value: number;
  onChange: (rating: number) => void;
  isInvalid: boolean;
}

export function RatingField({
  value,
  onChange,
  isInvalid,
}: RatingFieldProps): ReactElement {
  const {t} = useTranslation();
  const label = t('community.reviews.rating');
  return (
    <View>
      <Text bold aria-hidden>
        {label}
      </Text>
      <View role="radiogroup" aria-label={label} style={styles.row}>
        {RATINGS.map(rating => (
          <IconButton
            key={rating}
            role="radio"
            aria-checked={rating === value}
            icon={rating <= value ? 'star' : 'star-border'}
            label={t('community.reviews.stars', {count: rating})}
            color="warning"
            size={32}
            onPress={() => onChange(rating)}
          />
        ))}
      </View>
      <FieldMessage
        error={isInvalid ? t('community.reviews.ratingRequired') : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({row: {flexDirection: 'row'}});
