import {useNavigation} from '@react-navigation/native';
import {useCallback, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {computeCropRect} from '../../../src/capture/regionGeometry';
import type {SourcePhoto} from '../../../src/capture/sourcePhoto';
import type {PageRegion} from '../../../src/reading/transcript';
import {Touchable} from '../../common/Touchable';
import {useLayoutSize} from '../../common/useLayoutSize';
import {useQueuedImage} from '../../common/useQueuedImage';
import {useServices} from '../../providers/ServicesContext';
import {colors, radii} from '../../styles/theme';
import {RegionImage} from './RegionImage';

const STRIP_HEIGHT_PT = 34;
/** The strip's height for each point of its width, on the narrowest phone. */
const MAX_ASPECT = 1 / 7;

interface Props {
  photo: SourcePhoto;
  region: PageRegion;
}

/** One line of the photo, upright. It is cropped, so that no row holds a whole page in memory. */
export function PhotoStrip({photo, region}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {fileStore, imageCropper} = useServices();
  const {size, onLayout} = useLayoutSize();
  const paddedWidth = region.width + region.height;
  const rect = useMemo(
    () =>
      computeCropRect(
        {
          ...region,
          width: paddedWidth,
          height: Math.max(region.height, paddedWidth * MAX_ASPECT),
        },
        photo,
      ),
    [photo, region, paddedWidth],
  );
  const uri = useQueuedImage(
    useCallback(
      async () =>
        imageCropper.cropImage(await fileStore.getUri(photo.localPath), rect),
      [fileStore, imageCropper, photo.localPath, rect],
    ),
  );

  return (
    <Touchable
      aria-label={t('review.openPhoto')}
      onPress={() => navigation.navigate('Photo', {photo, region})}
      style={styles.button}>
      <View onLayout={onLayout} style={styles.strip}>
        {uri && size && (
          <RegionImage
            uri={uri}
            rect={rect}
            region={region}
            scale={Math.min(
              size.width / paddedWidth,
              size.height / region.height,
            )}
          />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {justifyContent: 'center'},
  strip: {
    height: STRIP_HEIGHT_PT,
    overflow: 'hidden',
    borderRadius: radii.small,
    backgroundColor: colors.fill,
  },
});
