import { useSelector } from 'react-redux';
import { selectSettings } from '../settings/settingsSlice';
import { getSearchEngine } from './searchEngines';

export function useSearchEngine() {
  return useSelector((state) => getSearchEngine(selectSettings(state).searchEngineId));
}
