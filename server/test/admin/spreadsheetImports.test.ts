import { beforeEach, describe, expect, test } from 'vitest';
import { users } from '../../src/auth/tables.js';
import { checklistItems } from '../../src/checklists/tables.js';
import type { Assignment } from '../../src/schedule/schemas.js';
import { vehicles } from '../../src/vehicles/tables.js';
import { createAdministeredAgency } from '../support/adminCli.js';
import { createTestUser } from '../support/fixtures.js';
import { useTestServer } from '../support/testServer.js';

const server = await useTestServer();
let admin: Awaited<ReturnType<typeof createAdministeredAgency>>;
beforeEach(async () => {
  admin = await createAdministeredAgency(server);
});

function selectRows(table: typeof users | typeof vehicles | typeof checklistItems) {
  return server.database.withAgency(admin.agency.id, (it) =>
    it.select().from(table).orderBy(table.id),
  );
}

describe('import-drivers', () => {
  const importDrivers = (...rows: string[]) =>
    admin.importCsv('import-drivers', ['employee_id,name', ...rows]);

  test('gives each new driver a different temporary password', async () => {
    const { created } = await importDrivers('1,Al', '2,Bo');

    expect(created[0].temporaryPassword).not.toBe(created[1].temporaryPassword);
  });

  test('changes nothing and shows no password the second time', async () => {
    await importDrivers('1,Al');
    const expectedRows = await selectRows(users);

    expect(await importDrivers('1,Al')).toMatchObject({ unchangedCount: 1, created: [] });
    expect(await selectRows(users)).toEqual(expectedRows);
  });

  test('renames a known driver without enabling them or changing their password', async () => {
    await admin.run('disable-user', '--employee-id', '0042');
    const [user] = await selectRows(users);

    await importDrivers('0042,Dana Ruiz');

    expect(await selectRows(users)).toEqual([{ ...user, displayName: 'Dana Ruiz' }]);
  });

  test('refuses an ID that has lost its leading zeros, and creates nobody', async () => {
    await expect(importDrivers('1,Al', '42,Dana Reyes')).rejects.toThrow(
      'line 3, column employee_id: "42" differs from the existing "0042" only in leading zeros',
    );
    expect(await selectRows(users)).toHaveLength(1);
  });

  test('keeps 42 and 0042 apart when the file lists both', async () => {
    expect(await importDrivers('0042,Dana Reyes', '42,Al')).toMatchObject({ createdCount: 1 });
  });

  test('refuses one ID with two names', async () => {
    await expect(importDrivers('e1,Al', 'E1,Bo')).rejects.toThrow('"E1" is also on line 2');
  });

  test("refuses a dispatcher's ID", async () => {
    await createTestUser(server, admin.agency.id, { employeeId: 'D1', role: 'dispatcher' });

    await expect(importDrivers('D1,Al')).rejects.toThrow('"D1" belongs to a dispatcher');
  });
});

describe('import-vehicles', () => {
  const importVehicles = (...rows: string[]) =>
    admin.importCsv('import-vehicles', [
      'Fleet number;Type;Energy;Height (m);Width (m);Length (m);Weight (t)',
      ...rows,
    ]);

  test("gathers a type's dimensions from its rows, with decimal commas and units", async () => {
    const { types } = await importVehicles('07;Decker;Electric;4,4 m;;;', '08;decker;;;2.5;11;19t');

    expect(types).toMatchObject([
      {
        name: 'Decker',
        energyKind: 'electric',
        heightM: 4.4,
        widthM: 2.5,
        lengthM: 11,
        weightT: 19,
      },
    ]);
  });

  test('gives a new type the standard checklist', async () => {
    const { types } = await importVehicles('07;Decker');

    expect(await admin.get(`/checklists?vehicleType=${types[0].id}`)).toHaveLength(14);
  });

  test('names the columns for which a new type gets defaults', async () => {
    const { types } = await importVehicles('07;Decker;diesel;;2.5;11;');

    expect(types[0].defaultedColumns).toEqual(['height_m', 'weight_t']);
  });

  test('needs only fleet numbers', async () => {
    await admin.importCsv('import-vehicles', ['fleet_number', '007']);

    expect(await admin.get('/vehicles')).toMatchObject([
      { fleetNumber: '007', typeName: 'Standard bus' },
    ]);
  });

  test('keeps what a later file leaves out', async () => {
    await importVehicles('07;Decker;electric;4.4');

    const { types } = await importVehicles('07');

    expect(types).toMatchObject([{ name: 'Decker', heightM: 4.4, change: 'unchanged' }]);
  });

  test('moves a vehicle to another type without returning it to service', async () => {
    await importVehicles('07;Decker');
    await server.database.withAgency(admin.agency.id, (transaction) =>
      transaction.update(vehicles).set({ status: 'out_of_service' }),
    );

    await importVehicles('07;Coach');

    expect(await admin.get('/vehicles')).toMatchObject([
      { typeName: 'Coach', status: 'out_of_service' },
    ]);
  });

  test('changes nothing the second time', async () => {
    await importVehicles('07;Decker;electric;4.4');
    const expectedRows = await selectRows(vehicles);

    expect(await importVehicles('07;Decker;electric;4.4')).toMatchObject({ unchangedCount: 1 });
    expect(await selectRows(vehicles)).toEqual(expectedRows);
  });

  test('refuses two heights for one type', async () => {
    await expect(importVehicles('07;Bus;;3.1', '08;Bus;;4.4')).rejects.toThrow(
      'line 3, column height_m: found 4.4, but type "Bus" has 3.1',
    );
  });

  test('refuses a footnote instead of making it a vehicle', async () => {
    await expect(importVehicles('07;Bus', 'Checked in May')).rejects.toThrow('line 3, column type');
  });

  test('refuses a height in feet', async () => {
    await expect(importVehicles('07;Bus;;10.5')).rejects.toThrow('a number from 1 to 5 (m)');
  });
});

