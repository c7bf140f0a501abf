import { ignoreTransientError } from '../../apiClient/ApiError';
import { callApi } from '../account/apiThunks';
import { isPackPurchase } from './products';
import {
  markPurchaseRejected,
  removePendingPurchase,
  selectEntitlement,
  selectPendingPurchases,
  setEntitlement,
} from './subscriptionSlice';

const RECEIPT_REJECTION_CODES = [
  'receipt_invalid',
  'receipt_account_mismatch',
  'subscription_required',
  'invalid_request',
  'request_too_large',
];

/** Calls an endpoint that answers with the entitlement, and caches the answer. Nothing else grants Plus. */
function requestEntitlement(method, path, options) {
  return async (dispatch, getState, { getTime }) => {
    const entitlement = await dispatch(callApi(method, path, options));
    dispatch(setEntitlement({ ...entitlement, receivedAt: getTime() }));
  };
}

export function refreshEntitlement() {
  return requestEntitlement('GET', '/entitlement');
}

/**
 * Sends the receipts of `purchases`, and resolves with the errors of those that the server rejected. Any other failure
 * stops the run. The server credits a receipt once, so overlapping runs are harmless.
 */
export function sendReceipts(purchases) {
  return async (dispatch) => {
    // The server credits a pack only after the subscription that covers it.
    const plans = purchases.filter((purchase) => !isPackPurchase(purchase));
    const rejections = [];
    for (const purchase of [...plans, ...purchases.filter(isPackPurchase)]) {
      const { receipt } = purchase;
      const path = isPackPurchase(purchase) ? '/mcp/packs/verify' : '/entitlement/restore';
      try {
        await dispatch(requestEntitlement('POST', path, { body: { receipt } }));
        dispatch(removePendingPurchase(receipt));
      } catch (error) {
        if (!RECEIPT_REJECTION_CODES.includes(error.code)) throw error;
        dispatch(markPurchaseRejected(receipt));
        rejections.push(error);
      }
    }
    return rejections;
  };
}

export function sendPendingReceipts() {
  return (dispatch, getState) => dispatch(sendReceipts(selectPendingPurchases(getState())));
}

/**
 * Sends the pending receipts, reads the entitlement, and sends a renewal that only the store knows of.
 * Rejects with `receipt_account_mismatch` when the store's subscription belongs to another account.
 */
export function refreshSubscription() {
  return async (dispatch, getState, { billing }) => {
    await dispatch(sendPendingReceipts()).catch(ignoreTransientError);
    await dispatch(refreshEntitlement());

    // The subscription belongs to the account, so it also works on a device whose store is unavailable.
    const storeSubscription = await billing.getCurrentEntitlement().catch(() => null);
    const knownExpiry = selectEntitlement(getState())?.expiresAt ?? 0;
    if (storeSubscription === null || storeSubscription.expiresAt <= knownExpiry) return;
    const [rejection] = await dispatch(sendReceipts([storeSubscription]));
    if (rejection) throw rejection;
  };
}
