const { once } = require('node:events');
const http = require('node:http');
const net = require('node:net');

const { SetupError } = require('./SetupError');

const LOOPBACK_HOST = '127.0.0.1';

/** Binds the `net.Server` to `host:port` and returns the bound port. Port 0 selects a free one. */
async function bindServer(server, port = 0, host = LOOPBACK_HOST) {
  try {
    await once(server.listen(port, host), 'listening');
  } catch (cause) {
    throw new SetupError(
      `Cannot listen on ${host}:${port} (${cause.code}): see the options in docs/development.md.`,
      { cause },
    );
  }
  return server.address().port;
}

/** Binds and releases `host:port`, and returns the port. Throws a `SetupError` if it is unavailable. */
async function probePort(port, host) {
  const server = net.createServer();
  const boundPort = await bindServer(server, port, host);
  await once(server.close(), 'close');
  return boundPort;
}

function findFreePort() {
  return probePort(0);
}

async function isPortOpen(port, host = LOOPBACK_HOST) {
  const socket = net.connect(port, host);
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

/** Serves `requestListener` on a loopback `port`, by default a free one. */
async function startHttpServer(requestListener, port) {
  const server = http.createServer(requestListener);
  const boundPort = await bindServer(server, port);
  async function stop() {
    server.close().closeAllConnections();
    await once(server, 'close');
  }
  return { url: `http://${LOOPBACK_HOST}:${boundPort}`, stop };
}

module.exports = { LOOPBACK_HOST, bindServer, findFreePort, isPortOpen, probePort, startHttpServer };
