import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import {EmptyState} from '../../common/EmptyState';
import {IconButton} from '../../common/IconButton';
import {Screen} from '../../common/Screen';
import {useLayoutSize} from '../../common/useLayoutSize';
import {usePhotoUri} from '../../common/usePhotoUri';
import type {StackScreenProps} from '../../navigation/routes';
import {colors, radii, spacing} from '../../styles/theme';
import {RegionImage} from './RegionImage';
import {usePanZoom} from './usePanZoom';

const FIT_FRACTION = 0.92;
const ZOOM_STEP = 1.5;

export function PhotoScreen({route}: StackScreenProps<'Photo'>) {
  const {photo, region: rowRegion} = route.params;
  const {width, height} = photo;
  const region = rowRegion ?? {
    centerX: width / 2,
    centerY: height / 2,
    width,
    height,
    rotationDeg: 0,
  };
  const {t} = useTranslation();
  const {uri, hasFailed, onError} = usePhotoUri(photo);
  const {size, onLayout} = useLayoutSize();
  const scale = size
    ? FIT_FRACTION *
      Math.min(size.width / region.width, size.height / region.height)
    : 0;
  const {gesture, transformStyle, zoomBy} = usePanZoom(
    scale * Math.max(width, height),
  );
  const outlineSize = {
    width: scale * region.width,
    height: scale * region.height,
  };

  // Android's cloud backup restores claims without their photos.
  if (hasFailed) {
    return (
      <Screen title={t('review.photo.title')}>
        <EmptyState
          icon="image-outline"
          title={t('review.photo.missingTitle')}
          message={t('review.photo.missingMessage')}
        />
      </Screen>
    );
  }
  return (
    <Screen title={t('review.photo.title')}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={t('review.photo.title')}
          onLayout={onLayout}
          style={styles.viewport}>
          <Animated.View style={[styles.page, transformStyle]}>
            {uri && size && (
              <RegionImage
                uri={uri}
                rect={{left: 0, top: 0, width, height}}
                region={region}
                scale={scale}
                onError={onError}
              />
            )}
            {rowRegion && <View style={[styles.outline, outlineSize]} />}
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.zoomButtons}>
        <IconButton
          isFloating
          icon="add"
          label={t('review.photo.zoomIn')}
          onPress={() => zoomBy(ZOOM_STEP)}
        />
        <IconButton
          isFloating
          icon="remove"
          label={t('review.photo.zoomOut')}
          onPress={() => zoomBy(1 / ZOOM_STEP)}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewport: {flex: 1, overflow: 'hidden', backgroundColor: colors.text},
  page: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  outline: {
    borderWidth: 2,
    borderColor: colors.accent,
    borderRadius: radii.small,
  },
  zoomButtons: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.xl,
    gap: spacing.md,
  },
});
