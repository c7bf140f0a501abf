import { ignoreApiError } from '../../apiClient/ApiError';
import { refreshSubscription } from '../subscription/entitlementThunks';
import { unassignPendingPurchases } from '../subscription/subscriptionSlice';
import { selectIsSignedIn, selectSession, setQuota, startSession } from './accountSlice';
import { callApi, callPublicApi, deleteSessionToken, discardSession, throwKeychainError } from './apiThunks';

/** Mails a sign-in code, and resolves with the time from which another can be requested. */
export function sendSignInCode({ email, language }) {
  return async (dispatch, getState, { getTime }) => {
    const { resendAfterSeconds } = await dispatch(
      callPublicApi('POST', '/auth/code', { body: { email, language } }),
    );
    return getTime() + resendAfterSeconds * 1000;
  };
}

export function signIn({ email, code }) {
  return async (dispatch, getState, { tokenStore }) => {
    const { sessionToken, ...account } = await dispatch(
      callPublicApi('POST', '/auth/verify', { body: { email, code } }),
    );
    await tokenStore.writeToken(sessionToken).catch(throwKeychainError);
    dispatch(startSession(account));
  };
}

/** Signs out at once, also offline, and then asks the server to end the session. */
export function signOut() {
  return async (dispatch, getState, { tokenStore }) => {
    const sessionToken = await tokenStore.readToken().catch(() => null);
    await dispatch(discardSession('signedOut'));
    if (sessionToken === null) return;
    await dispatch(callPublicApi('POST', '/auth/signout', { sessionToken })).catch(ignoreApiError);
  };
}

export function deleteAccount() {
  return async (dispatch, getState) => {
    const { userId } = selectSession(getState());
    await dispatch(callApi('DELETE', '/account'));
    dispatch(unassignPendingPurchases(userId));
    await dispatch(discardSession('deleted'));
  };
}

/** The iOS keychain outlives an uninstall, so a new install can find a token that belongs to no stored session. */
export function deleteOrphanedToken() {
  return async (dispatch, getState) => {
    if (!selectIsSignedIn(getState())) await dispatch(deleteSessionToken());
  };
}

function refreshQuota() {
  return async (dispatch) => {
    dispatch(setQuota(await dispatch(callApi('GET', '/quota'))));
  };
}

/** Updates the cached quota and entitlement, if there is a session. */
export function refreshAccount() {
  return async (dispatch, getState) => {
    if (!selectIsSignedIn(getState())) return;
    await Promise.all([dispatch(refreshQuota()), dispatch(refreshSubscription())]);
  };
}
