import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { ignoreApiError } from '../../apiClient/ApiError';
import { showToast } from '../../components/showToast';
import { selectIsForeground, selectIsOnline } from '../device/deviceSlice';
import { useEntitlementExpiry } from '../subscription/useEntitlementExpiry';
import { usePendingPurchaseRetry } from '../subscription/usePendingPurchaseRetry';
import { selectEndReason, selectSessionId } from './accountSlice';
import { deleteOrphanedToken, refreshAccount } from './accountThunks';

/** Keeps the account current: at launch, after sign-in, and on returning to the foreground or the network. */
export function AccountManager() {
  const dispatch = useDispatch();
  const sessionId = useSelector(selectSessionId);
  const isForeground = useSelector(selectIsForeground);
  const isOnline = useSelector(selectIsOnline);
  const canCallApi = sessionId !== null && isForeground && isOnline;

  useEffect(() => {
    dispatch(deleteOrphanedToken());
  }, [dispatch]);
  useEffect(() => {
    if (canCallApi) dispatch(refreshAccount()).catch(ignoreApiError);
  }, [canCallApi, dispatch, sessionId]);
  useEntitlementExpiry();
  usePendingPurchaseRetry(canCallApi);
  useSignOutToast(sessionId !== null);

  return null;
}

/** The server can end a session at any time, so the toast follows the state and not the Sign out button. */
function useSignOutToast(isSignedIn) {
  const { t } = useTranslation();
  const endReason = useSelector(selectEndReason);
  const wasSignedInRef = useRef(isSignedIn);
  useEffect(() => {
    if (wasSignedInRef.current && !isSignedIn) showToast(t(`account.sessionEnded.${endReason}`));
    wasSignedInRef.current = isSignedIn;
  }, [endReason, isSignedIn, t]);
}
