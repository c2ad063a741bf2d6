import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  useImageUploads,
  type ImageUploadOptions,
} from '../../hooks/useImageUploads';
import {createThemedStyles, layoutStyles, radii, spacing} from '../../theme';
import {FieldMessage, type FieldMessageProps} from '../common/FieldMessage';
import {Icon} from '../common/Icon';
import {Text} from '../common/Text';
import {Touchable} from '../common/Touchable';
import {ImageUploadList, UPLOAD_TILE_SIZE} from './ImageUploadList';

interface ImageFieldProps extends ImageUploadOptions, FieldMessageProps {
  label: string;
}

export function ImageField({
  label,
  error,
  hint,
  ...options
}: ImageFieldProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const uploads = useImageUploads(options);

  return (
    <View role="group" aria-label={label} style={layoutStyles.compactColumn}>
      <Text bold>{label}</Text>
      <ImageUploadList uploads={uploads}>
        {uploads.remainingCount > 0 && (
          <Touchable
            disabled={uploads.isUploading}
            onPress={uploads.startPicking}
            style={styles.addTile}>
            <Icon name="add-a-photo" />
            <Text variant="caption" color="primary" centered>
              {t('community.images.add')}
            </Text>
          </Touchable>
        )}
      </ImageUploadList>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: UPLOAD_TILE_SIZE,
    minHeight: UPLOAD_TILE_SIZE,
    padding: spacing.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radii.row,
    borderColor: colors.primary,
  },
}));
