import {useLayoutEffect, useState} from 'react';
import type {PropsWithChildren} from 'react';
import {I18nextProvider} from 'react-i18next';
import {matchLanguage} from '../../src/settings/settings';
import type {Language} from '../../src/settings/settings';
import {createI18n} from '../i18n/createI18n';
import {useServices} from './ServicesContext';
import {useAppSelector} from './storeHooks';

export function useLanguage(): Language {
  const {deviceLocale} = useServices();
  return (
    useAppSelector(state => state.settings.language) ??
    matchLanguage(deviceLocale)
  );
}

export function LanguageProvider({children}: PropsWithChildren) {
  const language = useLanguage();
  const [i18n] = useState(() => createI18n(language));

  useLayoutEffect(() => {
    if (i18n.language !== language) {
      void i18n.changeLanguage(language);
    }
  }, [i18n, language]);

  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
