import { once } from 'node:events';
import http from 'node:http';
import net from 'node:net';
import { pipeline } from 'node:stream';
import { EMULATOR_HOST, emulatorPorts } from '@/dev/emulatorSettings';

const ignoreError = () => {};

/**
 * Starts loopback proxies between one app and the emulators. `calls` lists the callables that the app
 * has requested. `interceptCalls(name, mode)` changes what happens to later calls to `name`:
 * `dropRequest` (the server never sees it), `dropResponse` (the server commits it) or `forward`.
 */
export async function startTestNetwork() {
  const sockets = new Set();
  const modeByCallable = new Map();
  const calls = [];
  let isCut = false;

  function createTcpProxy(port) {
    return net.createServer((socket) =>
      pipeline(socket, net.connect(port, EMULATOR_HOST), socket, ignoreError),
    );
  }

  const functionsProxy = http.createServer((request, response) => {
    const name = request.url.split('/').at(-1);
    const mode = modeByCallable.get(name);
    calls.push(name);
    if (mode === 'dropRequest') return request.socket.destroy();

    const { method, headers, url: path } = request;
    const target = {
      host: EMULATOR_HOST,
      port: emulatorPorts.functions,
      method,
      headers,
      path,
      agent: false,
    };
    const upstream = http.request(target, (upstreamResponse) => {
      if (mode === 'dropResponse') request.socket.destroy();
      response.writeHead(upstreamResponse.statusCode, {
        ...upstreamResponse.headers,
        connection: 'close',
      });
      pipeline(upstreamResponse, response, ignoreError);
    });
    pipeline(request, upstream, ignoreError);
  });

  const proxies = {
    auth: createTcpProxy(emulatorPorts.auth),
    firestore: createTcpProxy(emulatorPorts.firestore),
    functions: functionsProxy,
  };
  const ports = {};
  for (const [name, proxy] of Object.entries(proxies)) {
    proxy.on('connection', (socket) => (isCut ? socket.destroy() : sockets.add(socket)));
    await once(proxy.listen(0, EMULATOR_HOST), 'listening');
    ports[name] = proxy.address().port;
  }

  function cutConnections() {
    isCut = true;
    sockets.forEach((socket) => socket.destroy());
    sockets.clear();
  }

  return {
    ports,
    calls,
    interceptCalls: (name, mode) => modeByCallable.set(name, mode),
    /** Makes the server unreachable while the phone still reports a network. */
    cutConnections,
    restoreConnections() {
      isCut = false;
    },
    stopProxies() {
      cutConnections();
      Object.values(proxies).forEach((proxy) => proxy.close());
    },
  };
}
