import { createDriverSocket } from './socket';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startSocket() {
  const connections = [];
  const callbacks = {
    onConnected: jest.fn(),
    onDisconnected: jest.fn(),
    onCredentialsRefused: jest.fn(),
    onEvent: jest.fn(),
  };
  const socket = createDriverSocket({
    ...callbacks,
    serverUrl: 'https://runcard.example',
    getAccessToken: () => 'token',
    createWebSocket(url) {
      connections.push({ url, send: jest.fn(), close: jest.fn() });
      return connections.at(-1);
    },
  });
  socket.start();
  return { socket, connections, ...callbacks };
}

function completeHandshake(connection) {
  connection.onopen();
  connection.onmessage({ data: '{"type":"pong"}' });
}

test('an https server is reached by wss', () => {
  expect(startSocket().connections[0].url).toBe('wss://runcard.example/ws?token=token');
});

test('an unanswered heartbeat replaces the connection', () => {
  const { connections, onDisconnected } = startSocket();
  completeHandshake(connections[0]);

  jest.advanceTimersByTime(31_000);

  expect(onDisconnected).toHaveBeenCalledTimes(1);
  expect(connections).toHaveLength(2);
});

test('a refused token is renewed', () => {
  const { connections, onCredentialsRefused } = startSocket();

  connections[0].onclose({ code: 4401 });

  expect(onCredentialsRefused).toHaveBeenCalledTimes(1);
});

test('a stopped socket does not reconnect', () => {
  const { socket, connections } = startSocket();
  connections[0].onclose({ code: 1006 });

  socket.stop();
  jest.advanceTimersByTime(120_000);

  expect(connections).toHaveLength(1);
});
