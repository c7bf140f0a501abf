const express = require('express');
const { renderPage } = require('./renderPage');

const redirectRouter = express.Router();

redirectRouter.get('/loop', (_request, response) => response.redirect('/redirect/loop'));
redirectRouter.get('/mail', (_request, response) => response.redirect('mailto:keeper@almanac.example'));

redirectRouter.get('/cookie', (_request, response) => {
  response.cookie('ticket', 'stamped').redirect('/redirect/cookie-check');
});

redirectRouter.get('/cookie-check', (request, response) => {
  if (request.headers.cookie === 'ticket=stamped') {
    response.send(renderPage('Welcome aboard', '<p>Your cookie arrived with you.</p>'));
  } else {
    response.status(403).send(renderPage('No ticket', '<p>This request carried no cookie.</p>'));
  }
});

redirectRouter.get('/:count', (request, response) => {
  const remainingCount = Number(request.params.count) - 1;
  response.redirect(remainingCount > 0 ? `/redirect/${remainingCount}` : '/article');
});

module.exports = { redirectRouter };
