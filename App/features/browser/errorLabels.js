const STATUS_KEYS = { 401: 'denied', 403: 'denied', 404: 'notFound', 410: 'notFound', 429: 'rateLimited' };

/** Describes a 4xx or 5xx status, as in "404 · Page not found". */
export function getStatusLabel(status, t) {
  const key = STATUS_KEYS[status] ?? (status >= 500 ? 'serverError' : 'refused');
  return `${status} · ${t(`browser.status.${key}`)}`;
}

export function getErrorTitle({ kind, status }, t) {
  return kind === 'httpStatus' ? getStatusLabel(status, t) : t(`loadError.${kind}.title`);
}
