import getPort from 'get-port';

/** A development build on a phone looks for the server on this port of Metro's machine. */
const DEFAULT_SERVER_PORT = 3000;

/** Every interface, so that a phone on the same network can connect. */
export const SERVER_HOST = process.env.HOST || '0.0.0.0';

export async function requireServerPort(): Promise<number> {
  const port = Number(process.env.PORT || DEFAULT_SERVER_PORT);
  if ((await getPort({ port })) !== port) {
    throw new Error(`Port ${port} is in use. Stop the process that holds it, or set PORT.`);
  }
  return port;
}
