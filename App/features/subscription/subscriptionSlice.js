import { createSelector, createSlice } from '@reduxjs/toolkit';
import { endSession, selectSession } from '../account/accountSlice';
import { isPackPurchase } from './products';

/**
 * `entitlement` is the server's last answer, with `receivedAt` on the device's clock. `pendingPurchases` are paid
 * purchases that the server has not acknowledged: `{ productId, receipt, userId, isRejected }`. They outlive sessions.
 */
export const subscriptionSlice = createSlice({
  name: 'subscription',
  initialState: { entitlement: null, pendingPurchases: [] },
  reducers: {
    setEntitlement(state, { payload: entitlement }) {
      // A slow reply from before a purchase must not replace the reply to that purchase.
      const isStale = state.entitlement !== null && entitlement.serverTime < state.entitlement.serverTime;
      if (!isStale) state.entitlement = entitlement;
    },
    expireEntitlement(state) {
      Object.assign(state.entitlement, { plusActive: false, plan: null });
    },
    addPendingPurchase(state, { payload: { productId, receipt, userId } }) {
      state.pendingPurchases.push({ productId, receipt, userId, isRejected: false });
    },
    removePendingPurchase(state, { payload: receipt }) {
      state.pendingPurchases = state.pendingPurchases.filter((purchase) => purchase.receipt !== receipt);
    },
    markPurchaseRejected(state, { payload: receipt }) {
      for (const purchase of state.pendingPurchases) {
        if (purchase.receipt === receipt) purchase.isRejected = true;
      }
    },
    /** Lets the next account claim the purchases of a deleted one. */
    unassignPendingPurchases(state, { payload: userId }) {
      for (const purchase of state.pendingPurchases) {
        if (purchase.userId === userId) purchase.userId = null;
      }
    },
  },
  extraReducers: (builder) =>
    builder.addCase(endSession, (state) => {
      state.entitlement = null;
    }),
  selectors: {
    selectEntitlement: (state) => state.entitlement,
    /** `useEntitlementExpiry` turns this false at the expiry. */
    selectIsPlusActive: (state) => state.entitlement?.plusActive ?? false,
    selectPlanId: (state) => state.entitlement?.plan ?? 'free',
    selectMcpBalance: (state) => state.entitlement?.mcpBalance ?? null,
    /** The expiry on the device's clock, which can differ from the server's. Null without Plus. */
    selectDeviceExpiryTime: ({ entitlement }) =>
      entitlement?.plusActive
        ? entitlement.receivedAt + entitlement.expiresAt - entitlement.serverTime
        : null,
  },
});

export const {
  setEntitlement,
  expireEntitlement,
  addPendingPurchase,
  removePendingPurchase,
  markPurchaseRejected,
  unassignPendingPurchases,
} = subscriptionSlice.actions;

export const {
  selectEntitlement,
  selectIsPlusActive,
  selectPlanId,
  selectMcpBalance,
  selectDeviceExpiryTime,
} = subscriptionSlice.selectors;

/** Selects the pending purchases that the signed-in account can send. */
export const selectPendingPurchases = createSelector(
  [subscriptionSlice.selectSlice, selectSession],
  ({ pendingPurchases }, session) =>
    session ? pendingPurchases.filter(({ userId }) => userId === session.userId || userId === null) : [],
);

// A rejected receipt stays stored and goes out with each refresh, but the screens do not wait for it.

export function selectHasPendingPurchase(state) {
  return selectPendingPurchases(state).some((purchase) => !purchase.isRejected);
}

export function selectHasPendingPlan(state) {
  return selectPendingPurchases(state).some((purchase) => !purchase.isRejected && !isPackPurchase(purchase));
}
