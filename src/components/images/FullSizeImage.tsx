import {useCallback, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, useWindowDimensions, View} from 'react-native';
import {spacing} from '../../theme';
import {LoadingIndicator} from '../common/LoadingIndicator';
import {Text} from '../common/Text';

/** Fits an image into the window. */
export function FullSizeImage({url}: {url: string}): ReactElement {
  const {t} = useTranslation();
  const {width, height} = useWindowDimensions();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>(
    'loading',
  );
  // react-native-web requests the image again whenever a handler changes.
  const handleLoad = useCallback(() => setStatus('loaded'), []);
  const handleError = useCallback(() => setStatus('failed'), []);

  return (
    <View style={[styles.frame, {width, height}]}>
      <Image
        alt={t('community.images.photo')}
        aria-label={t('community.images.photo')}
        source={{uri: url}}
        resizeMode="contain"
        onLoad={handleLoad}
        onError={handleError}
        style={StyleSheet.absoluteFill}
      />
      {status === 'loading' && <LoadingIndicator />}
      {status === 'failed' && (
        <Text role="alert" color="white" centered style={styles.message}>
          {t('community.images.loadFailed')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {justifyContent: 'center'},
  message: {padding: spacing.xl},
});
