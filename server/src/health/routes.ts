import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { defineRoute } from '../http/route.js';

export const HEALTH_PATH = '/health';

export const healthRoutes = [
  defineRoute({
    method: 'get',
    path: HEALTH_PATH,
    operationId: 'getHealth',
    summary: 'Readiness: 200 while the database answers, otherwise 503',
    access: 'public',
    response: z.object({ status: z.literal('ok') }).meta({ id: 'Health' }),
    async handle({ dependencies }) {
      await dependencies.database.unscoped.execute(sql`select 1`);
      return { status: 'ok' as const };
    },
  }),
];
