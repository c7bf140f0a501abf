const TEST_LOGINS = [
  { email: 'free@pilcrow.test', description: 'Free', usedViewCount: 0, plan: null },
  {
    email: 'last-view@pilcrow.test',
    description: 'Free, with 29 of 30 views used',
    usedViewCount: 29,
    plan: null,
  },
  { email: 'subscriber@pilcrow.test', description: 'Subscriber', usedViewCount: 0, plan: 'quarterly' },
];

/** Creates the test logins. A free one that has since used views or subscribed is deleted and created again. */
async function seedTestLogins(seedAccount) {
  for (const login of TEST_LOGINS) {
    const session = await seedAccount(login);
    const { unlimited, used } = await session.callApi('GET', '/quota');
    if (login.plan === null && (unlimited || used !== login.usedViewCount)) {
      await session.callApi('DELETE', '/account');
      await seedAccount(login);
    }
  }
}

module.exports = { TEST_LOGINS, seedTestLogins };
