const escapeHtml = require('escape-html');
const express = require('express');
const { TEST_LOGINS } = require('../testLogins');

const LISTED_MAIL_COUNT = 5;
const REFRESH_INTERVAL_SECONDS = 3;
const OUTCOME_LABELS = {
  succeeded: 'Succeed',
  cancelled: 'Cancel',
  failed: 'Fail',
  unavailable: 'Unavailable',
};

const STYLES = `
  body { max-width: 36rem; margin: 2rem auto; padding: 0 20px; background: #faf8f3; color: #1e1c18; }
  body, button { font: 16px/1.5 Roboto, system-ui; }
  h2 { margin: 1.6rem 0 0.5rem; font-size: 14px; color: #69645a; }
  ul { margin: 0; padding: 0 16px; border: 1px solid #e2ddd1; border-radius: 16px; background: white; }
  li { display: flex; flex-wrap: wrap; justify-content: space-between; gap: 0 16px; padding: 10px 0; }
  li + li { border-top: 1px solid #e2ddd1; }
  strong { user-select: all; }
  button { min-height: 44px; margin: 0 8px 8px 0; padding: 0 16px; border: 0; border-radius: 14px; background: #f0ece3; }
  button[aria-pressed='true'], button:active { background: #1e1c18; color: #faf8f3; }`;

function listCommandGroups({ store, adNetwork }) {
  const { outcome, periodMs, subscription } = store.getStatus();
  const { hasFill } = adNetwork.getStatus();
  const subscriptionText = subscription
    ? `${subscription.productId} until ${new Date(subscription.expiresAt).toLocaleString()}`
    : 'no subscription';
  return [
    {
      title: 'Purchases and restores',
      commands: Object.entries(OUTCOME_LABELS).map(([value, label]) => ({
        label,
        isSelected: outcome === value,
        run: () => store.setOutcome(value),
      })),
    },
    {
      title: 'New subscription periods',
      commands: [
        { label: 'Full length', isSelected: periodMs === null, run: () => store.setPeriodMs(null) },
        { label: 'One minute', isSelected: periodMs !== null, run: () => store.setPeriodMs(60_000) },
      ],
    },
    {
      title: `Store account: ${subscriptionText}`,
      commands: [
        { label: 'Renew now', run: store.renewSubscription },
        { label: 'Clear purchases', run: store.clearPurchases },
      ],
    },
    {
      title: 'Ad requests',
      commands: [
        { label: 'Fill', isSelected: hasFill, run: () => adNetwork.setHasFill(true) },
        { label: 'No fill', isSelected: !hasFill, run: () => adNetwork.setHasFill(false) },
      ],
    },
  ];
}

function renderRow(value, description) {
  return `<li><strong>${escapeHtml(value)}</strong><span>${escapeHtml(description)}</span></li>`;
}

function renderCommandGroup({ title, commands }) {
  const buttons = commands.map(({ label, isSelected }) => {
    const pressedAttribute = isSelected === undefined ? '' : `aria-pressed="${isSelected}"`;
    return `<button name="command" value="${label}" ${pressedAttribute}>${label}</button>`;
  });
  return `<h2>${escapeHtml(title)}</h2>${buttons.join('')}`;
}

function renderControlPage(mails, commandGroups) {
  const codeRows = mails
    .slice(-LISTED_MAIL_COUNT)
    .reverse()
    .map(({ code, email, receivedAt }) =>
      renderRow(code, `${email}, ${new Date(receivedAt).toLocaleTimeString()}`),
    );
  const loginRows = TEST_LOGINS.map(({ email, description }) => renderRow(email, description));
  return `<!doctype html><html lang="en">
    <meta name="viewport" content="width=device-width">
    <meta http-equiv="refresh" content="${REFRESH_INTERVAL_SECONDS}">
    <title>Pilcrow controls</title><style>${STYLES}</style>
    <h1>Pilcrow controls</h1>
    <h2>Latest sign-in codes</h2><ul>${codeRows.join('') || '<li>Ask for a code in the app.</li>'}</ul>
    <h2>Test logins</h2><ul>${loginRows.join('')}</ul>
    <form method="post">${commandGroups.map(renderCommandGroup).join('')}</form></html>`;
}

/** Returns the router of the page that shows the latest sign-in codes and commands the fake store and ad network. */
function createControlPage({ mailReceiver, store, adNetwork }) {
  const router = express.Router();
  router.get('/', (_request, response) => {
    response.send(renderControlPage(mailReceiver.mails, listCommandGroups({ store, adNetwork })));
  });
  router.post('/', express.urlencoded(), (request, response) => {
    const commands = listCommandGroups({ store, adNetwork }).flatMap((group) => group.commands);
    commands.find(({ label }) => label === request.body.command)?.run();
    response.redirect(303, request.originalUrl);
  });
  return router;
}

module.exports = { createControlPage };
