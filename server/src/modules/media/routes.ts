import { ApiError } from '@rackmates/core/models/errors';
import { MAX_IMAGE_BYTES } from '@rackmates/core/models/limits';
import { mediaRoutes } from '@rackmates/core/models/media';
import type { FastifyRequest } from 'fastify';
import type { Router } from '../../infrastructure/http/router';
import type { MediaService } from './service';

const IMAGE_HEADERS = {
  'content-type': 'image/jpeg',
  'cache-control': 'private, max-age=86400, immutable',
  // A cached image must not outlive the session that was allowed to read it.
  vary: 'Authorization, Origin',
};

async function readUploadedFile(request: FastifyRequest): Promise<Buffer> {
  try {
    const file = await request.file();
    if (file) return await file.toBuffer();
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      throw new ApiError('image_too_large', `file must be at most ${MAX_IMAGE_BYTES} bytes`);
    }
  }
  throw new ApiError('invalid_input', 'body must be multipart/form-data with exactly one file');
}

export function registerMediaRoutes(
  { addRoute }: Router,
  { media }: { media: MediaService },
): void {
  addRoute(mediaRoutes.uploadMedia, async ({ userId, params, request }) =>
    media.uploadMedia(userId, params.mediaId, await readUploadedFile(request)),
  );

  addRoute(mediaRoutes.getMedia, async ({ userId, params, query, reply }) => {
    const content = await media.readMedia(userId, params.mediaId, query.size ?? 'full');
    reply.headers(IMAGE_HEADERS);
    return content;
  });
}
