const { EventEmitter, once } = require('node:events');
const { buffer } = require('node:stream/consumers');
const PostalMime = require('postal-mime');
const { SMTPServer } = require('smtp-server');
const { LOOPBACK_HOST } = require('./startHttpServer');

async function readSignInMail(stream, session) {
  const { subject, text } = await PostalMime.parse(await buffer(stream));
  const [code] = text.match(/\d{6}/);
  return { email: session.envelope.rcptTo[0].address, subject, code, receivedAt: Date.now() };
}

/** Starts a loopback SMTP server that appends each sign-in mail to `mails` and emits it as `mail` on `events`. */
async function startMailReceiver() {
  const events = new EventEmitter();
  const mails = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, session, callback) {
      readSignInMail(stream, session).then((mail) => {
        mails.push(mail);
        events.emit('mail', mail);
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', (error) => console.error(`SMTP receiver: ${error.message}`));
  const server = smtpServer.listen(0, LOOPBACK_HOST);
  await once(server, 'listening');

  return {
    url: `smtp://${LOOPBACK_HOST}:${server.address().port}`,
    mails,
    events,
    /** Removes the newest mail to `email` and returns its code, or undefined if there is none. */
    takeCode(email) {
      const index = mails.findLastIndex((mail) => mail.email === email);
      return index === -1 ? undefined : mails.splice(index, 1)[0].code;
    },
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}

module.exports = { startMailReceiver };
