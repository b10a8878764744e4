import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {selectSettings} from '../../../src/redux/settingsSlice';
import type {Language} from '../../../src/settings/settings';
import {ListRow} from '../../common/ListRow';
import {Screen} from '../../common/Screen';
import {Section} from '../../common/Section';
import {SegmentedControl} from '../../common/SegmentedControl';
import {useSaveSettings} from '../../common/useSaveSettings';
import type {TabScreenProps} from '../../navigation/routes';
import {useLanguage} from '../../providers/LanguageProvider';
import {useAppSelector} from '../../providers/storeHooks';
import {layout} from '../../styles/layout';
import {TileStorageSection} from '../download/TileStorageSection';
import {SyncSection} from '../sync/SyncSection';

/** Endonyms, so that each stays readable whatever the current language is. */
const LANGUAGE_OPTIONS: {value: Language; label: string}[] = [
  {value: 'en', label: 'English'},
  {value: 'zh-Hans', label: '简体中文'},
];

export function SettingsScreen({navigation}: TabScreenProps<'Settings'>) {
  const {t} = useTranslation();
  const settings = useAppSelector(selectSettings);
  const currentLanguage = useLanguage();
  const saveSettings = useSaveSettings();

  return (
    <Screen isTab title={t('common.tabs.Settings')}>
      <ScrollView contentContainerStyle={layout.scrollContent}>
        <Section title={t('settings.language')}>
          <SegmentedControl
            label={t('settings.language')}
            options={LANGUAGE_OPTIONS}
            value={currentLanguage}
            onChange={language => saveSettings({language})}
          />
        </Section>
        <Section title={t('settings.units')}>
          <SegmentedControl
            label={t('settings.units')}
            options={[
              {value: 'metric', label: t('settings.metric')},
              {value: 'imperial', label: t('settings.imperial')},
            ]}
            value={settings.units}
            onChange={units => saveSettings({units})}
          />
        </Section>
        <TileStorageSection />
        <SyncSection />
        <Section title={t('settings.app')}>
          <ListRow
            icon="scan-outline"
            title={t('settings.reader.title')}
            detail={t(
              settings.readingServer.isEnabled
                ? 'settings.reader.onServer'
                : 'settings.reader.onDevice',
            )}
            onPress={() => navigation.navigate('ReaderSettings')}
          />
          <ListRow
            icon="information-circle-outline"
            title={t('settings.about.title')}
            detail={t('settings.about.summary')}
            onPress={() => navigation.navigate('About')}
          />
        </Section>
      </ScrollView>
    </Screen>
  );
}
