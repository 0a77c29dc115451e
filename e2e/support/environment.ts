import type { DemoStack } from '@/dev/stack/temporaryStack';

export interface TestEnvironment {
  previewUrl: string;
  stack: DemoStack;
}

/** Playwright's workers are processes that inherit the global setup's environment variables. */
export function publishEnvironment(environment: TestEnvironment): void {
  process.env.RUNCARD_TEST_ENVIRONMENT = JSON.stringify(environment);
}

export function readEnvironment(): TestEnvironment {
  return JSON.parse(process.env.RUNCARD_TEST_ENVIRONMENT!) as TestEnvironment;
}
