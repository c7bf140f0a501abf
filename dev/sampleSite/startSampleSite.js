const path = require('node:path');
const escapeHtml = require('escape-html');
const express = require('express');
const { startHttpServer } = require('../server/startHttpServer');
const { failureRouter } = require('./failureRouter');
const { redirectRouter } = require('./redirectRouter');
const { renderLogbook, renderPage } = require('./renderPage');

const PAGE_DIRECTORY = path.join(__dirname, 'pages');

function renderSearchResults(query) {
  const items = Object.entries(query).map(([name, value]) => `<li>${escapeHtml(`${name}: ${value}`)}</li>`);
  return renderPage(
    'Search results',
    `<p>You asked the almanac for:</p><ul>${items.join('')}</ul>
    <p>The closest match is <a href="/article">Why the tide comes in twice a day</a>.</p>`,
  );
}

/** Starts the sample site, whose home page lists every address. `onRequest` receives `{ method, path, headers }`. */
function startSampleSite({ onRequest, port, host }) {
  const app = express();
  app.use((request, response, next) => {
    onRequest({ method: request.method, path: request.url, headers: request.headers });
    // A cache hit would hide a request from the log.
    response.set('Cache-Control', 'no-store');
    next();
  });
  app.use(express.static(PAGE_DIRECTORY, { extensions: ['html'] }));
  app.use('/files', express.static(path.join(__dirname, 'files')));
  app.use('/redirect', redirectRouter);
  app.use('/errors', failureRouter);
  app.get('/search', (request, response) => response.send(renderSearchResults(request.query)));
  app.get('/long', (_request, response) => response.send(renderLogbook(365)));
  app.use((_request, response) => {
    const body = '<p>The tide may have taken it. Try the <a href="/">list of all pages</a>.</p>';
    response.status(404).send(renderPage('There is no page here', body));
  });
  return startHttpServer(app, { port, host });
}

module.exports = { startSampleSite };
