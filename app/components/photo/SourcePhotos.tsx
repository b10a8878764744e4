import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {SourcePhoto} from '../../../src/capture/sourcePhoto';
import {PhotoThumbnail} from '../../common/PhotoThumbnail';
import {Row} from '../../common/Row';
import {Section} from '../../common/Section';
import {Touchable} from '../../common/Touchable';

export function SourcePhotos({photos}: {photos: SourcePhoto[]}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Section title={t('claim.sourcePhoto', {count: photos.length})}>
      <Row canWrap>
        {photos.map((photo, index) => (
          <Touchable
            key={photo.id}
            aria-label={t('claim.openPage', {number: index + 1})}
            onPress={() => navigation.navigate('Photo', {photo})}>
            <PhotoThumbnail photo={photo} size={96} />
          </Touchable>
        ))}
      </Row>
    </Section>
  );
}
