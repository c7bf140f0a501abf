const crypto = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');

const SECRETS_PATH = path.join(__dirname, '../secrets.json');

function generateSecrets() {
  const { publicKey, privateKey } = crypto.generateKeyPairSync('ed25519');
  return {
    sessionSecret: crypto.randomBytes(32).toString('hex'),
    receiptPublicKey: publicKey.export({ type: 'spki', format: 'der' }).toString('base64'),
    receiptPrivateKey: privateKey.export({ type: 'pkcs8', format: 'pem' }),
  };
}

/** Reads the git-ignored secrets file, generating it once, so that sessions and receipts outlive a restart. */
function loadSecrets() {
  if (!fs.existsSync(SECRETS_PATH)) {
    fs.writeFileSync(SECRETS_PATH, JSON.stringify(generateSecrets()), { mode: 0o600 });
  }
  return JSON.parse(fs.readFileSync(SECRETS_PATH, 'utf8'));
}

module.exports = { generateSecrets, loadSecrets };
