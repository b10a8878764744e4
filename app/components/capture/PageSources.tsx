import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '../../common/AppText';
import {Banner} from '../../common/Banner';
import {Button} from '../../common/Button';
import {Card} from '../../common/Card';
import {ListRow} from '../../common/ListRow';
import {useServices} from '../../providers/ServicesContext';
import {spacing} from '../../styles/theme';
import {PaperIllustration} from './PaperIllustration';
import {PdfPageSheet} from './PdfPageSheet';
import type {PageImport} from './usePageImport';

interface Props extends PropsWithChildren {
  pageImport: PageImport;
  /** Omits the illustration, to leave room for what follows. */
  isCompact?: boolean;
}

/** The camera, image and PDF controls. `children` are further rows of the list. */
export function PageSources({pageImport, isCompact, children}: Props) {
  const {t} = useTranslation();
  const {openSystemSettings} = useServices();
  const {isBusy, problem, longDocument} = pageImport;

  return (
    <>
      <Card style={styles.cameraCard}>
        {!problem && !isCompact && <PaperIllustration />}
        <AppText variant="detail" color="secondaryText">
          {t('capture.tip')}
        </AppText>
        {problem && (
          <Banner
            tone="danger"
            message={t(`capture.problems.${problem}`)}
            actions={
              problem === 'cameraDenied'
                ? [
                    {
                      label: t('common.openSettings'),
                      onPress: openSystemSettings,
                    },
                  ]
                : []
            }
          />
        )}
        <Button
          icon="camera"
          label={t(isBusy ? 'capture.opening' : 'capture.takePhoto')}
          isBusy={isBusy}
          onPress={pageImport.takePhoto}
        />
      </Card>
      <Card>
        <ListRow
          testID="source-image"
          icon="image-outline"
          title={t('capture.pickImage')}
          isDisabled={isBusy}
          onPress={pageImport.pickImage}
        />
        <ListRow
          icon="document-text-outline"
          title={t('capture.pickPdf')}
          isDisabled={isBusy}
          onPress={pageImport.pickPdf}
        />
        {children}
      </Card>
      {longDocument && (
        <PdfPageSheet
          source={longDocument}
          onPick={pageImport.pickPages}
          onClose={pageImport.closeLongDocument}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cameraCard: {gap: spacing.md},
});
