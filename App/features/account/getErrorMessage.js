const MINUTE_MS = 60_000;

/** Returns the user's message for an `ApiError` or a `BillingError`, and undefined without an `error`. */
export function getErrorMessage(t, error) {
  if (!error) return undefined;
  if (error.code !== 'rate_limited') return t([`account.errors.${error.code}`, 'account.errors.unknown']);

  const minuteCount = Math.ceil((error.retryAfterMs ?? MINUTE_MS) / MINUTE_MS);
  return minuteCount <= 60
    ? t('account.retryInMinutes', { count: minuteCount })
    : t('account.retryInHours', { count: Math.ceil(minuteCount / 60) });
}
