import {useState, type ReactElement} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {createThemedStyles, radii} from '../../theme';
import {Icon, type IconName} from './Icon';

interface ThumbnailProps {
  url: string | null;
  /** Shown when url is null or fails to load. */
  icon?: IconName;
  size?: number;
}

export function Thumbnail({
  url,
  icon = 'inventory-2',
  size = 56,
}: ThumbnailProps): ReactElement {
  const styles = useStyles();
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  return (
    <View aria-hidden style={[styles.frame, {width: size, height: size}]}>
      {url && url !== failedUrl ? (
        <Image
          source={{uri: url}}
          onError={() => setFailedUrl(url)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={icon} size={size / 2} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.row,
    backgroundColor: colors.primaryTint,
  },
}));
