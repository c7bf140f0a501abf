import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { SectionLabel } from '../../components/SectionLabel';
import { useFormatters } from '../../i18n/useFormatters';
import { createTimestamp } from '../../store/replicaSlice';
import { selectIsForeground } from '../device/deviceSlice';
import { getDayStart } from './timeRanges';

export function DayLabel({ dayStart }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { formatDate, formatWeekdayDate } = useFormatters();
  // Renders again on return to the foreground, which can be on a later day.
  useSelector(selectIsForeground);
  const todayStart = getDayStart(dispatch(createTimestamp()));

  function formatDay() {
    if (dayStart === todayStart) return t('history.today');
    if (dayStart === getDayStart(todayStart - 1)) return t('history.yesterday');
    const isThisYear = new Date(dayStart).getFullYear() === new Date(todayStart).getFullYear();
    return isThisYear ? formatWeekdayDate(dayStart) : formatDate(dayStart);
  }

  return <SectionLabel>{formatDay()}</SectionLabel>;
}
