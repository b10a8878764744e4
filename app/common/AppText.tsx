import {StyleSheet, Text} from 'react-native';
import type {TextProps} from 'react-native';
import {colors, maxFontScales, typography} from '../styles/theme';
import type {ColorName} from '../styles/theme';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
}

export function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}: Props) {
  return (
    <Text
      maxFontSizeMultiplier={maxFontScales.content}
      {...textProps}
      style={[styles.base, styles[variant], {color: colors[color]}, style]}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  base: {flexShrink: 1, fontVariant: ['tabular-nums']},
});
