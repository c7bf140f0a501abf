/** Reports whether `origin` names this machine's server on `port`. Other sites and rebound DNS names do not. */
function isLoopbackOrigin(origin, port) {
  return origin === `http://127.0.0.1:${port}` || origin === `http://localhost:${port}`;
}

module.exports = { isLoopbackOrigin };
