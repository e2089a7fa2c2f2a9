import { ApiError } from '@rackmates/core/models/errors';
import { MAX_IMAGE_EDGE_PX, MAX_IMAGE_PIXELS } from '@rackmates/core/models/limits';
import type { MediaSize } from '@rackmates/core/models/media';
import { Mutex } from 'async-mutex';
import sharp, { type Metadata } from 'sharp';

/** `full` holds a 1080×1920 story image unscaled. */
const MAX_EDGE_PX: Record<MediaSize, number> = { full: 1920, thumbnail: 800 };
const JPEG_QUALITY = 82;
/** A progressive or interlaced image is decoded whole, at up to 8 bytes a pixel. */
const MAX_PROGRESSIVE_IMAGE_PIXELS = MAX_IMAGE_PIXELS / 2;

/** Bounds the decoders' memory, and leaves the other libuv threads to password hashes and files. */
const encodingMutex = new Mutex();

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

function assertAtMost(value: number, maxValue: number, unit: string): void {
  if (value <= maxValue) return;
  throw new ApiError(
    'image_too_large',
    `file must have at most ${maxValue} ${unit}, received ${value}`,
  );
}

function assertDimensions({ width, height, isProgressive }: Metadata): void {
  assertAtMost(
    width * height,
    isProgressive ? MAX_PROGRESSIVE_IMAGE_PIXELS : MAX_IMAGE_PIXELS,
    'pixels',
  );
  // The decoder's line buffers grow with the width, whatever the height.
  assertAtMost(Math.max(width, height), MAX_IMAGE_EDGE_PX, 'pixels per edge');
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
  // This reads only the header, so that an oversized image is refused before it is decoded.
  const readMetadata = async (): Promise<Metadata> =>
    sharp(content, { limitInputPixels: false }).metadata();
  assertDimensions(await readMetadata().catch(rejectInvalidImage));
  return encodingMutex.runExclusive(async () => {
    const full = await encodeJpeg(content, 'full').catch(rejectInvalidImage);
    return { full, thumbnail: await encodeJpeg(full, 'thumbnail') };
  });
}
