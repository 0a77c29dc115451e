import type { Dependencies } from '../dependencies.js';
import { ProblemError } from '../http/problem.js';
import type { Access } from '../http/route.js';
import type { Caller } from './sessions.js';

/** Returns the user behind `accessToken`, or throws 401 or 403 if `access` excludes them. */
export async function authenticate(
  { tokens, loadCaller }: Dependencies,
  accessToken: string,
  access: Exclude<Access, 'public'>,
): Promise<Caller> {
  const caller = await loadCaller(await tokens.verifyAccessToken(accessToken));
  if (access === 'session') return caller;
  if (caller.mustSetPassword) {
    throw new ProblemError(403, 'password_change_required', 'The password is temporary.');
  }
  if (access !== 'user' && access !== caller.role) {
    throw new ProblemError(403, 'forbidden', `This route requires the ${access} role.`);
  }
  return caller;
}
