import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { showToast } from '../../components/showToast';
import { useServices } from '../../services/ServicesContext';
import { createTimestamp } from '../../store/replicaSlice';
import { omitHiddenRows } from '../../store/undoableDeletionsSlice';
import { selectSyncedCollections } from '../sync/syncSelectors';
import { selectHistory, selectHistoryEntryCount } from './historySelectors';
import { clearHistory } from './historyThunks';
import { findEntriesInRange, getRangeStart } from './timeRanges';

const RANGES = ['lastHour', 'today', 'all'];

export function ClearHistorySheet({ onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { triggerHaptic } = useServices();
  const history = useSelector(selectHistory);
  const totalCount = useSelector(selectHistoryEntryCount);
  const isSynced = useSelector((state) => selectSyncedCollections(state).history);

  function countEntries(range) {
    if (range === 'all') return totalCount;
    const startAt = getRangeStart(range, dispatch(createTimestamp()));
    const entries = findEntriesInRange(history, { startAt, endAt: Infinity });
    return omitHiddenRows(entries, history.hiddenIds).length;
  }

  async function clearRange(range) {
    onClose();
    triggerHaptic();
    try {
      await dispatch(clearHistory(range));
      showToast(t('history.clear.done'));
    } catch {
      showToast(t('history.clear.failed'));
    }
  }

  return (
    <Sheet title={t('history.clear.title')} onClose={onClose}>
      <AppText color="textSecondary">{t('history.clear.message')}</AppText>
      {isSynced && <Notice icon={RefreshCw} message={t('history.clear.syncWarning')} style={styles.notice} />}
      <Card>
        {RANGES.map((range) => (
          <Row
            key={range}
            title={t(`history.clear.ranges.${range}`)}
            titleColor="danger"
            value={t('history.clear.pageCount', { count: countEntries(range) })}
            onPress={() => clearRange(range)}
          />
        ))}
      </Card>
      <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ notice: { marginTop: 0 } });
