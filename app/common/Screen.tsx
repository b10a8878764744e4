import {useNavigation} from '@react-navigation/native';
import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {colors, maxFontScales, spacing} from '../styles/theme';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {Row} from './Row';

interface Props extends PropsWithChildren {
  title: string;
  /** A tab has no back button, and the tab bar covers its bottom inset. */
  isTab?: boolean;
  headerActions?: ReactNode;
}

export function Screen({title, isTab, headerActions, children}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <SafeAreaView
      edges={isTab ? ['top', 'left', 'right'] : undefined}
      style={styles.screen}>
      <Row style={[styles.header, isTab && styles.tabHeader]}>
        {!isTab && (
          <IconButton
            icon="chevron-back"
            label={t('common.back')}
            onPress={navigation.goBack}
          />
        )}
        <AppText
          role="heading"
          variant="title"
          numberOfLines={2}
          maxFontSizeMultiplier={maxFontScales.pinned}
          style={styles.title}>
          {title}
        </AppText>
        {headerActions}
      </Row>
      <View style={styles.body}>{children}</View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.surface},
  header: {
    gap: 0,
    minHeight: 52,
    paddingHorizontal: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  tabHeader: {paddingLeft: spacing.lg},
  title: {
    flex: 1,
    minWidth: 0,
    marginVertical: spacing.xs,
    marginRight: spacing.md,
  },
  body: {flex: 1, backgroundColor: colors.canvas},
});
