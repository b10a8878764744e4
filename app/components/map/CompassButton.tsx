import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from '../../common/IconButton';

interface Props {
  bearingDeg: number;
  onPress: () => void;
}

/** Points north. Hidden while north is up. */
export function CompassButton({bearingDeg, onPress}: Props) {
  const {t} = useTranslation();
  if (Math.round(bearingDeg) % 360 === 0) {
    return null;
  }
  return (
    <View style={{transform: [{rotate: `${-bearingDeg}deg`}]}}>
      <IconButton
        isFloating
        icon="arrow-up"
        color="danger"
        label={t('map.northUp')}
        onPress={onPress}
      />
    </View>
  );
}
