import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../common/IconButton';
import {spacing} from '../../styles/theme';
import type {FollowMode} from './useCameraControl';

interface Props {
  followMode: FollowMode;
  isRulerOn: boolean;
  onToggleRuler: () => void;
  onToggleFollowMode: (mode: FollowMode) => void;
  onDownload: () => void;
}

export function MapTools({
  followMode,
  isRulerOn,
  onToggleRuler,
  onToggleFollowMode,
  onDownload,
}: Props) {
  const {t} = useTranslation();
  return (
    <View style={[styles.tools, isRulerOn && styles.horizontal]}>
      <IconButton
        isFloating
        icon="analytics-outline"
        label={t('map.ruler.title')}
        isOn={isRulerOn}
        onPress={onToggleRuler}
      />
      <IconButton
        isFloating
        icon="cloud-download-outline"
        label={t('map.download')}
        onPress={onDownload}
      />
      <IconButton
        isFloating
        icon="navigate-outline"
        label={t('map.fixedTrack')}
        isOn={followMode === 'track'}
        onPress={() => onToggleFollowMode('track')}
      />
      <IconButton
        isFloating
        icon="locate-outline"
        label={t('map.followUser')}
        isOn={followMode === 'user'}
        onPress={() => onToggleFollowMode('user')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tools: {alignSelf: 'flex-end', gap: spacing.md, pointerEvents: 'box-none'},
  horizontal: {flexDirection: 'row'},
});
