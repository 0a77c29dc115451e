import sharp from 'sharp';
import { ProblemError } from '../http/problem.js';

const MAX_EDGE_PX = 1600;
const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

/** Throws 422 unless `bytes` are a complete JPEG within the size limit. */
export async function assertValidJpeg(bytes: Buffer): Promise<void> {
  // Checked first, so that no other format's decoder sees an upload.
  if (!bytes.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) throwInvalidJpegError();

  const image = sharp(bytes);
  const { width, height } = await image.metadata().catch(throwInvalidJpegError);
  if (Math.max(width, height) > MAX_EDGE_PX) {
    const detail = `The photo is ${width} × ${height} px; the limit is ${MAX_EDGE_PX} px per edge.`;
    throw new ProblemError(422, 'invalid_photo', detail);
  }
  // Only a full decode detects a truncated file.
  await image.raw().toBuffer().catch(throwInvalidJpegError);
}

function throwInvalidJpegError(): never {
  throw new ProblemError(422, 'invalid_photo', 'The photo is not a complete JPEG.');
}
