import { eq } from 'drizzle-orm';

import type { Photo } from '@/database/documents';
import { outbox } from '@/database/schema';
import type { DriverScope } from '@/services/driverScope';

import { getRejectionReason } from './rejection';
import type { UploadOutcome } from './uploadLoop';

/** Resolves to null when the upload should be tried again. */
async function sendPhoto({ api, fileStorage }: DriverScope, photo: Photo) {
  const jpeg = await fileStorage.readBytes(photo.fileName);
  if (!jpeg)
    return { status: 'rejected', reason: 'The photo is no longer on this device.' } as const;
  const result = await api.putPhoto(photo.id, jpeg);
  if (result.isOk) return { status: 'accepted', reason: null } as const;
  const reason = getRejectionReason(result.failure);
  return reason === null ? null : ({ status: 'rejected', reason } as const);
}

export async function uploadPhoto(scope: DriverScope): Promise<UploadOutcome> {
  const [row] = await scope.outbox.readPending(eq(outbox.type, 'photo'), 1);
  if (row?.record.type !== 'photo') return 'idle';
  const outcome = await sendPhoto(scope, row.record.data);
  return outcome && (await scope.outbox.settleRows([row], [outcome])) ? 'more' : 'failed';
}
