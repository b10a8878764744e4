import type {ComponentProps, PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../styles/theme';
import {Card} from '../Card';
import {MiniMap} from './MiniMap';

/** A card with a MiniMap on top and `children` as its caption. */
export function MapCard({
  children,
  ...miniMapProps
}: PropsWithChildren<ComponentProps<typeof MiniMap>>) {
  return (
    <Card style={styles.card}>
      <MiniMap {...miniMapProps} />
      <View style={styles.caption}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 0, padding: 0, overflow: 'hidden'},
  caption: {gap: spacing.md, padding: spacing.md},
});
