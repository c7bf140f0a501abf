import { ApiError } from '../../apiClient/ApiError';
import { sendApiRequest } from '../../apiClient/sendApiRequest';
import { selectIsOnline } from '../device/deviceSlice';
import { endSession, selectSessionId } from './accountSlice';

export function throwKeychainError(cause) {
  throw new ApiError('keychain_failed', { cause });
}

/** Deletes the session token. A failure is only logged, because the next launch deletes a token with no session. */
export function deleteSessionToken() {
  return (dispatch, getState, { tokenStore }) =>
    tokenStore.deleteToken().catch((error) => console.error('delete session token:', error));
}

/** Signs this device out without telling the server. Bookmarks, history and settings stay. */
export function discardSession(endReason) {
  return (dispatch) => {
    dispatch(endSession(endReason));
    return dispatch(deleteSessionToken());
  };
}

/** Calls an endpoint outside the current session. `options` are the other properties of an `ApiRequest`. */
export function callPublicApi(method, path, options) {
  return async (dispatch, getState, services) => {
    try {
      return await sendApiRequest(services, { method, path, ...options });
    } catch (error) {
      const isOffline = error.code === 'unreachable' && !selectIsOnline(getState());
      throw isOffline ? new ApiError('offline', { cause: error }) : error;
    }
  };
}

/**
 * Calls an endpoint as the signed-in user, and resolves with the response body or rejects with an `ApiError`.
 * `unauthorized` signs the device out. A reply that outlives its session is discarded as `session_changed`.
 */
export function callApi(method, path, options) {
  return async (dispatch, getState, { tokenStore }) => {
    const sessionId = selectSessionId(getState());
    if (sessionId === null) throw new ApiError('unauthorized');

    function assertSameSession() {
      if (selectSessionId(getState()) !== sessionId) throw new ApiError('session_changed');
    }

    try {
      const sessionToken = await tokenStore.readToken().catch(throwKeychainError).finally(assertSameSession);
      // A backup restores the app's storage without the keychain item.
      if (sessionToken === null) throw new ApiError('unauthorized');
      return await dispatch(callPublicApi(method, path, { ...options, sessionToken })).finally(
        assertSameSession,
      );
    } catch (error) {
      if (error.code === 'unauthorized') await dispatch(discardSession('expired'));
      throw error;
    }
  };
}
