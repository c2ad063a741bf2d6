import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {createThemedStyles, layoutStyles, spacing} from '../../theme';
import {Text} from '../common/Text';

interface PreviewRowProps {
  rowNumber: number;
  name: string;
  children?: ReactNode;
}

export function PreviewRow({
  rowNumber,
  name,
  children,
}: PreviewRowProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View
      role="group"
      aria-label={name}
      style={[layoutStyles.compactColumn, styles.row]}>
      <View style={layoutStyles.row}>
        <Text bold numberOfLines={2} style={layoutStyles.fill}>
          {name}
        </Text>
        <Text variant="caption">{t('imports.rowNumber', {rowNumber})}</Text>
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    paddingTop: spacing.md,
  },
}));
