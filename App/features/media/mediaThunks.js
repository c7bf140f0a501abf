import { v4 as createUuid } from 'uuid';
import { selectIsSignedIn, setQuota } from '../account/accountSlice';
import { callApi } from '../account/apiThunks';
import { selectIsOnline } from '../device/deviceSlice';
import { selectIsPlusActive } from '../subscription/subscriptionSlice';
import { selectMediaItem, startMediaRequest, updateMediaItem } from './mediaSlice';

const OUTCOMES_BY_ERROR_CODE = { unauthorized: 'signInRequired', quota_exceeded: 'quotaExceeded' };

/** Charges one view, and resolves with the count of views left, or null if the account is unlimited. */
function consumeView(idempotencyKey) {
  return async (dispatch) => {
    const params = { header: { 'Idempotency-Key': idempotencyKey } };
    const quota = await dispatch(callApi('POST', '/quota/consume', { params }));
    dispatch(setQuota(quota));
    return quota.unlimited ? null : quota.remaining;
  };
}

/**
 * Obtains permission to load the item `itemKey`, `{ pageViewId, url }`, at the cost of at most one view.
 * Resolves with `{ outcome, remainingViewCount }`, where the count is null unless a view was consumed. The outcome is
 * 'granted', 'signInRequired', 'quotaExceeded', 'failed' or 'busy'.
 */
export function requestMediaView(itemKey, kind) {
  return async (dispatch, getState) => {
    const { status, isGranted } = selectMediaItem(getState(), itemKey);
    if (status !== 'idle') return { outcome: 'busy', remainingViewCount: null };
    if (!isGranted && !selectIsSignedIn(getState()))
      return { outcome: 'signInRequired', remainingViewCount: null };

    dispatch(startMediaRequest({ ...itemKey, idempotencyKey: createUuid() }));
    const { idempotencyKey } = selectMediaItem(getState(), itemKey);
    try {
      const isMetered = !isGranted && !selectIsPlusActive(getState());
      const remainingViewCount = isMetered ? await dispatch(consumeView(idempotencyKey)) : null;
      dispatch(updateMediaItem(itemKey, { isGranted: true, status: kind === 'image' ? 'loading' : 'idle' }));
      return { outcome: 'granted', remainingViewCount };
    } catch (error) {
      const outcome = OUTCOMES_BY_ERROR_CODE[error.code] ?? 'failed';
      dispatch(
        outcome === 'failed'
          ? failMediaItem(itemKey, 'quotaCheck')
          : updateMediaItem(itemKey, { status: 'idle' }),
      );
      return { outcome, remainingViewCount: null };
    }
  };
}

/** Returns the item to its placeholder with an error. Being offline takes precedence over `errorKind`. */
export function failMediaItem(itemKey, errorKind) {
  return (dispatch, getState) => {
    dispatch(
      updateMediaItem(itemKey, {
        status: 'idle',
        errorKind: selectIsOnline(getState()) ? errorKind : 'offline',
      }),
    );
  };
}
