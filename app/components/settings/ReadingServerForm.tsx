import {useTranslation} from 'react-i18next';
import type {ServerTestResult} from '../../../src/reading/server/testServer';
import type {ReadingServerConfig} from '../../../src/redux/readingServerThunks';
import {AppText} from '../../common/AppText';
import {Banner} from '../../common/Banner';
import {Button} from '../../common/Button';
import {Card} from '../../common/Card';
import {Row} from '../../common/Row';
import {Section} from '../../common/Section';
import {SwitchRow} from '../../common/SwitchRow';
import {TextField} from '../../common/TextField';
import {layout} from '../../styles/layout';
import {UnsavedChangesGuard} from './UnsavedChangesGuard';
import {useReadingServerForm} from './useReadingServerForm';

const VERBATIM_INPUT = {autoCapitalize: 'none', autoCorrect: false} as const;

function TestResultBanner({result}: {result: ServerTestResult}) {
  const {t} = useTranslation();
  if (result === 'passed') {
    return <Banner tone="success" message={t('settings.reader.testPassed')} />;
  }
  return (
    <Banner
      tone="danger"
      message={t(
        result === 'misread'
          ? 'settings.reader.testMisread'
          : `capture.readFailures.${result}`,
      )}
    />
  );
}

export function ReadingServerForm({
  savedConfig,
}: {
  savedConfig: ReadingServerConfig;
}) {
  const {t} = useTranslation();
  const {values, changeValues, test, save, ...form} =
    useReadingServerForm(savedConfig);

  return (
    <>
      <Card>
        <SwitchRow
          icon="server-outline"
          title={t('settings.reader.useServer')}
          isOn={values.isEnabled}
          onChange={isEnabled => changeValues({isEnabled})}
        />
        {values.isEnabled && (
          <Banner
            tone="warning"
            message={
              values.url
                ? t('settings.reader.disclosure', {url: values.url})
                : t('settings.reader.disclosureWithoutUrl')
            }
          />
        )}
      </Card>
      <Section title={t('settings.reader.server')}>
        <TextField
          {...VERBATIM_INPUT}
          label={t('settings.reader.url')}
          placeholder="http://my-server.local:11434"
          keyboardType="url"
          value={values.url}
          onChangeText={url => changeValues({url})}
          error={form.urlError}
        />
        <TextField
          {...VERBATIM_INPUT}
          label={t('settings.reader.model')}
          value={values.model}
          onChangeText={model => changeValues({model})}
          error={form.modelError}
        />
        <TextField
          {...VERBATIM_INPUT}
          secureTextEntry
          label={t('settings.reader.apiKey')}
          value={values.apiKey}
          onChangeText={apiKey => changeValues({apiKey})}
        />
        <AppText variant="caption" color="secondaryText">
          {t('settings.reader.apiKeyNote')}
        </AppText>
      </Section>
      {form.testResult && <TestResultBanner result={form.testResult} />}
      {save.hasFailed && (
        <Banner tone="danger" message={t('common.saveFailed')} />
      )}
      <Row canWrap>
        <Button
          variant="secondary"
          label={t('settings.reader.test')}
          isBusy={test.isRunning}
          onPress={test.run}
          style={layout.grow}
        />
        <Button
          label={t('common.save')}
          isDisabled={!form.hasChanges}
          isBusy={save.isRunning}
          onPress={save.run}
          style={layout.grow}
        />
      </Row>
      <UnsavedChangesGuard hasChanges={form.hasChanges} />
    </>
  );
}
