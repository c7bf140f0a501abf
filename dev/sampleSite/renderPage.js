const WEATHER_NOTES = [
  'Wind from the south-west, freshening after noon, with a long swell on the outer rocks.',
  'Fog until ten, so thick that the gulls walked. Sounded the horn every two minutes.',
  'Flat calm and very clear. Counted the chimneys on the mainland without the glass.',
  'Rain in squalls all morning, then a double rainbow standing over the harbour mouth.',
  'A hard frost on the gallery rail, and the sea smoking in the first light.',
];
const CHORE_NOTES = [
  'Polished the lens and wound the clockwork before supper.',
  'The supply boat brought flour, lamp oil and three weeks of newspapers.',
  'Painted the north side of the tower as far as the ladder would reach.',
];

function renderPage(title, bodyHtml) {
  return `<!doctype html><html lang="en"><title>${title}</title><main><h1>${title}</h1>${bodyHtml}</main></html>`;
}

/** Renders a page with one heading and one paragraph, about 180 bytes together, for each day. */
function renderLogbook(dayCount) {
  const entries = Array.from({ length: dayCount }, (_, index) => {
    const notes = [WEATHER_NOTES, CHORE_NOTES].map((list) => list[index % list.length]);
    return `<h2>Day ${index + 1}</h2><p>${notes.join(' ')} Lit the lamp at dusk.</p>\n`;
  });
  return renderPage('The lighthouse logbook', `${entries.join('')}<p>Here the logbook ends.</p>`);
}

module.exports = { renderLogbook, renderPage };
