import { useEffect } from 'react';
import { useSelector, useStore } from 'react-redux';
import { useServices } from '../../services/ServicesContext';
import { selectSession } from '../account/accountSlice';
import { startSync } from './scheduling/startSync';
import { selectNeedsSetup } from './syncSelectors';
import { SyncSetupSheet } from './SyncSetupSheet';
import { selectIsSetupPostponed } from './syncSlice';

/** Keeps sync running while it is mounted, and asks a subscriber before the first upload. */
export function SyncManager() {
  const store = useStore();
  const services = useServices();
  const session = useSelector(selectSession);
  const needsSetup = useSelector(selectNeedsSetup);
  const isSetupPostponed = useSelector(selectIsSetupPostponed);

  useEffect(() => startSync(store, services), [services, store]);

  return needsSetup && !isSetupPostponed ? <SyncSetupSheet session={session} /> : null;
}
