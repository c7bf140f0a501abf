const { setTimeout } = require('node:timers/promises');
const express = require('express');
const { renderLogbook, renderPage } = require('./renderPage');

const OVERSIZED_DAY_COUNT = 36_000;
const SLOW_CHUNK_BYTES = 500;
const SLOW_CHUNK_INTERVAL_MS = 500;

const failureRouter = express.Router();

function writeHtmlHead(response, html) {
  response.type('html').set('Content-Length', Buffer.byteLength(html));
}

// The `.invalid` domain is reserved and never resolves.
failureRouter.get('/dns', (_request, response) => response.redirect('https://almanac.invalid/'));
failureRouter.get('/invalid', (_request, response) => response.redirect('http://[almanac/'));
failureRouter.get('/connection', (request) => request.socket.resetAndDestroy());
// This port speaks plain HTTP, so the handshake fails.
failureRouter.get('/tls', (request, response) => response.redirect(`https://${request.headers.host}/`));
failureRouter.get('/timeout', () => {});
failureRouter.get('/empty', (_request, response) => response.type('html').send(''));
failureRouter.get('/oversized', (_request, response) => response.send(renderLogbook(OVERSIZED_DAY_COUNT)));

failureRouter.get('/500', (_request, response) => {
  const body = '<p>Something broke on our side. We are bailing, so please try again shortly.</p>';
  response.status(500).send(renderPage('We have sprung a leak', body));
});

failureRouter.get('/dropped', (request, response) => {
  const html = renderLogbook(6);
  writeHtmlHead(response, html);
  response.write(html.slice(0, html.length / 2), () => request.socket.end());
});

failureRouter.get('/slow', async (_request, response) => {
  const html = renderLogbook(60);
  writeHtmlHead(response, html);
  for (let offset = 0; offset < html.length && !response.destroyed; offset += SLOW_CHUNK_BYTES) {
    response.write(html.slice(offset, offset + SLOW_CHUNK_BYTES));
    await setTimeout(SLOW_CHUNK_INTERVAL_MS);
  }
  response.end();
});

module.exports = { failureRouter };
