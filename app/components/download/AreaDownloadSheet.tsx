import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Modal from 'react-native-modal';
import type {Viewport} from '../../../src/map/types';
import {Banner} from '../../common/Banner';
import {SheetHeader} from '../../common/SheetHeader';
import {useServices} from '../../providers/ServicesContext';
import {colors, radii, shadows, spacing} from '../../styles/theme';
import {AreaDownloadForm} from './AreaDownloadForm';

interface Props {
  isVisible: boolean;
  viewport: Viewport;
  onClose: () => void;
}

/** Has no backdrop, so the map keeps moving under it. */
export function AreaDownloadSheet({isVisible, viewport, onClose}: Props) {
  const {t} = useTranslation();
  const {imagery} = useServices();
  return (
    <Modal
      isVisible={isVisible}
      coverScreen={false}
      hasBackdrop={false}
      style={styles.modal}>
      <View role="dialog" aria-label={t('map.download')} style={styles.sheet}>
        <SheetHeader
          title={t('map.download')}
          onClose={onClose}
          style={styles.header}
        />
        {imagery ? (
          <AreaDownloadForm
            viewport={viewport}
            providerMaxZoom={imagery.maxZoom}
          />
        ) : (
          <Banner tone="warning" message={t('download.noImagery')} />
        )}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  // The bottom margin keeps the imagery's attribution in view.
  modal: {
    justifyContent: 'flex-end',
    margin: spacing.sm,
    marginBottom: spacing.xl,
  },
  sheet: {
    maxHeight: '75%',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
    borderRadius: radii.sheet,
    backgroundColor: colors.translucentSurface,
    boxShadow: shadows.floating,
  },
  header: {
    marginTop: spacing.xs,
    marginRight: -spacing.sm,
    marginBottom: -spacing.md,
  },
});
