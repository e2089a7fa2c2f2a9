import { MAX_IMAGE_BYTES } from '@rackmates/core/models/limits';
import type { FastifyInstance } from 'fastify';

/** POST /dev/ocr takes a JPEG as its body and answers with the lines of text in it. */
export function registerOcrRoute(http: FastifyInstance): void {
  // The plugin's scope keeps the body parser away from the production routes.
  void http.register((scope, _options, done) => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('image/jpeg', { parseAs: 'buffer' }, (_request, body, onParsed) =>
      onParsed(null, body),
    );
    scope.post<{ Body: Buffer }>(
      '/dev/ocr',
      { schema: { hide: true }, bodyLimit: MAX_IMAGE_BYTES },
      async ({ body }) => {
        const { recognizeImage } = await import('./tesseractOcr');
        return recognizeImage(body);
      },
    );
    done();
  });
}
