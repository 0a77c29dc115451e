import type { TestTerminal } from '@/dev/fakes/testTerminal';

/** Replaces the access token with one that the server answers with 401, as it does an expired one. */
export async function expireAccessToken(terminal: TestTerminal) {
  const { session } = terminal.getApp();
  const current = session.getSession();
  if (current) await session.updateSession({ ...current, accessToken: 'expired' });
}
