import {StyleSheet, View} from 'react-native';
import type {ViewProps} from 'react-native';
import {spacing} from '../styles/theme';

interface Props extends ViewProps {
  /** Wraps onto further lines when large text needs the room. */
  canWrap?: boolean;
}

export function Row({canWrap, style, ...viewProps}: Props) {
  return (
    <View {...viewProps} style={[styles.row, canWrap && styles.wrap, style]} />
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  wrap: {flexWrap: 'wrap'},
});
