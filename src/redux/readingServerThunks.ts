import type {ReadingServer} from '../reading/server/requestTranscript';
import {selectSettings, updateSettings} from './settingsSlice';
import type {AppThunk} from './store';

const API_KEY_SECRET_NAME = 'readingServerApiKey';

export type ReadingServerConfig = ReadingServer & {isEnabled: boolean};

export function loadReadingServer(): AppThunk<Promise<ReadingServerConfig>> {
  return async (_dispatch, getState, {services: {secretStore}}) => ({
    apiKey: (await secretStore.getSecret(API_KEY_SECRET_NAME)) ?? '',
    ...selectSettings(getState()).readingServer,
  });
}

export function saveReadingServer({
  apiKey,
  ...readingServer
}: ReadingServerConfig): AppThunk {
  return async (dispatch, _getState, {services: {secretStore}}) => {
    if (apiKey) {
      await secretStore.setSecret(API_KEY_SECRET_NAME, apiKey);
    } else {
      await secretStore.deleteSecret(API_KEY_SECRET_NAME);
    }
    await dispatch(updateSettings({readingServer}));
  };
}
