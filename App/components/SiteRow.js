import { getDisplayHost, getPageName } from '../network/displayUrl';
import { Initial } from './Initial';
import { Row } from './Row';

/** A row for a page: the site's initial, the title and the host. `url` is a normalized web URL. */
export function SiteRow({ title, url, ...rowProps }) {
  const host = getDisplayHost(url);
  return (
    <Row
      leading={<Initial name={host} />}
      title={getPageName({ title, url })}
      subtitle={host}
      lineCount={1}
      {...rowProps}
    />
  );
}
