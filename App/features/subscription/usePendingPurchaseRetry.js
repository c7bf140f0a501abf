import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { sendPendingReceipts } from './entitlementThunks';
import { selectHasPendingPurchase } from './subscriptionSlice';

const INITIAL_DELAY_MS = 5000;
const MAX_DELAY_MS = 5 * 60 * 1000;

/** While `isEnabled`, sends unacknowledged receipts again with exponential backoff. */
export function usePendingPurchaseRetry(isEnabled) {
  const dispatch = useDispatch();
  const hasPendingPurchase = useSelector(selectHasPendingPurchase);

  useEffect(() => {
    if (!isEnabled || !hasPendingPurchase) return undefined;
    let isCurrent = true;
    let timer;

    function scheduleRetry(delayMs) {
      timer = setTimeout(async () => {
        try {
          await dispatch(sendPendingReceipts());
        } catch (error) {
          const backoffMs = Math.min(delayMs * 2, MAX_DELAY_MS);
          if (isCurrent) scheduleRetry(Math.max(backoffMs, error.retryAfterMs ?? 0));
        }
      }, delayMs);
    }

    scheduleRetry(INITIAL_DELAY_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [dispatch, hasPendingPurchase, isEnabled]);
}
