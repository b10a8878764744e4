import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {version} from '../../../package.json';
import {AppText} from '../../common/AppText';
import {Card} from '../../common/Card';
import {ListRow} from '../../common/ListRow';
import {Screen} from '../../common/Screen';
import {Section} from '../../common/Section';
import {layout} from '../../styles/layout';
import {LICENSES} from './licenses';

export function AboutScreen() {
  const {t} = useTranslation();
  return (
    <Screen title={t('settings.about.title')}>
      <ScrollView tabIndex={0} contentContainerStyle={layout.scrollContent}>
        <Card>
          <ListRow
            icon="flag-outline"
            title={t('common.appName')}
            detail={t('settings.about.version', {version})}
          />
        </Card>
        <Section title={t('settings.about.privacy')}>
          <AppText>{t('settings.about.privacyPromise')}</AppText>
          <AppText variant="detail" color="secondaryText">
            {t('settings.about.privacyRequests')}
          </AppText>
        </Section>
        <Section title={t('settings.about.licences')}>
          {LICENSES.map(({name, license, copyright}) => (
            <View key={name}>
              <AppText variant="label">{name}</AppText>
              <AppText variant="caption" color="secondaryText">
                {license} · {copyright}
              </AppText>
            </View>
          ))}
        </Section>
      </ScrollView>
    </Screen>
  );
}
