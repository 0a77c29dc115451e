import { errors, jwtVerify, SignJWT, type JWTPayload } from 'jose';
import { LRUCache } from 'lru-cache';
import { ProblemError } from '../http/problem.js';

const TOKEN_LIFETIMES = { access: '15 minutes', refresh: '30 days' };
const MAX_CACHED_TOKEN_COUNT = 20_000;

type TokenKind = keyof typeof TOKEN_LIFETIMES;

interface AccessPayload {
  sub: string;
  exp: number;
}

export interface SessionClaims {
  sessionId: string;
  generation: number;
}

export type Tokens = Awaited<ReturnType<typeof createTokens>>;

/** Tokens name a session and nothing else: they are sent with every position, so size counts. */
export async function createTokens(secret: string) {
  const key = await crypto.subtle.importKey(
    'raw',
    Buffer.from(secret),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify'],
  );

  // A vehicle presents the same token every 5 s, and each signature check takes a turn in the
  // thread pool.
  const verifiedAccessTokens = new LRUCache<string, AccessPayload>({ max: MAX_CACHED_TOKEN_COUNT });

  function signToken(kind: TokenKind, payload: JWTPayload): Promise<string> {
    return new SignJWT(payload)
      .setProtectedHeader({ alg: 'HS256' })
      .setAudience(kind)
      .setExpirationTime(TOKEN_LIFETIMES[kind])
      .sign(key);
  }

  async function verifyToken<Payload>(kind: TokenKind, token: string) {
    try {
      const options = { audience: kind, algorithms: ['HS256'] };
      return (await jwtVerify<Payload>(token, key, options)).payload;
    } catch (error) {
      if (!(error instanceof errors.JOSEError)) throw error;
      throw new ProblemError(401, 'invalid_token', `The ${kind} token is invalid or has expired.`);
    }
  }

  return {
    async signTokenPair({ sessionId, generation }: SessionClaims) {
      return {
        accessToken: await signToken('access', { sub: sessionId }),
        refreshToken: await signToken('refresh', { sub: sessionId, generation }),
      };
    },

    /** Returns the session ID. */
    async verifyAccessToken(token: string): Promise<string> {
      const cached = verifiedAccessTokens.get(token);
      if (cached && Date.now() < cached.exp * 1000) return cached.sub;
      const payload = await verifyToken<AccessPayload>('access', token);
      verifiedAccessTokens.set(token, payload);
      return payload.sub;
    },

    async verifyRefreshToken(token: string): Promise<SessionClaims> {
      const payload = await verifyToken<{ sub: string; generation: number }>('refresh', token);
      return { sessionId: payload.sub, generation: payload.generation };
    },
  };
}
