import {Image, StyleSheet, View} from 'react-native';
import type {SourcePhoto} from '../../src/capture/sourcePhoto';
import {colors, radii} from '../styles/theme';
import {Icon} from './Icon';
import {usePhotoUri} from './usePhotoUri';

export function PhotoThumbnail({
  photo,
  size,
}: {
  photo: SourcePhoto;
  size: number;
}) {
  const {uri, hasFailed, onError} = usePhotoUri(photo);
  return (
    <View aria-hidden style={[styles.frame, {width: size, height: size}]}>
      {uri && (
        <Image
          source={{uri}}
          resizeMethod="resize"
          onError={onError}
          style={StyleSheet.absoluteFill}
        />
      )}
      {hasFailed && <Icon name="image-outline" size={24} color="border" />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.small,
    backgroundColor: colors.fill,
  },
});
