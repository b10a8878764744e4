import type {Ref} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import type {StyleProp, TextInputProps, ViewStyle} from 'react-native';
import {
  colors,
  maxFontScales,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
  typography,
} from '../styles/theme';
import {AppText} from './AppText';

interface Props extends TextInputProps {
  label: string;
  error?: string;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  containerStyle,
  style,
  ...inputProps
}: Props) {
  return (
    <View style={[styles.container, containerStyle]}>
      <AppText variant="tag" color="secondaryText">
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={maxFontScales.content}
        placeholderTextColor={colors.secondaryText}
        {...inputProps}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          error !== undefined && styles.invalid,
          style,
        ]}
      />
      {error !== undefined && (
        <AppText role="alert" variant="detail" color="danger">
          {error}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: spacing.xs},
  input: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
    color: colors.text,
    fontSize: typography.body.fontSize,
    fontVariant: ['tabular-nums'],
  },
  multiline: {height: 140, textAlignVertical: 'top'},
  invalid: {borderColor: colors.danger},
});
