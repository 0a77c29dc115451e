import type { AxiosRequestConfig } from 'axios';

import { isRefusedWith, UNREACHABLE, type ApiResult, type SendRequest } from '@/api/http';
import type { Session } from '@/api/types';
import { shareInFlight } from '@/utils/async';

import { getSignOutReason, type SessionService } from './session';

/** Sends requests as `driverId` only: once another account signs in, every request fails. */
export function createAuthorizedSender(
  send: SendRequest,
  sessionService: SessionService,
  driverId: string,
) {
  function getOwnSession(): Session | null {
    const session = sessionService.getSession();
    return session?.user.id === driverId ? session : null;
  }

  const refreshTokens = shareInFlight(async () => {
    const refreshToken = getOwnSession()?.refreshToken;
    if (!refreshToken) return;
    const data = { refreshToken };
    const result = await send<Session>({ method: 'post', url: '/auth/refresh', data });
    if (getOwnSession()?.refreshToken !== refreshToken) return;
    if (result.isOk) return sessionService.updateSession(result.data);
    const reason = getSignOutReason(result.failure);
    if (reason) await sessionService.endSession(reason);
  });

  async function sendWithToken<Data>(request: AxiosRequestConfig, accessToken: string) {
    const headers = { ...request.headers, Authorization: `Bearer ${accessToken}` };
    const result = await send<Data>({ ...request, headers });
    const isDisabled = !result.isOk && getSignOutReason(result.failure) === 'account_disabled';
    if (isDisabled && getOwnSession()?.accessToken === accessToken) {
      await sessionService.endSession('account_disabled');
    }
    return result;
  }

  async function sendAuthorized<Data>(request: AxiosRequestConfig): Promise<ApiResult<Data>> {
    const session = getOwnSession();
    if (!session) return UNREACHABLE;
    const result = await sendWithToken<Data>(request, session.accessToken);
    if (!isRefusedWith(result, 401)) return result;

    const isRefreshDue = () => getOwnSession()?.refreshToken === session.refreshToken;
    if (isRefreshDue()) await refreshTokens();
    const renewedToken = getOwnSession()?.accessToken;
    // After a failed refresh, the 401 is not the server's answer to the request itself.
    return renewedToken && !isRefreshDue() ? sendWithToken(request, renewedToken) : UNREACHABLE;
  }

  return { sendAuthorized, refreshTokens };
}
