import type { TestProject } from 'vitest/node';
import { createMigratedDatabase } from './postgres.js';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseName: string;
  }
}

/** Migrates once per run; each test file clones the result. */
export async function setup(project: TestProject) {
  const template = await createMigratedDatabase();
  project.provide('templateDatabaseName', template.name);
  return template.drop;
}