describe('import-checklist', () => {
  const importChecklist = (...rows: string[]) =>
    admin.importCsv('import-checklist', ['vehicle_type,item,critical', ...rows]);

  test("replaces a type's items, in file order", async () => {
    await importChecklist('standard bus,Horn,no', 'Standard Bus,Brakes,YES', 'Standard bus,Seats,');

    expect(await admin.get('/checklists')).toMatchObject([
      { label: 'Horn', critical: false },
      { label: 'Brakes', critical: true },
      { label: 'Seats', critical: false },
    ]);
  });

  test('applies a row for "all" to every type', async () => {
    await admin.importCsv('import-vehicles', ['fleet_number,type', '1,Coach']);

    const { checklists } = await importChecklist('all,Brakes,yes', 'Coach,Luggage doors,no');

    expect(checklists).toMatchObject([
      { vehicleType: 'Coach', itemCount: 2 },
      { vehicleType: 'Standard bus', itemCount: 1 },
    ]);
  });

  test('keeps the ID of an item that stays', async () => {
    await importChecklist('all,Horn,no');
    const [horn] = await selectRows(checklistItems);

    await importChecklist('all,Brakes,yes', 'all,Horn,yes');

    expect(await selectRows(checklistItems)).toContainEqual({ ...horn, critical: true, order: 1 });
  });

  test('changes nothing the second time', async () => {
    await importChecklist('all,Horn,no');

    expect((await importChecklist('all,Horn,no')).checklists).toMatchObject([{ isChanged: false }]);
  });

  test('refuses an unknown type and lists the known ones', async () => {
    await expect(importChecklist('Tram,Bell,no')).rejects.toThrow('Use "Standard bus" or "all"');
  });

  test('refuses a critical value that it does not know', async () => {
    await expect(importChecklist('all,Brakes,ja')).rejects.toThrow(
      'expected yes or no, found "ja"',
    );
  });
});

describe('import-assignments', () => {
  const ASSIGNMENTS_URL = '/assignments?date=2026-01-15';
  const importAssignments = (...rows: string[]) =>
    admin.importCsv('import-assignments', ['employee_id,date,block', ...rows]);

  test.each(['route:R4', 'route 4', '4'])("finds a route's block as %s", async (block) => {
    await admin.importGtfs({ 'trips.txt': ['route_id,service_id,trip_id', 'R4,daily,T1'] });

    await importAssignments(`0042,2026-01-15,${block}`);

    expect(await admin.get<Assignment[]>(ASSIGNMENTS_URL)).toMatchObject([
      { block: { id: 'route:R4' } },
    ]);
  });

  test('shows an assignment to its driver only', async () => {
    await admin.importGtfs();
    await createTestUser(server, admin.agency.id, { employeeId: '7' });

    await importAssignments('7,2026-01-15,12a');

    expect(await admin.get(ASSIGNMENTS_URL)).toEqual([]);
  });

  test('changes nothing the second time', async () => {
    await admin.importGtfs();
    await importAssignments('0042,2026-01-15,12A');

    expect(await importAssignments('0042,2026-01-15,12A')).toMatchObject({ createdCount: 0 });
    expect(await admin.get(ASSIGNMENTS_URL)).toHaveLength(1);
  });

  test.each([
    ['42,2026-01-15,12A', 'line 3, column employee_id: no driver has the ID "42"'],
    ['0042,2019-01-15,12A', 'line 3, column date: the imported schedule has no service on 2019'],
    ['0042,2026-01-15,99', 'line 3, column block: no block "99" runs on 2026-01-15'],
  ])('refuses the row %s and assigns nothing', async (row, expectedMessage) => {
    await admin.importGtfs();

    await expect(importAssignments('0042,2026-01-15,12A', row)).rejects.toThrow(expectedMessage);
    expect(await admin.get(ASSIGNMENTS_URL)).toEqual([]);
  });
});
