import {Image, StyleSheet} from 'react-native';
import type {SourcePhoto} from '../../src/capture/sourcePhoto';
import {colors, radii} from '../styles/theme';
import {usePhotoUri} from './usePhotoUri';

export function PhotoThumbnail({
  photo,
  size,
}: {
  photo: SourcePhoto;
  size: number;
}) {
  const uri = usePhotoUri(photo);
  return (
    <Image
      aria-hidden
      source={uri ? {uri} : undefined}
      resizeMethod="resize"
      style={[styles.image, {width: size, height: size}]}
    />
  );
}

const styles = StyleSheet.create({
  image: {borderRadius: radii.small, backgroundColor: colors.fill},
});
