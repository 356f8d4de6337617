import {EventEmitter, once} from 'node:events';
import {connect, createServer} from 'node:net';
import {HOST, PORTS} from './addresses.js';

const PROXIED_SERVICES = ['auth', 'firestore', 'functions', 'push'];

/**
 * Starts loopback TCP proxies between one simulated device and the backend. `setMode` takes `online`, `offline`, or
 * `responses-lost`, in which the server applies each commit and function call, and a successful response is dropped.
 */
export async function startNetworkProxy() {
  const sockets = new Set();
  const servers = [];
  const ports = {};
  const responses = new EventEmitter();
  let mode = 'online';

  function forwardConnection(client, port) {
    if (mode === 'offline') {
      client.destroy();
      return;
    }
    const upstream = connect({port, host: HOST, noDelay: true});
    const destroySockets = () => [client, upstream].forEach(socket => socket.destroy());
    for (const socket of [client, upstream]) {
      sockets.add(socket);
      socket.on('error', destroySockets).on('close', () => sockets.delete(socket));
    }
    // The first chunk of an HTTP request names its path: a Firestore commit, or a function.
    let isWriteRequest = false;
    client.on('data', bytes => {
      if (bytes.toString('latin1', 0, 5) === 'POST ') {
        isWriteRequest = port === PORTS.functions || bytes.includes(':commit');
      }
    });
    upstream.on('data', bytes => {
      if (mode === 'responses-lost' && isWriteRequest && bytes.includes('HTTP/1.1 200')) {
        destroySockets();
      } else {
        responses.emit('data', bytes);
      }
    });
    client.pipe(upstream).pipe(client);
  }

  function setMode(nextMode) {
    mode = nextMode;
    if (mode === 'offline') {
      sockets.forEach(socket => socket.destroy());
    }
  }

  for (const serviceName of PROXIED_SERVICES) {
    const server = createServer({noDelay: true}, client =>
      forwardConnection(client, PORTS[serviceName]),
    );
    await once(server.listen(0, HOST), 'listening');
    servers.push(server);
    ports[serviceName] = server.address().port;
  }

  return {
    ports,
    setMode,
    /** Emits `data` with each chunk that the backend sends to the device. */
    responses,
    close() {
      setMode('offline');
      servers.forEach(server => server.close());
    },
  };
}
