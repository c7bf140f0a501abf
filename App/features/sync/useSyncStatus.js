import { useNavigation } from '@react-navigation/native';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import RefreshCwOff from 'lucide-react-native/icons/refresh-cw-off';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useFormatters } from '../../i18n/useFormatters';
import { useServices } from '../../services/ServicesContext';
import { selectIsSignedIn } from '../account/accountSlice';
import { selectIsOnline } from '../device/deviceSlice';
import { getDayStart } from '../history/timeRanges';
import { selectEntitlement, selectIsPlusActive } from '../subscription/subscriptionSlice';
import { selectSendableCount } from './engine/collections';
import { requestSync, selectSyncRun } from './syncRunSlice';
import {
  selectEnabledCollections,
  selectHasConsent,
  selectLastSyncedAt,
  setSetupPostponed,
} from './syncSlice';

function selectStatusId(state) {
  const { isRunning, problem } = selectSyncRun(state);
  if (!selectHasConsent(state)) return selectIsPlusActive(state) ? 'notSetUp' : null;
  if (!Object.values(selectEnabledCollections(state)).includes(true)) return 'off';
  if (!selectIsSignedIn(state)) return 'signedOut';
  if (!selectIsPlusActive(state)) return selectEntitlement(state) ? 'lapsed' : null;
  if (!selectIsOnline(state)) return 'offline';
  if (isRunning) return 'running';
  return problem ? 'failed' : 'idle';
}

// Counting takes time in proportion to the queue, so it is left out while a run keeps changing the store.
function selectWaitingCount(state) {
  return ['offline', 'idle'].includes(selectStatusId(state)) ? selectSendableCount(state) : 0;
}

function useLastSyncedText() {
  const { t } = useTranslation();
  const { formatTime, formatDateTime } = useFormatters();
  const { getTime } = useServices();
  const lastSyncedAt = useSelector(selectLastSyncedAt);
  if (lastSyncedAt === null) return t('sync.status.neverSynced');
  return getDayStart(lastSyncedAt) === getDayStart(getTime())
    ? t('sync.status.lastSyncedToday', { time: formatTime(lastSyncedAt) })
    : t('sync.status.lastSynced', { dateTime: formatDateTime(lastSyncedAt) });
}

function describeProgress(t, { receivedCount, sentCount, totalCount }) {
  if (receivedCount) return { text: t('sync.status.received', { count: receivedCount }) };
  return { text: t('sync.status.sent', { sentCount, count: totalCount }), fraction: sentCount / totalCount };
}

/**
 * Describes the state of sync in the user's words, or returns null where there is nothing to describe. `fraction` is
 * the progress of a long upload, and `action` the next step.
 *
 * @returns {{ icon: Function, iconColor?: string, title: string, text: string, fraction?: number,
 *   action?: { title: string, disabled?: boolean, onPress: () => void } } | null}
 */
export function useSyncStatus() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const statusId = useSelector(selectStatusId);
  const { progress, problem } = useSelector(selectSyncRun);
  const waitingCount = useSelector(selectWaitingCount);
  const lastSyncedText = useLastSyncedText();

  const off = { icon: RefreshCwOff, title: t('sync.status.off'), text: t('sync.status.offNote') };
  const paused = { icon: CirclePause, title: t('sync.status.paused') };
  const waitingTitle = t('sync.status.waiting', { count: waitingCount });
  const syncNow = { title: t('sync.actions.syncNow'), onPress: () => dispatch(requestSync()) };

  switch (statusId) {
    case 'notSetUp':
      return {
        ...off,
        action: { title: t('sync.actions.turnOn'), onPress: () => dispatch(setSetupPostponed(false)) },
      };
    case 'off':
      return off;
    case 'signedOut':
      return {
        ...paused,
        text: t('sync.status.signedOutNote'),
        action: { title: t('sync.actions.signIn'), onPress: () => navigation.navigate('SignIn') },
      };
    case 'lapsed':
      return {
        ...paused,
        text: t('sync.status.lapsedNote'),
        action: { title: t('sync.actions.renew'), onPress: () => navigation.navigate('Paywall') },
      };
    case 'offline':
      return {
        icon: CloudOff,
        title: waitingCount > 0 ? waitingTitle : t('sync.status.offline'),
        text: waitingCount > 0 ? t('sync.status.offlineNote') : lastSyncedText,
        action: { ...syncNow, disabled: true },
      };
    case 'running':
      return {
        icon: RefreshCw,
        iconColor: 'accent',
        title: t('sync.status.syncing'),
        ...(progress ? describeProgress(t, progress) : { text: lastSyncedText }),
        action: { ...syncNow, disabled: true },
      };
    case 'failed':
      return {
        icon: CloudAlert,
        iconColor: 'danger',
        title: t('sync.status.failed'),
        text: t(`sync.problems.${problem}`),
        action: { ...syncNow, title: t('common.retry'), disabled: problem === 'busy' },
      };
    case 'idle':
      return {
        icon: waitingCount > 0 ? CloudUpload : CloudCheck,
        title: waitingCount > 0 ? waitingTitle : t('sync.status.upToDate'),
        text: lastSyncedText,
        action: syncNow,
      };
    default:
      return null;
  }
}
