import { randomBytes } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { connectDatabase, RESTRICTED_ROLE } from '../../src/database/database.js';
import { getDriverError } from '../../src/database/errors.js';
import { migrateDatabase } from '../../src/database/migrations.js';
import { vehicles } from '../../src/vehicles/tables.js';
import { createTestAgency, createTestVehicle } from '../support/fixtures.js';
import { createPopulatedAgency } from '../support/operations.js';
import { createTemporaryDatabase, executeOnCluster } from '../support/postgres.js';
import { useTestServer } from '../support/testServer.js';

const AGENCY_SETTING = `(NULLIF(current_setting('app.agency_id'::text, true), ''::text))::uuid`;
const server = await useTestServer();
const pool = server.database.unscoped.$client;
const owner = await createPopulatedAgency(server);
const otherAgency = await createTestAgency(server);

const { rows: tables } = await pool.query<{ name: string; hasRowSecurity: boolean }>(
  `select tablename as name, rowsecurity as "hasRowSecurity" from pg_tables
   where schemaname = 'public' order by name`,
);

test.each(tables)('$name has agency_id and its policy', async ({ name, hasRowSecurity }) => {
  const agencyColumn = name === 'agencies' ? 'id' : 'agency_id';

  const { rows: policies } = await pool.query(
    'select cmd, qual, with_check from pg_policies where tablename = $1',
    [name],
  );

  expect(hasRowSecurity).toBe(true);
  expect(policies).toEqual([
    { cmd: 'ALL', qual: `(${agencyColumn} = ${AGENCY_SETTING})`, with_check: null },
  ]);
});

test('every foreign key between agency tables includes agency_id', async () => {
  const { rows } = await pool.query(
    `select conname from pg_constraint
     where contype = 'f' and pg_get_constraintdef(oid) not like 'FOREIGN KEY (agency_id%'`,
  );

  expect(rows).toEqual([]);
});

test('the restricted role can reach no schema but public', async () => {
  const { rows } = await pool.query(
    `select distinct schemaname from pg_tables
     where schemaname not in ('pg_catalog', 'information_schema')
       and has_schema_privilege($1, schemaname, 'usage')`,
    [RESTRICTED_ROLE],
  );

  expect(rows).toEqual([{ schemaname: 'public' }]);
});

test.each(tables.filter(({ name }) => name !== 'agencies'))(
  "an unfiltered query of $name returns no other agency's rows",
  async ({ name }) => {
    const rowCount = await server.database.withAgency(otherAgency.id, (transaction) =>
      transaction.$count(sql`${sql.identifier(name)}`),
    );

    expect(rowCount).toBe(0);
  },
);

test('a transaction cannot write a row for another agency', async () => {
  const vehicle = { agencyId: owner.agency.id, fleetNumber: '1', typeId: owner.vehicle.typeId };

  const error = await server.database
    .withAgency(otherAgency.id, (transaction) => transaction.insert(vehicles).values(vehicle))
    .catch(getDriverError);

  expect(error).toMatchObject({ message: expect.stringContaining('row-level security') });
});

test('an owner with CREATEROLE and no superuser rights migrates and is isolated too', async () => {
  const role = `runcard_test_${randomBytes(6).toString('hex')}`;
  const temporaryDatabase = await createTemporaryDatabase();
  await executeOnCluster(`create role ${role} login createrole password '${role}'`);
  // From PostgreSQL 16, CREATEROLE administers only the roles that it created itself.
  await executeOnCluster(`do $$ begin
    if current_setting('server_version_num')::int >= 160000 then
      execute 'grant ${RESTRICTED_ROLE} to ${role} with admin true, set false';
    end if; end $$`);
  await executeOnCluster(`alter database ${temporaryDatabase.name} owner to ${role}`);
  const url = Object.assign(new URL(temporaryDatabase.url), { username: role, password: role });
  const database = await connectDatabase(url.href);
  onTestFinished(async () => {
    await database.close();
    await temporaryDatabase.drop();
    await executeOnCluster(`drop role ${role}`);
  });

  await migrateDatabase(database);
  const agency = await createTestAgency({ database });
  const ownVehicle = await createTestVehicle({ database }, agency.id);
  await createTestVehicle({ database }, (await createTestAgency({ database })).id);

  const visibleVehicles = await database.withAgency(agency.id, (transaction) =>
    transaction.select().from(vehicles),
  );
  expect(visibleVehicles).toMatchObject([{ id: ownVehicle.id }]);
});
