import { createTypedClient, requireData, type TypedClient } from '../dispatch/typedClient';
import type { PreviewConfig } from '../preview/previewConfig';
import { ASSIGNED_DRIVER, DISPATCHER, NEW_DRIVER, UNASSIGNED_DRIVER } from './logins';
import { issueTemporaryPassword, seedUser, type Stack } from './seedAgency';

/** Assigns the block with the given ID or, by default, the first one that has trips left today. */
export async function assignBlock(dispatcher: TypedClient, driverId: string, blockId?: string) {
  const blocks = await requireData(dispatcher.GET('/blocks'));
  const candidates = blocks.filter(({ id }) => id === (blockId ?? id));
  const block = candidates.find(({ endsAt }) => Date.parse(endsAt) > Date.now()) ?? candidates[0];
  if (!block) throw new Error(`No block${blockId ? ` with ID ${blockId}` : ''} runs today.`);
  const body = { driverId, blockId: block.id, serviceDate: block.serviceDate };
  await requireData(dispatcher.POST('/dispatch/assignments', { body }));
  return block;
}

/** Creates the development accounts, or restores their passwords. */
export async function seedDemoLogins(
  stack: Stack,
  agencyCode: string,
  blockId?: string,
): Promise<Pick<PreviewConfig, 'agency' | 'driverLogins' | 'dispatcherLogin'>> {
  const [{ agency, user }, temporaryPassword] = await Promise.all([
    seedUser(stack, { ...ASSIGNED_DRIVER, agencyCode, role: 'driver' }),
    issueTemporaryPassword(stack, { ...NEW_DRIVER, agencyCode, role: 'driver' }),
    seedUser(stack, { ...UNASSIGNED_DRIVER, agencyCode, role: 'driver' }),
    seedUser(stack, { ...DISPATCHER, agencyCode, role: 'dispatcher' }),
  ]);
  const block = await assignBlock(createTypedClient(stack.serverUrl, DISPATCHER), user.id, blockId);
  return {
    agency,
    dispatcherLogin: DISPATCHER,
    driverLogins: [
      { ...ASSIGNED_DRIVER, note: `assigned to ${block.name}` },
      { ...UNASSIGNED_DRIVER, note: 'no assignment' },
      { ...NEW_DRIVER, password: temporaryPassword, note: 'first sign-in' },
    ],
  };
}
