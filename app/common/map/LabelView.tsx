import {StyleSheet, View} from 'react-native';
import {MAX_LABEL_WIDTH_PT} from '../../../src/map/labels';
import type {MapLabel} from '../../../src/map/labels';
import {colors, maxFontScales, radii, spacing} from '../../styles/theme';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Row} from '../Row';

/** A native view, because MapLibre's own text needs glyph files from a server. */
export function LabelView({text, state}: Pick<MapLabel, 'text' | 'state'>) {
  const color = state === 'doubtful' ? 'text' : 'inverseText';
  return (
    <View style={styles.container}>
      <Row style={[styles.label, styles[state]]}>
        {state === 'doubtful' && (
          <Icon name="warning" size={12} color={color} />
        )}
        {state === 'selected' && <Icon name="pencil" size={12} color={color} />}
        <AppText
          variant="tag"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScales.overMap}>
          {text}
        </AppText>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {paddingBottom: spacing.sm, pointerEvents: 'none'},
  label: {
    gap: 2,
    maxWidth: MAX_LABEL_WIDTH_PT,
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: radii.small,
  },
  normal: {backgroundColor: colors.scrim},
  doubtful: {backgroundColor: colors.doubt},
  selected: {backgroundColor: colors.primary},
});
