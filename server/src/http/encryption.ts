import type { IncomingMessage } from 'node:http';
import { TLSSocket } from 'node:tls';
import proxyAddress from 'proxy-addr';

/** Like Express's `request.secure`, which WebSocket upgrades lack. */
export function createEncryptionCheck(trustedProxies: string[]) {
  const isTrustedProxy = proxyAddress.compile(trustedProxies);

  return function isEncrypted({ socket, headers }: IncomingMessage): boolean {
    const forwardedProtocol = headers['x-forwarded-proto'];
    if (forwardedProtocol && isTrustedProxy(socket.remoteAddress ?? '', 0)) {
      return /^(https|wss)\b/.test(String(forwardedProtocol));
    }
    return socket instanceof TLSSocket;
  };
}
