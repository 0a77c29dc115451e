import { createStore } from 'zustand/vanilla';

import type { ApiFailure, SendRequest } from '@/api/http';
import type { Agency, Session } from '@/api/types';
import type { Database } from '@/database/database';
import { createSetting } from '@/database/settings';

import type { TokenStorage } from './tokenStorage';

export type SignOutReason = 'account_disabled' | 'session_expired';

type SessionState =
  | { status: 'signed_out'; reason: SignOutReason | null }
  | { status: 'must_set_password' | 'signed_in'; session: Session };

export interface Credentials {
  employeeId: string;
  password: string;
  agencyCode?: string;
}

export type SignInError =
  | 'wrong_credentials'
  | 'account_disabled'
  | 'agency_code_required'
  | 'too_many_attempts'
  | 'not_a_driver'
  | 'offline';

export type SetPasswordError = 'password_refused' | 'offline';

const SIGN_IN_ERRORS: Record<number, SignInError> = {
  403: 'account_disabled',
  409: 'agency_code_required',
  429: 'too_many_attempts',
};

/** Returns why `failure` of a request with the newest tokens ends the session, if it does. */
export function getSignOutReason(failure: ApiFailure): SignOutReason | null {
  if (failure.kind !== 'refused') return null;
  if (failure.code === 'account_disabled') return 'account_disabled';
  return failure.status === 401 ? 'session_expired' : null;
}

interface SessionOptions {
  send: SendRequest;
  tokenStorage: TokenStorage;
  database: Database;
}

export type SessionService = ReturnType<typeof createSessionService>;

export function createSessionService({ send, tokenStorage, database }: SessionOptions) {
  const store = createStore<SessionState>(() => ({ status: 'signed_out', reason: null }));
  // The iOS keychain outlives a reinstall and a failed delete; the database decides.
  const isSignedIn = createSetting<boolean>(database, 'isSignedIn');

  function getSession(): Session | null {
    const state = store.getState();
    return state.status === 'signed_out' ? null : state.session;
  }

  async function updateSession(session: Session) {
    store.setState({ status: 'signed_in', session }, true);
    // After a failed write the session lives on in memory, and the next refresh writes it again.
    await tokenStorage.writeSession(JSON.stringify(session)).catch(() => {});
  }

  async function beginSession(session: Session) {
    if (session.mustSetPassword) {
      return store.setState({ status: 'must_set_password', session }, true);
    }
    await Promise.all([updateSession(session), isSignedIn.writeValue(true)]);
  }

  async function endSession(reason: SignOutReason | null) {
    store.setState({ status: 'signed_out', reason }, true);
    await Promise.all([isSignedIn.writeValue(false), tokenStorage.clearSession().catch(() => {})]);
  }

  function revokeTokens({ refreshToken }: Session) {
    void send({ method: 'post', url: '/auth/logout', data: { refreshToken } });
  }

  return {
    store,
    getSession,
    updateSession,
    endSession,

    /** Rejects while the token storage is unreadable; the caller tries again. */
    async load() {
      if (!(await isSignedIn.readValue())) return tokenStorage.clearSession();
      const serializedSession = await tokenStorage.readSession();
      if (!serializedSession) return;
      store.setState({ status: 'signed_in', session: JSON.parse(serializedSession) }, true);
    },

    /** Resolves to null on success. */
    async signIn(credentials: Credentials): Promise<SignInError | null> {
      const result = await send<Session>({ method: 'post', url: '/auth/login', data: credentials });
      if (!result.isOk) {
        if (result.failure.kind === 'unreachable') return 'offline';
        return SIGN_IN_ERRORS[result.failure.status] ?? 'wrong_credentials';
      }
      if (result.data.user.role !== 'driver') {
        revokeTokens(result.data);
        return 'not_a_driver';
      }
      await beginSession(result.data);
      return null;
    },

    /** Replaces a temporary password. Resolves to null when the session state has moved on. */
    async setPassword(newPassword: string): Promise<SetPasswordError | null> {
      const result = await send<Session>({
        method: 'post',
        url: '/auth/password',
        headers: { Authorization: `Bearer ${getSession()?.accessToken}` },
        data: { newPassword },
      });
      if (result.isOk) {
        await beginSession(result.data);
        return null;
      }
      const reason = getSignOutReason(result.failure);
      if (!reason) return result.failure.kind === 'unreachable' ? 'offline' : 'password_refused';
      await endSession(reason);
      return null;
    },

    async updateAgency(agency: Agency) {
      const state = store.getState();
      if (state.status !== 'signed_in' || state.session.agency.id !== agency.id) return;
      await updateSession({ ...state.session, agency });
    },

    /** Signs out unconditionally. A driver's own sign-out goes through `checkSignOut` first. */
    async signOut() {
      const session = getSession();
      if (session) revokeTokens(session);
      await endSession(null);
    },
  };
}
