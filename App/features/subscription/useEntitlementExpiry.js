import { useLayoutEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { ignoreApiError } from '../../apiClient/ApiError';
import { useServices } from '../../services/ServicesContext';
import { selectIsForeground } from '../device/deviceSlice';
import { refreshSubscription } from './entitlementThunks';
import { expireEntitlement, selectDeviceExpiryTime } from './subscriptionSlice';

// A whole billing period would overflow the 32-bit delay of a timer.
const MAX_CHECK_DELAY_MS = 60 * 60 * 1000;

/** Ends the cached Plus entitlement at its expiry, without the server, and then looks for a renewal. */
export function useEntitlementExpiry() {
  const dispatch = useDispatch();
  const { getTime } = useServices();
  const expiryTime = useSelector(selectDeviceExpiryTime);
  // Timers pause in the background, so each return to the foreground checks again.
  const isForeground = useSelector(selectIsForeground);

  // A layout effect runs before the first frame, so a launch after the expiry never shows Plus.
  useLayoutEffect(() => {
    if (expiryTime === null) return undefined;
    let timer;
    function checkExpiry() {
      const remainingMs = expiryTime - getTime();
      if (remainingMs > 0) {
        timer = setTimeout(checkExpiry, Math.min(remainingMs, MAX_CHECK_DELAY_MS));
        return;
      }
      dispatch(expireEntitlement());
      dispatch(refreshSubscription()).catch(ignoreApiError);
    }
    checkExpiry();
    return () => clearTimeout(timer);
  }, [dispatch, expiryTime, getTime, isForeground]);
}
