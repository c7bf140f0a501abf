import { ignoreTransientError } from '../../apiClient/ApiError';
import { flushStorage } from '../../store/storageThunks';
import { selectSession } from '../account/accountSlice';
import {
  refreshEntitlement,
  refreshSubscription,
  sendPendingReceipts,
  sendReceipts,
} from './entitlementThunks';
import { MCP_PACK_ID } from './products';
import {
  addPendingPurchase,
  selectHasPendingPlan,
  selectIsPlusActive,
  selectMcpBalance,
} from './subscriptionSlice';

/** Resolves with true once the server has credited the purchase, and with false if its receipt stays pending. */
function purchaseProduct(productId) {
  return async (dispatch, getState, { billing, triggerHaptic }) => {
    const { userId } = selectSession(getState());
    const purchase = await billing.purchase(productId, { userId });
    dispatch(addPendingPurchase({ ...purchase, userId }));
    // A failed write stays queued, and must not keep the receipt from the server.
    await dispatch(flushStorage()).catch(() => {});
    triggerHaptic();
    try {
      const [rejection] = await dispatch(sendReceipts([purchase]));
      if (rejection) throw rejection;
      return true;
    } catch (error) {
      if (error.isTransient) return false;
      throw error;
    }
  };
}

/** Buys a plan, unless the account turns out to have one. */
export function subscribeToPlan(planId) {
  return async (dispatch, getState, { billing }) => {
    // The paywall has had an answer already. This catches a purchase made elsewhere while it was open.
    await dispatch(refreshSubscription()).catch(ignoreTransientError);
    if (selectIsPlusActive(getState()) || selectHasPendingPlan(getState())) return;
    // While the server is unreachable, only the store knows of such a purchase.
    const storeSubscription = await billing.getCurrentEntitlement().catch(() => null);
    if (storeSubscription === null) await dispatch(purchaseProduct(planId));
    else dispatch(addPendingPurchase({ ...storeSubscription, userId: selectSession(getState()).userId }));
  };
}

/** Buys a pack, unless the subscription turns out to have lapsed. Resolves with whether the calls were credited. */
export function buyMcpPack() {
  return async (dispatch, getState) => {
    await dispatch(refreshEntitlement()).catch(ignoreTransientError);
    return selectIsPlusActive(getState()) && dispatch(purchaseProduct(MCP_PACK_ID));
  };
}

/** Sends every purchase of the store account, and resolves with what that found: 'plus', 'packs' or 'nothing'. */
export function restorePurchases() {
  return async (dispatch, getState, { billing }) => {
    await dispatch(refreshEntitlement());
    const previousBalance = selectMcpBalance(getState());
    await dispatch(sendPendingReceipts());
    const [rejection] = await dispatch(sendReceipts(await billing.restore()));

    if (selectIsPlusActive(getState())) return 'plus';
    if (selectMcpBalance(getState()) > previousBalance) return 'packs';
    if (rejection) throw rejection;
    return 'nothing';
  };
}
