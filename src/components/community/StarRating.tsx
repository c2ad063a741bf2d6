import {MAX_RATING, RATINGS} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormatters} from '../../hooks/useFormatters';
import {Icon, type IconName} from '../common/Icon';

function getStarIcon(starNumber: number, rating: number): IconName {
  const nearestHalf = Math.round(rating * 2) / 2;
  if (nearestHalf >= starNumber) {
    return 'star';
  }
  return nearestHalf > starNumber - 1 ? 'star-half' : 'star-border';
}

export function StarRating({
  rating,
  size = 16,
}: {
  rating: number;
  size?: number;
}): ReactElement {
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  return (
    <View
      accessible
      role="img"
      aria-label={t('community.reviews.ratingValue', {
        rating: formatNumber(rating),
        maximum: MAX_RATING,
      })}
      style={styles.row}>
      {RATINGS.map(starNumber => (
        <Icon
          key={starNumber}
          name={getStarIcon(starNumber, rating)}
          size={size}
          color="warning"
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({row: {flexDirection: 'row'}});
