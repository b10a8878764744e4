import {StyleSheet} from 'react-native';
import {colors, radii, spacing, tones} from '../styles/theme';
import type {Tone} from '../styles/theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import type {IconName} from './Icon';
import {Row} from './Row';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Tag({label, tone = 'neutral', icon}: Props) {
  const {foreground, background} = tones[tone];
  return (
    <Row style={[styles.tag, {backgroundColor: colors[background]}]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <AppText variant="tag" color={foreground}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: {
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
});
