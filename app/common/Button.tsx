import {ActivityIndicator, StyleSheet} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';
import {colors, radii, spacing} from '../styles/theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import type {IconName} from './Icon';
import {Touchable} from './Touchable';

const LABEL_COLORS = {
  primary: 'inverseText',
  secondary: 'primary',
  danger: 'inverseText',
  text: 'primary',
} as const;

export interface ButtonAction {
  label: string;
  onPress: () => void;
}

interface Props extends ButtonAction {
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  isBusy,
  style,
}: Props) {
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.base, styles[variant], style]}>
      {isBusy && <ActivityIndicator color={colors[color]} aria-hidden />}
      {!isBusy && icon && <Icon name={icon} color={color} />}
      <AppText
        variant={variant === 'text' ? 'label' : 'heading'}
        color={color}
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
  },
  primary: {backgroundColor: colors.primary},
  secondary: {
    paddingVertical: spacing.md - 1,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
  },
  danger: {backgroundColor: colors.danger},
  text: {gap: spacing.xs, paddingHorizontal: spacing.sm, paddingVertical: 0},
  label: {textAlign: 'center'},
});
