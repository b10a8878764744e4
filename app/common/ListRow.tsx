import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {layout} from '../styles/layout';
import {MIN_TOUCH_SIZE, spacing} from '../styles/theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import type {IconName} from './Icon';
import {Row} from './Row';
import {Touchable} from './Touchable';

interface Props {
  icon: IconName;
  title: string;
  detail?: string;
  /** Shown beneath the text. */
  tag?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  accessory?: ReactNode;
  onPress?: () => void;
  isDestructive?: boolean;
  isDisabled?: boolean;
  testID?: string;
}

export function ListRow({
  icon,
  title,
  detail,
  tag,
  accessory,
  onPress,
  isDestructive,
  isDisabled,
  testID,
}: Props) {
  const content = (
    <>
      <Icon
        name={icon}
        size={22}
        color={isDestructive ? 'danger' : 'primary'}
      />
      <View style={layout.fill}>
        <AppText color={isDestructive ? 'danger' : 'text'}>{title}</AppText>
        {detail !== undefined && (
          <AppText variant="detail" color="secondaryText">
            {detail}
          </AppText>
        )}
        {tag && <Row>{tag}</Row>}
      </View>
      {accessory ??
        (onPress && <Icon name="chevron-forward" size={18} color="border" />)}
    </>
  );
  return onPress ? (
    <Touchable
      testID={testID}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
  },
});
