const os = require('node:os');
const pg = require('pg');

const DATABASE_URL = process.env.DATABASE_URL || 'postgres://localhost:5432/pilcrow_dev?sslmode=disable';

// psql and the API default to the operating system's user name. node-postgres reads only $USER, which can be unset.
pg.defaults.user = os.userInfo().username;

/** Returns the URL of `databaseName` on the server that `DATABASE_URL` names. */
function getDatabaseUrl(databaseName) {
  const url = new URL(DATABASE_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}

function getQuotedName(databaseUrl) {
  return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

async function runQuery(databaseUrl, sql) {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    await client.query(sql);
  } finally {
    await client.end();
  }
}

function createDatabase(databaseUrl) {
  return runQuery(getDatabaseUrl('postgres'), `CREATE DATABASE ${getQuotedName(databaseUrl)}`);
}

function dropDatabase(databaseUrl) {
  return runQuery(getDatabaseUrl('postgres'), `DROP DATABASE ${getQuotedName(databaseUrl)} WITH (FORCE)`);
}

async function createDatabaseIfMissing(databaseUrl) {
  const INVALID_CATALOG_NAME = '3D000';
  try {
    await runQuery(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (error.code !== INVALID_CATALOG_NAME) throw error;
    await createDatabase(databaseUrl);
  }
}

module.exports = {
  DATABASE_URL,
  createDatabase,
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseUrl,
  runQuery,
};
