import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from '../styles/theme';
import {AppText} from './AppText';

/** Shows a corner's label, or its position in the list if it has none. */
export function CornerBadge({label, index}: {label: string; index: number}) {
  return (
    <View style={styles.badge}>
      <AppText variant="label" color="primary" numberOfLines={2}>
        {label || index + 1}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    minWidth: 32,
    maxWidth: 96,
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
    borderRadius: radii.card,
    backgroundColor: colors.primaryTint,
  },
});
