// Checks as much of the Android and iOS builds as is possible without their SDKs.
import { findNativeProjectProblems } from './nativeProjects';
import { findBundleProblems } from './phoneBundles';
import { runCheck } from './projectCopy';

runCheck(
  async () => [...(await findNativeProjectProblems()), ...(await findBundleProblems())],
  'The native projects and both bundles are as expected.',
);
