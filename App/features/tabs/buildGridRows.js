function splitIntoRows(tabs, columnCount) {
  const rows = [];
  for (let start = 0; start < tabs.length; start += columnCount) {
    rows.push({ type: 'tabs', key: tabs[start].id, tabs: tabs.slice(start, start + columnCount) });
  }
  return rows;
}

/** Lays out the grid as list rows: the normal tabs, then a label and the incognito tabs if there are any. */
export function buildGridRows(tabs, columnCount) {
  const normalRows = splitIntoRows(
    tabs.filter((tab) => !tab.isIncognito),
    columnCount,
  );
  const incognitoRows = splitIntoRows(
    tabs.filter((tab) => tab.isIncognito),
    columnCount,
  );
  if (incognitoRows.length === 0) return normalRows;
  return [...normalRows, { type: 'incognitoLabel', key: 'incognitoLabel', tabs: [] }, ...incognitoRows];
}
