/** Returns one result in the markup of DuckDuckGo's script-free site. */
export function createResult({ href, title, snippet = '', className = '' }) {
  return `<div class="result results_links ${className}"><div class="result__body">
    <h2 class="result__title"><a class="result__a" href="${href}">${title}</a></h2>
    <a class="result__snippet" href="${href}">${snippet}</a>
  </div></div>`;
}

const RESULTS = [
  {
    href: '//duckduckgo.com/l/?uddg=https%3A%2F%2Falmanac.example%2Farticle&amp;rut=1',
    title: 'Why the tide comes in twice a day',
    snippet: 'The Moon passes overhead only once, so the second of the day’s <b>tides</b> needs explaining.',
  },
  {
    href: 'https://www.harbour.example/table',
    title: 'Tide tables for January',
    snippet:
      'Times and heights of <b>tides</b> at the harbour mouth, with sunrise, sunset and the phase of the Moon.',
  },
  {
    href: 'https://field.example/guides/rocky-shore/life-in-a-pool-between-high-and-low-water',
    title: 'Life in a rock pool: a field guide to the shore between high and low water',
    snippet:
      'Spring <b>tides</b> uncover the lowest pools, where anemones and blennies wait for the sea to return.',
  },
];

export const RESULT_PAGE = `<meta charset="utf-8"><title>tides at DuckDuckGo</title>
  <div id="links" class="results">${RESULTS.map(createResult).join('')}
    <div class="nav-link"><form action="/html/" method="post">
      <input type="submit" value="Previous"><input type="hidden" name="s" value="0">
    </form></div>
    <div class="nav-link"><form action="/html/" method="post">
      <input type="submit" value="Next"><input type="hidden" name="q" value="tides">
      <input type="hidden" name="s" value="20"><input type="hidden" name="vqd" value="4-1&amp;2">
    </form></div>
  </div>`;

export const NO_RESULTS_PAGE =
  '<div class="results"><div class="result result--no-result"><div class="no-results">No results.</div></div></div>';

export const BOT_CHECK_PAGE =
  '<form id="challenge-form" action="//duckduckgo.com/anomaly.js" method="POST"><p>Select the ducks.</p></form>';
