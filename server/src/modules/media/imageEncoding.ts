import { ApiError } from '@rackmates/core/models/errors';
import { MAX_IMAGE_PIXELS } from '@rackmates/core/models/limits';
import type { MediaSize } from '@rackmates/core/models/media';
import sharp from 'sharp';

/** `full` holds a 1080×1920 story image unscaled. */
const MAX_EDGE_PX: Record<MediaSize, number> = { full: 1920, thumbnail: 800 };
const JPEG_QUALITY = 82;

// No image is processed twice, so the cache would only keep uploads in memory.
sharp.cache(false);
// Untrusted input reaches only these three decoders; SVG in particular can reference other resources.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
});

function rejectInvalidImage(): never {
  throw new ApiError('invalid_image', 'file must be a complete JPEG, PNG or WebP image');
}

/** Reads only the header, so that an oversized image is refused before it is decoded. */
async function countPixels(content: Buffer): Promise<number> {
  const { width, height } = await sharp(content, { limitInputPixels: false }).metadata();
  return width * height;
}

function encodeJpeg(content: Buffer, size: MediaSize): Promise<Buffer> {
  return sharp(content, { limitInputPixels: MAX_IMAGE_PIXELS })
    .autoOrient()
    .resize(MAX_EDGE_PX[size], MAX_EDGE_PX[size], { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
}

/** Returns an upright JPEG per size. Re-encoding drops all metadata, the GPS position included. */
export async function encodeImageSizes(content: Buffer): Promise<Record<MediaSize, Buffer>> {
  const pixelCount = await countPixels(content).catch(rejectInvalidImage);
  if (pixelCount > MAX_IMAGE_PIXELS) {
    throw new ApiError(
      'image_too_large',
      `file must have at most ${MAX_IMAGE_PIXELS} pixels, received ${pixelCount}`,
    );
  }
  const [full, thumbnail] = await Promise.all([
    encodeJpeg(content, 'full'),
    encodeJpeg(content, 'thumbnail'),
  ]).catch(rejectInvalidImage);
  return { full, thumbnail };
}
