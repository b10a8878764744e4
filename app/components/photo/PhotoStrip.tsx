import {useNavigation} from '@react-navigation/native';
import {memo, useCallback, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {computeCropRect, padRegion} from '../../../src/capture/regionGeometry';
import type {SourcePhoto} from '../../../src/capture/sourcePhoto';
import type {PageRegion} from '../../../src/reading/transcript';
import {Touchable} from '../../common/Touchable';
import {useLayoutSize} from '../../common/useLayoutSize';
import {useQueuedImage} from '../../common/useQueuedImage';
import {useServices} from '../../providers/ServicesContext';
import {colors, spacing} from '../../styles/theme';
import {RegionImage} from './RegionImage';

interface Props {
  photo: SourcePhoto;
  region: PageRegion;
}

/** One line of the photo, upright. It is cropped, so that no row holds a whole page in memory. */
export const PhotoStrip = memo(function PhotoStripView({photo, region}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {fileStore, imageCropper} = useServices();
  const {size, onLayout} = useLayoutSize();
  const strip = useMemo(() => padRegion(region), [region]);
  const rect = useMemo(() => computeCropRect(strip, photo), [strip, photo]);
  const cropPhoto = useCallback(
    async () =>
      imageCropper.cropImage(await fileStore.getUri(photo.localPath), rect),
    [fileStore, imageCropper, photo.localPath, rect],
  );
  const {uri, hasFailed} = useQueuedImage(cropPhoto);
  if (hasFailed) {
    return null;
  }

  return (
    <Touchable
      aria-label={t('review.openPhoto')}
      onPress={() => navigation.navigate('Photo', {photo, region: strip})}
      style={styles.button}>
      <View
        onLayout={onLayout}
        style={[styles.strip, {aspectRatio: strip.width / strip.height}]}>
        {uri && size && (
          <RegionImage
            uri={uri}
            rect={rect}
            region={strip}
            scale={size.width / strip.width}
          />
        )}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {justifyContent: 'center', margin: -spacing.xs},
  strip: {
    width: '100%',
    overflow: 'hidden',
    borderRadius: spacing.xs,
    backgroundColor: colors.fill,
  },
});
