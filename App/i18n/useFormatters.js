import { useContext } from 'react';
import { I18nContext } from 'react-i18next';

const formattersByInstance = new WeakMap();

function createFormatters(i18n) {
  const numberFormat = new Intl.NumberFormat(i18n.language, { maximumFractionDigits: 1 });

  // Constructing an Intl object is slow on Hermes, so each date format is built on first use.
  function createDateFormatter(options) {
    let dateFormat;
    return (timeMs) => (dateFormat ??= new Intl.DateTimeFormat(i18n.language, options)).format(timeMs);
  }

  // The units come from translations, because Intl's unit formatting is unreliable on Hermes.
  function formatByteCount(byteCount) {
    if (byteCount < 1e3) return i18n.t('common.bytes', { value: numberFormat.format(byteCount) });
    if (byteCount < 1e6)
      return i18n.t('common.kilobytes', { value: numberFormat.format(Math.round(byteCount / 1e3)) });
    if (byteCount < 1e9) return i18n.t('common.megabytes', { value: numberFormat.format(byteCount / 1e6) });
    return i18n.t('common.gigabytes', { value: numberFormat.format(byteCount / 1e9) });
  }

  function formatDuration(durationMs) {
    if (durationMs < 1000) return i18n.t('common.milliseconds', { value: numberFormat.format(durationMs) });
    return i18n.t('common.seconds', { value: numberFormat.format(durationMs / 1000) });
  }

  return {
    formatNumber: (value) => numberFormat.format(value),
    formatByteCount,
    formatDuration,
    formatTime: createDateFormatter({ hour: 'numeric', minute: '2-digit' }),
    formatDate: createDateFormatter({ year: 'numeric', month: 'long', day: 'numeric' }),
    formatWeekdayDate: createDateFormatter({ weekday: 'long', month: 'long', day: 'numeric' }),
    formatDateTime: createDateFormatter({
      month: 'short',
      day: 'numeric',
      hour: 'numeric',
      minute: '2-digit',
    }),
  };
}

/** Returns functions that format numbers, sizes, durations and Unix millisecond times in the user's locale. */
export function useFormatters() {
  const { i18n } = useContext(I18nContext);
  if (!formattersByInstance.has(i18n)) formattersByInstance.set(i18n, createFormatters(i18n));
  return formattersByInstance.get(i18n);
}
