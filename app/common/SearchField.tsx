import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput} from 'react-native';
import {
  colors,
  maxFontScales,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
  typography,
} from '../styles/theme';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {Row} from './Row';

interface Props {
  label: string;
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({label, query, onChange}: Props) {
  const {t} = useTranslation();
  return (
    <Row style={styles.box}>
      <Icon name="search" size={18} color="secondaryText" />
      <TextInput
        aria-label={label}
        placeholder={label}
        maxFontSizeMultiplier={maxFontScales.content}
        placeholderTextColor={colors.secondaryText}
        value={query}
        onChangeText={onChange}
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {query !== '' && (
        <IconButton
          icon="close-circle"
          color="secondaryText"
          label={t('common.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: {
    paddingLeft: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.fill,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    color: colors.text,
    fontSize: typography.body.fontSize,
  },
});
