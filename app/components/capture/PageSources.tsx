import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {SourcePhoto} from '../../../src/capture/sourcePhoto';
import {AppText} from '../../common/AppText';
import {Banner} from '../../common/Banner';
import {Button} from '../../common/Button';
import {Card} from '../../common/Card';
import {ListRow} from '../../common/ListRow';
import {useServices} from '../../providers/ServicesContext';
import {spacing} from '../../styles/theme';
import {PaperIllustration} from './PaperIllustration';
import {PdfPageSheet} from './PdfPageSheet';
import {usePageImport} from './usePageImport';

interface Props extends PropsWithChildren {
  onImport: (photos: SourcePhoto[]) => void;
}

/** The camera, image and PDF controls. `children` are further rows of the list. */
export function PageSources({onImport, children}: Props) {
  const {t} = useTranslation();
  const {openSystemSettings} = useServices();
  const {isBusy, problem, longDocument, ...importer} = usePageImport(onImport);

  return (
    <>
      <Card style={styles.cameraCard}>
        {!problem && <PaperIllustration />}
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
          onPress={importer.takePhoto}
        />
      </Card>
      <Card>
        <ListRow
          testID="source-image"
          icon="image-outline"
          title={t('capture.pickImage')}
          isDisabled={isBusy}
          onPress={importer.pickImage}
        />
        <ListRow
          icon="document-text-outline"
          title={t('capture.pickPdf')}
          isDisabled={isBusy}
          onPress={importer.pickPdf}
        />
        {children}
      </Card>
      {longDocument && (
        <PdfPageSheet
          source={longDocument}
          onPick={importer.pickPages}
          onClose={importer.closeLongDocument}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cameraCard: {gap: spacing.md},
});
