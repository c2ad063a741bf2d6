import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ActivityIndicator,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {usePlatform} from '../../context/PlatformContext';
import {useDeviceSetting} from '../../hooks/useDeviceSetting';
import type {
  CameraFacing,
  CodeScannerProps,
  ScannerStatus,
} from '../../platform/types';
import {
  createThemedStyles,
  radii,
  sizes,
  spacing,
  useColors,
} from '../../theme';
import {IconButton} from '../common/IconButton';

const MAX_HEIGHT = 380;

interface CameraPreviewProps extends Omit<
  CodeScannerProps,
  'facing' | 'isTorchOn'
> {
  status: ScannerStatus;
  /** The scanner stays mounted, so it can report a permission granted in the system settings. */
  isHidden: boolean;
}

export function CameraPreview({
  status,
  isHidden,
  ...scannerProps
}: CameraPreviewProps): ReactElement {
  const {t} = useTranslation();
  const {CodeScanner} = usePlatform();
  const styles = useStyles();
  const colors = useColors();
  const windowHeight = useWindowDimensions().height;
  // Stored, because a shared tablet on a stand always uses its front camera.
  const [facing, setFacing] = useDeviceSetting<CameraFacing>(
    'cameraFacing',
    'back',
  );
  const [isTorchOn, setIsTorchOn] = useState(false);
  const isBarcodeOnly = scannerProps.kind === 'isbn';
  const height = Math.min(
    MAX_HEIGHT,
    windowHeight * (isBarcodeOnly ? 0.28 : 0.4),
  );

  function switchCamera(): void {
    setIsTorchOn(false);
    setFacing(facing === 'front' ? 'back' : 'front');
  }

  return (
    <View style={[styles.preview, {height}, isHidden && styles.hidden]}>
      <View style={StyleSheet.absoluteFill}>
        {facing && (
          <CodeScanner
            {...scannerProps}
            facing={facing}
            isTorchOn={isTorchOn}
          />
        )}
      </View>
      {status.state === 'starting' && (
        <ActivityIndicator
          aria-label={t('scan.camera.starting')}
          color={colors.white}
          size="large"
        />
      )}
      {status.state === 'ready' && (
        <>
          <View
            accessible
            role="img"
            aria-label={t('scan.camera.viewfinder')}
            style={[
              styles.viewfinder,
              isBarcodeOnly ? styles.barcodeShape : styles.squareShape,
            ]}
          />
          <View style={styles.controls}>
            {status.hasTorch && (
              <IconButton
                icon={isTorchOn ? 'flashlight-off' : 'flashlight-on'}
                label={t(
                  isTorchOn ? 'scan.camera.torchOff' : 'scan.camera.torchOn',
                )}
                color="white"
                style={styles.control}
                onPress={() => setIsTorchOn(!isTorchOn)}
              />
            )}
            {status.canSwitchCamera && (
              <IconButton
                icon="cameraswitch"
                label={t(
                  facing === 'front'
                    ? 'scan.camera.useBack'
                    : 'scan.camera.useFront',
                )}
                color="white"
                style={styles.control}
                onPress={switchCamera}
              />
            )}
          </View>
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  preview: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.black,
  },
  hidden: {display: 'none'},
  viewfinder: {
    borderWidth: 3,
    borderRadius: radii.chip,
    borderColor: colors.primaryFill,
  },
  squareShape: {height: '64%', aspectRatio: 1},
  barcodeShape: {height: '52%', aspectRatio: 1.8},
  controls: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    gap: spacing.sm,
  },
  control: {
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.backdrop,
  },
}));
