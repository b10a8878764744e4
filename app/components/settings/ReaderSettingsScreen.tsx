import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {loadReadingServer} from '../../../src/redux/readingServerThunks';
import type {ReadingServerConfig} from '../../../src/redux/readingServerThunks';
import {AppText} from '../../common/AppText';
import {Screen} from '../../common/Screen';
import {useAppDispatch, useAppSelector} from '../../providers/storeHooks';
import {layout} from '../../styles/layout';
import {spacing} from '../../styles/theme';
import {ReadingServerForm} from './ReadingServerForm';

export function ReaderSettingsScreen() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const readingServer = useAppSelector(state => state.settings.readingServer);
  const [savedConfig, setSavedConfig] = useState<ReadingServerConfig | null>(
    null,
  );

  // If the keychain entry is unreadable, the user enters the key again.
  useEffect(() => {
    dispatch(loadReadingServer()).then(setSavedConfig, () =>
      setSavedConfig({...readingServer, apiKey: ''}),
    );
  }, [dispatch, readingServer]);

  return (
    <Screen title={t('settings.reader.title')}>
      <KeyboardAwareScrollView
        bottomOffset={2 * spacing.xl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={layout.scrollContent}>
        <AppText variant="detail" color="secondaryText">
          {t('settings.reader.intro')}
        </AppText>
        {savedConfig && <ReadingServerForm savedConfig={savedConfig} />}
      </KeyboardAwareScrollView>
    </Screen>
  );
}
