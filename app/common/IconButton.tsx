import {StyleSheet} from 'react-native';
import {colors, radii, shadows} from '../styles/theme';
import type {ColorName} from '../styles/theme';
import {Icon} from './Icon';
import type {IconName} from './Icon';
import {Touchable} from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** Draws a round white button, for use over a map or a photo. */
  isFloating?: boolean;
  /** When defined, the button is a switch. */
  isOn?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'text',
  isFloating,
  isOn,
  isDisabled,
}: Props) {
  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.base, isFloating && styles.floating, isOn && styles.on]}>
      <Icon name={icon} size={22} color={isOn ? 'inverseText' : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  base: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  floating: {
    backgroundColor: colors.translucentSurface,
    boxShadow: shadows.floating,
  },
  on: {backgroundColor: colors.primary},
});
