import { z } from 'zod';
import { agencySchema } from '../agencies/schemas.js';
import { createTextSchema } from '../http/schemas.js';
import { users } from './tables.js';

const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_LENGTH = 128;
/** Longer than any stored value, so that a mistyped credential gets the ordinary 401. */
const credentialSchema = createTextSchema(1, 1000);

export const loginRequestSchema = z
  .object({
    employeeId: credentialSchema,
    password: credentialSchema,
    agencyCode: createTextSchema(0, 1000).optional(),
  })
  .meta({ id: 'LoginRequest' });
export type LoginRequest = z.infer<typeof loginRequestSchema>;

export const passwordRequestSchema = z
  .object({
    newPassword: createTextSchema(MIN_PASSWORD_LENGTH, MAX_PASSWORD_LENGTH),
    currentPassword: credentialSchema.optional().describe('Required unless it is temporary'),
  })
  .meta({ id: 'PasswordRequest' });
export type PasswordRequest = z.infer<typeof passwordRequestSchema>;

export const refreshRequestSchema = z
  .object({ refreshToken: z.string() })
  .meta({ id: 'RefreshRequest' });

export const userSchema = z
  .object({
    id: z.uuid(),
    agencyId: z.uuid(),
    employeeId: z.string(),
    displayName: z.string(),
    role: z.enum(users.role.enumValues),
  })
  .meta({ id: 'User' });

export const sessionSchema = z
  .object({
    accessToken: z.string(),
    refreshToken: z.string(),
    mustSetPassword: z.boolean(),
    user: userSchema,
    agency: agencySchema,
  })
  .meta({ id: 'Session' });
export type Session = z.infer<typeof sessionSchema>;
