import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';
import {Touchable} from '../common/Touchable';
import {colors, maxFontScales, spacing} from '../styles/theme';

const TABS = [
  {name: 'Map', icon: 'map'},
  {name: 'Markers', icon: 'location'},
  {name: 'Capture', icon: 'camera'},
  {name: 'Settings', icon: 'settings'},
] as const;

export function TabBar({state, navigation, insets}: BottomTabBarProps) {
  const {t} = useTranslation();
  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {TABS.map(({name, icon}) => {
        const isActive = state.routes[state.index].name === name;
        return (
          <Touchable
            key={name}
            testID={`tab-${name}`}
            role="tab"
            aria-label={t(`common.tabs.${name}`)}
            aria-selected={isActive}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}>
            <Icon
              name={isActive ? icon : `${icon}-outline`}
              size={22}
              color={isActive ? 'accent' : 'text'}
            />
            <AppText
              variant={isActive ? 'tag' : 'caption'}
              color={isActive ? 'primary' : 'text'}
              numberOfLines={1}
              maxFontSizeMultiplier={maxFontScales.pinned}>
              {t(`common.tabs.${name}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  tab: {flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm},
});
