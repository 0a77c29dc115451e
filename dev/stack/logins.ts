import type { Login } from '../preview/previewConfig';

/** The password of every development and test account. */
export const DEMO_PASSWORD = 'runcard-demo';

export const ASSIGNED_DRIVER: Login = {
  employeeId: '4417',
  name: 'Dana Whitfield',
  password: DEMO_PASSWORD,
};

/** Route 12, the demo town's loop. */
export const DEMO_BLOCK_ID = '12A';

export const UNASSIGNED_DRIVER: Login = {
  employeeId: '4502',
  name: 'Marcus Oyelaran',
  password: DEMO_PASSWORD,
};

/** Gets a new temporary password on each run, to show the first sign-in. */
export const NEW_DRIVER = { employeeId: '4630', name: 'Priya Raman' };

export const DISPATCHER: Login = {
  employeeId: 'D100',
  name: 'Elena Kovacs',
  password: DEMO_PASSWORD,
};
