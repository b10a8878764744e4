import {StyleSheet} from 'react-native';
import {spacing} from './theme';

export const layout = StyleSheet.create({
  fill: {flex: 1},
  /** For buttons that share a wrapping row. */
  grow: {flexGrow: 1},
  /** The content container of a screen's scroll view or list. */
  scrollContent: {flexGrow: 1, gap: spacing.md, padding: spacing.lg},
  stack: {gap: spacing.sm},
  /** Absorbs taps. The view needs `collapsable={false}`, or toggling this reparents its children. */
  inert: {pointerEvents: 'box-only'},
});
