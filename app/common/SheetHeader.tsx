import {useTranslation} from 'react-i18next';
import type {StyleProp, ViewStyle} from 'react-native';
import {layout} from '../styles/layout';
import {maxFontScales} from '../styles/theme';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {Row} from './Row';

interface Props {
  title: string;
  onClose: () => void;
  style: StyleProp<ViewStyle>;
}

export function SheetHeader({title, onClose, style}: Props) {
  const {t} = useTranslation();
  return (
    <Row style={style}>
      <AppText
        role="heading"
        variant="title"
        maxFontSizeMultiplier={maxFontScales.pinned}
        style={layout.fill}>
        {title}
      </AppText>
      <IconButton
        icon="close"
        label={t('common.close')}
        color="secondaryText"
        onPress={onClose}
      />
    </Row>
  );
}
