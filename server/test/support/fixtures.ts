import { randomUUID } from 'node:crypto';
import { agencies } from '../../src/agencies/tables.js';
import { hashPassword, normalizeEmployeeId } from '../../src/auth/credentials.js';
import { createSession } from '../../src/auth/sessions.js';
import { users } from '../../src/auth/tables.js';
import type { Dependencies } from '../../src/dependencies.js';
import { vehicles, vehicleTypes } from '../../src/vehicles/tables.js';

export const TEST_JWT_SECRET = 'test-only-secret-0123456789-abcdefghijklmnop';
export const TEST_PASSWORD = 'correct horse battery';
const testPasswordHash = hashPassword(TEST_PASSWORD);

type FixtureContext = Pick<Dependencies, 'database' | 'tokens'>;
export type TestUser = Awaited<ReturnType<typeof createTestUser>>;

function createUniqueName(prefix: string): string {
  return `${prefix}-${randomUUID().slice(0, 8)}`;
}

export async function createTestAgency(
  { database }: Pick<FixtureContext, 'database'>,
  overrides: Partial<typeof agencies.$inferInsert> = {},
) {
  const agency = {
    id: randomUUID(),
    code: createUniqueName('agency'),
    name: 'Test Transit',
    timezone: 'America/Los_Angeles',
    units: 'metric' as const,
    dispatchPhone: null,
    fareTypes: [
      { code: 'full', label: 'Full' },
      { code: 'reduced', label: 'Reduced' },
    ],
    ...overrides,
  };
  await database.unscoped.insert(agencies).values(agency);
  return agency;
}

/** Creates a signed-in user, by default a driver, whose password is `TEST_PASSWORD`. */
export async function createTestUser(
  { database, tokens }: FixtureContext,
  agencyId: string,
  overrides: Partial<typeof users.$inferInsert> = {},
) {
  const employeeId = overrides.employeeId ?? createUniqueName('E');
  const user = {
    agencyId,
    id: randomUUID(),
    employeeId,
    normalizedEmployeeId: normalizeEmployeeId(employeeId),
    displayName: 'Dana Reyes',
    role: 'driver' as const,
    passwordHash: await testPasswordHash,
    mustSetPassword: false,
    ...overrides,
  };
  const session = await database.withAgency(agencyId, async (transaction) => {
    await transaction.insert(users).values(user);
    return createSession(transaction, user.id);
  });
  return { ...user, ...(await tokens.signTokenPair(session)) };
}

/** Creates a vehicle with a type of its own. */
export async function createTestVehicle(
  { database }: Pick<FixtureContext, 'database'>,
  agencyId: string,
  typeOverrides: Partial<typeof vehicleTypes.$inferInsert> = {},
) {
  const type = {
    id: randomUUID(),
    name: createUniqueName('Bus'),
    energyKind: 'fuel' as const,
    heightM: 3.3,
    widthM: 2.55,
    lengthM: 12,
    weightT: 18,
    ...typeOverrides,
  };
  const vehicle = { id: randomUUID(), fleetNumber: createUniqueName('V'), typeId: type.id };
  await database.withAgency(agencyId, async (transaction) => {
    await transaction.insert(vehicleTypes).values(type);
    await transaction.insert(vehicles).values(vehicle);
  });
  return { ...vehicle, typeName: type.name };
}
