import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet} from 'react-native';
import type {SourceDocument} from '../../../src/capture/sourceDocument';
import {AppText} from '../../common/AppText';
import {Icon} from '../../common/Icon';
import {Row} from '../../common/Row';
import {Touchable} from '../../common/Touchable';
import {useQueuedImage} from '../../common/useQueuedImage';
import {colors, radii, spacing} from '../../styles/theme';

const THUMBNAIL_OPTIONS = {maxSidePx: 400, quality: 70};

interface Props {
  source: SourceDocument;
  pageIndex: number;
  isSelected: boolean;
  onToggle: () => void;
}

export function PdfPageTile({source, pageIndex, isSelected, onToggle}: Props) {
  const {t} = useTranslation();
  const {uri} = useQueuedImage(
    useCallback(
      async () => (await source.renderPage(pageIndex, THUMBNAIL_OPTIONS)).uri,
      [source, pageIndex],
    ),
  );
  return (
    <Touchable
      role="checkbox"
      aria-label={t('capture.pdf.page', {number: pageIndex + 1})}
      aria-checked={isSelected}
      onPress={onToggle}
      style={styles.tile}>
      <Image
        aria-hidden
        source={uri ? {uri} : undefined}
        resizeMode="contain"
        style={[styles.image, isSelected && styles.selected]}
      />
      <Row>
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          color={isSelected ? 'primary' : 'border'}
        />
        <AppText variant="label">{pageIndex + 1}</AppText>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: '33.33%',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  image: {
    width: '100%',
    height: 140,
    borderWidth: 2,
    borderColor: colors.hairline,
    borderRadius: radii.small,
    backgroundColor: colors.fill,
  },
  selected: {borderColor: colors.accent},
});
