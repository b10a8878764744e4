import {Ionicons} from '@react-native-vector-icons/ionicons/static';
import type {ComponentProps} from 'react';
import {colors} from '../styles/theme';
import type {ColorName} from '../styles/theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the enclosing control or adjacent text carries the label. */
export function Icon({name, size = 20, color = 'text'}: Props) {
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
