import type {PropsWithChildren} from 'react';
import {StyleSheet} from 'react-native';
import type {SourcePhoto} from '../../../../src/capture/sourcePhoto';
import type {PageRegion} from '../../../../src/reading/transcript';
import {Card} from '../../../common/Card';
import {colors, spacing} from '../../../styles/theme';
import {PhotoStrip} from '../../photo/PhotoStrip';

interface Props extends PropsWithChildren {
  photo?: SourcePhoto;
  region?: PageRegion;
  hasWarning: boolean;
  isSelected: boolean;
}

export function CornerCard({
  photo,
  region,
  hasWarning,
  isSelected,
  children,
}: Props) {
  return (
    <Card
      testID="corner-row"
      style={[
        styles.card,
        hasWarning && styles.flagged,
        isSelected && styles.selected,
      ]}>
      {photo && region && <PhotoStrip photo={photo} region={region} />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.xs,
    marginTop: spacing.sm,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.surface,
  },
  flagged: {borderColor: colors.doubt, backgroundColor: colors.warningTint},
  selected: {borderColor: colors.accent, backgroundColor: colors.surface},
});
