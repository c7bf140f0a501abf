import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { useServices } from '../../services/ServicesContext';
import { setForeground, setOnline } from './deviceSlice';

/** Mirrors connectivity and the foreground state into the store. */
export function useDeviceStatus() {
  const dispatch = useDispatch();
  const { connectivity, appState } = useServices();
  useEffect(
    () => connectivity.subscribe((isOnline) => dispatch(setOnline(isOnline))),
    [connectivity, dispatch],
  );
  useEffect(
    () => appState.subscribe((isForeground) => dispatch(setForeground(isForeground))),
    [appState, dispatch],
  );
}
