import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {shallowEqual} from 'react-redux';
import {findServerUrlProblem} from '../../../src/reading/server/serverUrl';
import {testReadingServer} from '../../../src/reading/server/testServer';
import type {ServerTestResult} from '../../../src/reading/server/testServer';
import {saveReadingServer} from '../../../src/redux/readingServerThunks';
import type {ReadingServerConfig} from '../../../src/redux/readingServerThunks';
import {showToast} from '../../common/toast';
import {useAsyncAction} from '../../common/useAsyncAction';
import {useAppDispatch} from '../../providers/storeHooks';

export function useReadingServerForm(savedConfig: ReadingServerConfig) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [values, setValues] = useState(savedConfig);
  const [showsErrors, setShowsErrors] = useState(false);
  const [lastTest, setLastTest] = useState<{
    config: ReadingServerConfig;
    result: ServerTestResult;
  } | null>(null);

  const config = {
    isEnabled: values.isEnabled,
    url: values.url.trim(),
    model: values.model.trim(),
    apiKey: values.apiKey.trim(),
  };
  const urlProblem = findServerUrlProblem(config.url);

  function validateForm(): boolean {
    setShowsErrors(true);
    return urlProblem === null && config.model !== '';
  }

  function changeValues(changes: Partial<ReadingServerConfig>) {
    setValues({...values, ...changes});
  }

  const test = useAsyncAction(async () => {
    setLastTest(null);
    if (validateForm()) {
      setLastTest({config, result: await testReadingServer(config)});
    }
  });

  const save = useAsyncAction(async () => {
    if (!config.isEnabled || validateForm()) {
      await dispatch(saveReadingServer(config));
      showToast('success', t('common.saved'));
    }
  });

  return {
    values,
    changeValues,
    hasChanges: !shallowEqual(config, savedConfig),
    urlError:
      showsErrors && urlProblem
        ? t(`settings.reader.${urlProblem}`)
        : undefined,
    modelError:
      showsErrors && config.model === ''
        ? t('settings.reader.modelMissing')
        : undefined,
    // The fields can change while a test is running.
    testResult:
      lastTest && shallowEqual(lastTest.config, config)
        ? lastTest.result
        : null,
    test,
    save,
  };
}
