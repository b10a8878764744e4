import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from '../styles/theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import type {IconName} from './Icon';

interface Props extends PropsWithChildren {
  icon: IconName;
  title: string;
  message?: string;
}

/** `children` are the actions that lead out of the state. */
export function EmptyState({icon, title, message, children}: Props) {
  return (
    <View style={styles.container}>
      <View style={styles.iconCircle}>
        <Icon name={icon} size={32} color="primary" />
      </View>
      <AppText variant="title" style={styles.text}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText variant="detail" color="secondaryText" style={styles.text}>
          {message}
        </AppText>
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  iconCircle: {
    marginBottom: spacing.xs,
    padding: spacing.lg + spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryTint,
  },
  text: {flexShrink: 0, textAlign: 'center'},
  actions: {alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.md},
});
