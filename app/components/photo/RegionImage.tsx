import {Image, StyleSheet} from 'react-native';
import type {PixelRect} from '../../../src/capture/services';
import type {PageRegion} from '../../../src/reading/transcript';

interface Props {
  uri: string;
  /** The part of the page that the image at `uri` shows. */
  rect: PixelRect;
  region: PageRegion;
  /** Points per page pixel. */
  scale: number;
  onError?: () => void;
}

/** Draws the image so that `region` is upright at the centre of the parent view. */
export function RegionImage({uri, rect, region, scale, onError}: Props) {
  const {left, top, width, height} = rect;
  // The layout size is the pixel size, because the platforms decode to fit the layout.
  const geometry = {
    width,
    height,
    marginLeft: -width / 2,
    marginTop: -height / 2,
    transform: [
      {scale},
      {rotate: `${-region.rotationDeg}deg`},
      {translateX: left + width / 2 - region.centerX},
      {translateY: top + height / 2 - region.centerY},
    ],
  };
  return (
    <Image
      aria-hidden
      source={{uri}}
      // Android otherwise halves an image over 2048 pixels.
      resizeMethod="none"
      onError={onError}
      fadeDuration={0}
      style={[styles.image, geometry]}
    />
  );
}

const styles = StyleSheet.create({
  image: {position: 'absolute', left: '50%', top: '50%'},
});
