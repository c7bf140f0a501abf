import { useDispatch, useSelector } from 'react-redux';
import { useAsyncValue } from '../../components/useAsyncValue';
import { selectIsOnline } from '../device/deviceSlice';
import { selectSessionId } from './accountSlice';
import { refreshAccount } from './accountThunks';

/** Refreshes the account when a screen opens, and when the session or the connection changes. */
export function useAccountRefresh() {
  const dispatch = useDispatch();
  const sessionId = useSelector(selectSessionId);
  const isOnline = useSelector(selectIsOnline);
  return useAsyncValue(() => dispatch(refreshAccount()), `${sessionId}:${isOnline}`);
}
