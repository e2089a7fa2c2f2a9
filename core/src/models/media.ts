import { z } from 'zod';
import { defineRoute } from './api';
import { idSchema } from './primitives';

export const mediaSizeSchema = z.enum(['full', 'thumbnail']);
export type MediaSize = z.infer<typeof mediaSizeSchema>;

/** URLs are relative to the server and need the session token in the `Authorization` header. */
const mediaSchema = z.object({ id: idSchema, url: z.string(), thumbnailUrl: z.string() });
export type Media = z.infer<typeof mediaSchema>;

const mediaParamsSchema = z.object({ mediaId: idSchema });

export const mediaRoutes = {
  uploadMedia: defineRoute({
    method: 'PUT',
    path: '/v1/media/:mediaId',
    summary: 'Upload one JPEG, PNG or WebP file as multipart/form-data',
    workload: 'upload',
    params: mediaParamsSchema,
    response: mediaSchema,
  }),
  getMedia: defineRoute({
    method: 'GET',
    path: '/v1/media/:mediaId',
    summary: 'Get an own image, or one that is shared with the user, as image/jpeg',
    params: mediaParamsSchema,
    query: z.object({ size: mediaSizeSchema.optional() }),
    response: z.string().meta({ contentMediaType: 'image/jpeg' }),
  }),
};
