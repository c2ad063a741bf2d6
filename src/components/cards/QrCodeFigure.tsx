import {formatCode} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import {radii, spacing, useColors} from '../../theme';
import {Text} from '../common/Text';

const IMAGE_SIZE = 220;
const QUIET_ZONE_SIZE = 24;

interface QrCodeFigureProps {
  url: string;
  /** Shown under the image, for typing. */
  code: string;
  /** The image's accessible name. */
  label: string;
}

export function QrCodeFigure({
  url,
  code,
  label,
}: QrCodeFigureProps): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.figure}>
      <View accessible role="img" aria-label={label} style={styles.image}>
        <QRCode
          value={url}
          size={IMAGE_SIZE}
          quietZone={QUIET_ZONE_SIZE}
          color={colors.black}
          backgroundColor={colors.white}
        />
      </View>
      <Text variant="title" centered selectable>
        {formatCode(code)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: {alignItems: 'center', gap: spacing.sm},
  image: {overflow: 'hidden', borderRadius: radii.card},
});
