import type { ApiFailure } from '@/api/http';

/** Statuses that describe the request's content, so that sending it again cannot help. */
const CONTENT_STATUSES = [400, 404, 409, 413, 415, 422];

export function getRejectionReason(failure: ApiFailure): string | null {
  const isRejected = failure.kind === 'refused' && CONTENT_STATUSES.includes(failure.status);
  return isRejected ? failure.detail : null;
}
