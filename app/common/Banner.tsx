import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {colors, radii, spacing, tones} from '../styles/theme';
import type {Tone} from '../styles/theme';
import {AppText} from './AppText';
import {Button} from './Button';
import type {ButtonAction} from './Button';
import {Icon} from './Icon';
import type {IconName} from './Icon';
import {Row} from './Row';

/** A single action moves beneath a message that it would leave less width than this. */
const MIN_MESSAGE_WIDTH_PT = 220;

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  primary: 'color-wand-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
};

interface Props {
  tone: Tone;
  message: string;
  actions?: ButtonAction[];
}

export function Banner({tone, message, actions = []}: Props) {
  const {foreground, background} = tones[tone];
  const {fontScale} = useWindowDimensions();
  const flexBasis =
    actions.length > 1 ? '100%' : MIN_MESSAGE_WIDTH_PT * fontScale;
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, {backgroundColor: colors[background]}]}>
      <Row style={[styles.message, {flexBasis}]}>
        <Icon name={TONE_ICONS[tone]} color={foreground} />
        <AppText variant="detail">{message}</AppText>
      </Row>
      {actions.map(action => (
        <Button key={action.label} variant="text" {...action} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderColor: colors.tintOutline,
    borderRadius: radii.control,
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    paddingVertical: spacing.sm + 2,
    paddingRight: spacing.sm,
  },
});
