import type { TestProject } from 'vitest/node';

import { startTemporaryStack, type DemoStack } from '@/dev/stack/temporaryStack';

declare module 'vitest' {
  interface ProvidedContext {
    stack: DemoStack;
  }
}

export async function setup(project: TestProject) {
  const { stack, stop } = await startTemporaryStack();
  project.provide('stack', stack);
  return stop;
}
