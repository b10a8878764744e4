import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {layout} from '../styles/layout';
import {spacing} from '../styles/theme';
import {AppText} from './AppText';
import {Card} from './Card';

export function SectionHeading({title}: {title: string}) {
  return (
    <AppText
      role="heading"
      variant="label"
      color="secondaryText"
      style={styles.heading}>
      {title}
    </AppText>
  );
}

/** A card under a small heading. */
export function Section({title, children}: PropsWithChildren<{title: string}>) {
  return (
    <View style={layout.stack}>
      <SectionHeading title={title} />
      <Card>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {marginTop: spacing.xs, marginLeft: spacing.xs},
});
