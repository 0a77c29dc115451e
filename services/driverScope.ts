import type { DriverApi } from '@/api/driverApi';
import type { Agency, User } from '@/api/types';
import type { Database } from '@/database/database';

import type { ServiceDependencies } from './dependencies';
import type { Notices } from './notices';
import type { Outbox } from './sync/outbox';

/** What every service of one signed-in driver is built from. */
export interface DriverScope extends ServiceDependencies {
  driver: User;
  getAgency(): Agency;
  api: DriverApi;
  database: Database;
  outbox: Outbox;
  notices: Notices;
}
