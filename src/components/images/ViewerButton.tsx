import type {ReactElement} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles, spacing} from '../../theme';
import type {IconName} from '../common/Icon';
import {IconButton} from '../common/IconButton';

interface ViewerButtonProps {
  side: 'left' | 'right';
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** A button in a top corner of the image viewer. */
export function ViewerButton({
  side,
  ...buttonProps
}: ViewerButtonProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const position = {
    top: insets.top + spacing.md,
    [side]: insets[side] + spacing.md,
  };
  return (
    <IconButton
      {...buttonProps}
      color="white"
      style={[styles.button, position]}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {position: 'absolute', backgroundColor: colors.backdrop},
}));
