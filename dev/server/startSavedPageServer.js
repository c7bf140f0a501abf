const fs = require('node:fs');
const escapeHtml = require('escape-html');
const express = require('express');
const { startHttpServer } = require('./startHttpServer');

/** Serves the UTF-8 `.html` and `.html.gz` files under `directory` on loopback, and an index of them at `/`. */
async function startSavedPageServer(directory, { port } = {}) {
  const fileNames = fs
    .readdirSync(directory, { recursive: true })
    .filter((name) => /\.html(\.gz)?$/.test(name));
  const pageNames = fileNames.map((fileName) => fileName.replace(/\.gz$/, ''));
  const getPath = (pageName) => `/${pageName.split('/').map(encodeURIComponent).join('/')}`;

  const app = express();
  app.get('/', (_request, response) => {
    const items = pageNames.map((name) => `<li><a href="${getPath(name)}">${escapeHtml(name)}</a></li>`);
    response.send(`<title>Saved pages</title><main><h1>Saved pages</h1><ul>${items.join('')}</ul></main>`);
  });
  app.get('/*segments', (request, response, next) => {
    const fileName = fileNames[pageNames.indexOf(request.params.segments.join('/'))];
    if (!fileName) return next();
    if (fileName.endsWith('.gz')) response.set('Content-Encoding', 'gzip');
    return response.type('html').sendFile(fileName, { root: directory });
  });

  const server = await startHttpServer(app, { port });
  return { ...server, pageUrls: pageNames.map((pageName) => `${server.url}${getPath(pageName)}`) };
}

module.exports = { startSavedPageServer };
