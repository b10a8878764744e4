import {StyleSheet} from 'react-native';
import {colors, maxFontScales, radii, shadows, spacing} from '../styles/theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import type {IconName} from './Icon';
import {Row} from './Row';

const LABEL_COLORS = {
  neutral: 'text',
  success: 'inverseText',
  warning: 'warning',
} as const;

interface Props {
  icon: IconName;
  label: string;
  tone?: keyof typeof LABEL_COLORS;
}

/** A status that floats over the map. */
export function MapPill({icon, label, tone = 'neutral'}: Props) {
  return (
    <Row style={[styles.pill, styles[tone]]}>
      <Icon name={icon} size={16} color={LABEL_COLORS[tone]} />
      <AppText
        variant="tag"
        maxFontSizeMultiplier={maxFontScales.overMap}
        color={LABEL_COLORS[tone]}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.sheet,
    boxShadow: shadows.floating,
  },
  neutral: {backgroundColor: colors.translucentSurface},
  success: {backgroundColor: colors.success},
  warning: {backgroundColor: colors.warningTint},
});
