import type { Request } from 'express';
import { invalid } from '../platform/errors';
import { readTracks, type TrackFile } from '../tracks/readTracks';
import { refuseLargeFile } from '../tracks/text';

/** Reads a request's body as it arrives. */
export async function readUpload(request: Request, limit: { bytes: number; tracks: number }): Promise<TrackFile> {
  try {
    refuseLargeFile(Number(request.headers['content-length'] ?? 0), limit.bytes);
    return await readTracks(request.iterator({ destroyOnReturn: false }), limit);
  } catch (error) {
    throw request.readableAborted ? invalid('The upload was interrupted. Try again') : error;
  } finally {
    // Phones read a refusal only once they have sent the rest of the file.
    request.resume();
  }
}
