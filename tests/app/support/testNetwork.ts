import { once } from 'node:events';
import http from 'node:http';
import net from 'node:net';
import { pipeline, Transform } from 'node:stream';
import { text } from 'node:stream/consumers';
import { EMULATOR_HOST, emulatorPorts } from '@/dev/emulatorSettings';

const ignoreError = () => {};

async function forwardCall({ url, headers: { authorization } }, body) {
  const response = await fetch(`http://${EMULATOR_HOST}:${emulatorPorts.functions}${url}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...(authorization && { authorization }) },
    body,
  });
  return { status: response.status, body: await response.text() };
}

/**
 * Starts loopback proxies between one app and the emulators. `calls` lists the callables that the app
 * has requested. `interceptCalls(name, mode)` changes what happens to later calls to `name`:
 *
 * - `dropRequest`: the call fails, and the server never sees it.
 * - `dropResponse`: the server commits it, and the call fails.
 * - `holdRequest`: the call stays pending, and reaches the server at `deliverHeldRequest`.
 * - `holdResponse`: the server commits it, and the call stays pending.
 * - `forward`: the default.
 */
export async function startTestNetwork() {
  const proxies = [];
  const ports = {};
  const sockets = new Set();
  const stalledSockets = new WeakSet();
  const modeByCallable = new Map();
  const heldRequests = [];
  const calls = [];
  let linkState = 'connected';

  function createStallFilter(socket) {
    return new Transform({
      transform: (chunk, _encoding, done) =>
        done(null, stalledSockets.has(socket) ? undefined : chunk),
    });
  }

  function createTcpProxy(port) {
    return net.createServer((socket) => {
      const upstream = net.connect(port, EMULATOR_HOST);
      pipeline(
        socket,
        createStallFilter(socket),
        upstream,
        createStallFilter(socket),
        socket,
        ignoreError,
      );
    });
  }

  async function proxyCall(request, response) {
    const name = request.url.split('/').at(-1);
    const mode = linkState === 'stalled' ? 'holdRequest' : modeByCallable.get(name);
    const requestBody = await text(request);
    calls.push(name);
    if (mode === 'dropRequest') return response.destroy();
    if (mode === 'holdRequest') return heldRequests.push(() => forwardCall(request, requestBody));

    const { status, body } = await forwardCall(request, requestBody);
    if (mode === 'dropResponse') return response.destroy();
    if (mode === 'holdResponse') return undefined;
    response.writeHead(status, { 'content-type': 'application/json', connection: 'close' });
    return response.end(body);
  }

  async function startProxies() {
    const proxyByName = {
      auth: createTcpProxy(emulatorPorts.auth),
      firestore: createTcpProxy(emulatorPorts.firestore),
      functions: http.createServer((request, response) =>
        proxyCall(request, response).catch(() => response.destroy()),
      ),
    };
    for (const [name, proxy] of Object.entries(proxyByName)) {
      proxy.on('connection', (socket) => {
        if (linkState === 'cut' || socket.localPort !== ports[name]) socket.destroy();
        else sockets.add(socket);
        if (linkState === 'stalled') stalledSockets.add(socket);
      });
      await once(proxy.listen(0, EMULATOR_HOST), 'listening');
      ports[name] = proxy.address().port;
      proxies.push(proxy);
    }
  }

  function destroySockets() {
    sockets.forEach((socket) => socket.destroy());
    sockets.clear();
  }

  function cutConnections() {
    linkState = 'cut';
    destroySockets();
  }

  await startProxies();

  return {
    ports,
    calls,
    interceptCalls: (name, mode) => modeByCallable.set(name, mode),
    /** Sends the oldest held request to the server, and returns the body of its response. */
    async deliverHeldRequest() {
      const sendRequest = heldRequests.shift();
      return JSON.parse((await sendRequest()).body);
    },
    /** Makes every connection fail at once, while the phone still reports a network. */
    cutConnections,
    /** Discards all traffic and closes no connection, as a weak signal does. */
    stallConnections() {
      linkState = 'stalled';
      sockets.forEach((socket) => stalledSockets.add(socket));
    },
    /** Lets new connections through. A connection that has stalled never resumes. */
    restoreConnections() {
      linkState = 'connected';
    },
    /** Changes `ports`, so that a Firebase client with the previous ones never reaches the server again. */
    async replaceProxies() {
      await startProxies();
      destroySockets();
    },
    stopProxies() {
      cutConnections();
      proxies.forEach((proxy) => proxy.close());
    },
  };
}
