import type {ReactElement} from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native';
import {fontSizes, useColors, type ColorName} from '../../theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof fontSizes;
  /** Defaults to secondaryText for captions and to text otherwise. */
  color?: ColorName;
  bold?: boolean;
  centered?: boolean;
}

export function Text({
  variant = 'body',
  color = variant === 'caption' ? 'secondaryText' : 'text',
  bold,
  centered,
  style,
  ...textProps
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      {...textProps}
      style={[
        styles[variant],
        {color: colors[color]},
        bold && styles.bold,
        centered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  caption: {fontSize: fontSizes.caption, lineHeight: 16},
  body: {fontSize: fontSizes.body, lineHeight: 20},
  label: {fontSize: fontSizes.label, lineHeight: 22, fontWeight: 'bold'},
  title: {fontSize: fontSizes.title, lineHeight: 24, fontWeight: 'bold'},
  heading: {fontSize: fontSizes.heading, lineHeight: 28, fontWeight: 'bold'},
  bold: {fontWeight: 'bold'},
  centered: {textAlign: 'center'},
});
