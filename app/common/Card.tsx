import {StyleSheet, View} from 'react-native';
import type {ViewProps} from 'react-native';
import {colors, radii, shadows, spacing} from '../styles/theme';

export function Card({style, ...viewProps}: ViewProps) {
  return <View {...viewProps} style={[styles.card, style]} />;
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
});
