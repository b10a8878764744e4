import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Corner, CornerRow} from '../../../../src/coordinates';
import {AppText} from '../../../common/AppText';
import {Row} from '../../../common/Row';
import {Touchable} from '../../../common/Touchable';
import {colors, radii, spacing} from '../../../styles/theme';
import {ValueField} from './ValueField';
import type {ValueFieldHandle} from './ValueField';

const SYMBOL_KEYS = [
  ['degrees', '°'],
  ['minutes', "'"],
  ['seconds', '"'],
  ['minus', '-'],
  ['decimalPoint', '.'],
] as const;

interface Props {
  values: CornerRow['values'];
  axes: Corner['axes'];
  onChange: (values: CornerRow['values']) => void;
  onSubmit: () => void;
}

/** A row's two fields, and keys for the symbols that phone keyboards hide. */
export function ValueFields({
  values: [first, second],
  axes,
  onChange,
  onSubmit,
}: Props) {
  const {t} = useTranslation();
  const firstRef = useRef<ValueFieldHandle>(null);
  const secondRef = useRef<ValueFieldHandle>(null);
  const [activeRef, setActiveRef] = useState(firstRef);

  return (
    <>
      <Row canWrap>
        <ValueField
          ref={firstRef}
          label={t(`review.axes.${axes[0]}`)}
          value={first}
          autoFocus={first === ''}
          onChange={value => onChange([value, second])}
          onFocus={() => setActiveRef(firstRef)}
          onSubmitEditing={() => secondRef.current?.focus()}
        />
        <ValueField
          ref={secondRef}
          label={t(`review.axes.${axes[1]}`)}
          value={second}
          onChange={value => onChange([first, value])}
          onFocus={() => setActiveRef(secondRef)}
          onSubmitEditing={onSubmit}
        />
      </Row>
      <Row style={styles.keys}>
        {SYMBOL_KEYS.map(([name, symbol]) => (
          <Touchable
            key={name}
            aria-label={t(`review.symbols.${name}`)}
            onPress={() => activeRef.current?.insertText(symbol)}
            style={styles.key}>
            <AppText variant="title">{symbol}</AppText>
          </Touchable>
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  keys: {marginTop: spacing.xs},
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
    backgroundColor: colors.fill,
  },
});
