import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const KEYCHAIN_ITEM = { service: 'pilcrow.session' };

/** Keeps the session token in the keychain, where it is excluded from backups. */
export function createTokenStore() {
  return {
    async readToken() {
      const credentials = await getGenericPassword(KEYCHAIN_ITEM);
      return credentials ? credentials.password : null;
    },
    async writeToken(token) {
      await setGenericPassword('session', token, {
        ...KEYCHAIN_ITEM,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
    },
    async deleteToken() {
      await resetGenericPassword(KEYCHAIN_ITEM);
    },
  };
}
