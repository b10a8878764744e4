import {Switch} from 'react-native';
import {colors} from '../styles/theme';
import type {IconName} from './Icon';
import {ListRow} from './ListRow';

const SWITCH_COLORS = {
  trackColor: {false: colors.border, true: colors.primary},
  thumbColor: colors.surface,
  // Read by react-native-web only.
  activeThumbColor: colors.surface,
};

interface Props {
  icon: IconName;
  title: string;
  detail?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({isOn, onChange, ...rowProps}: Props) {
  return (
    <ListRow
      {...rowProps}
      accessory={
        <Switch
          aria-label={rowProps.title}
          value={isOn}
          onValueChange={onChange}
          {...SWITCH_COLORS}
        />
      }
    />
  );
}
