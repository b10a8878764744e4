import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {SecretStore} from '../../src/capture/services';

export const phoneSecretStore: SecretStore = {
  async getSecret(name) {
    const credentials = await getGenericPassword({service: name});
    return credentials ? credentials.password : null;
  },
  async setSecret(name, value) {
    const result = await setGenericPassword(name, value, {
      service: name,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`The keychain did not store the secret "${name}"`);
    }
  },
  async deleteSecret(name) {
    await resetGenericPassword({service: name});
  },
};
