import { eq } from 'drizzle-orm';

import type { Database } from './database';
import { settings } from './schema';

/** One typed value in the `settings` table. */
export function createSetting<Value>(database: Database, key: string) {
  return {
    async readValue(): Promise<Value | null> {
      const [row] = await database.read((queries) =>
        queries.select().from(settings).where(eq(settings.key, key)),
      );
      return row ? (row.value as Value) : null;
    },

    writeValue(value: Value): Promise<boolean> {
      return database.write((queries) =>
        queries
          .insert(settings)
          .values({ key, value })
          .onConflictDoUpdate({ target: settings.key, set: { value } }),
      );
    },
  };
}
