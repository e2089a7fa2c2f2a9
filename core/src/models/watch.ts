import { z } from 'zod';
import { idSchema } from './primitives';

/**
 * The protocol between phone and watch. `mobile/targets/watch/WatchProtocol.swift` mirrors it.
 * Property lists have no null, and the transport overwrites the key `id`, so neither is used.
 */
export const WATCH_PROTOCOL_VERSION = 1;

const protocolVersionSchema = z.literal(WATCH_PROTOCOL_VERSION);

/** The phone formats the labels, in the user's unit. */
export const watchSetSchema = z.object({
  setId: idSchema,
  exerciseName: z.string(),
  setLabel: z.string(),
  /** The weight and reps, or any of weight, distance and time. */
  valueLabel: z.string(),
  /** Present for a set that a split planned. */
  targetLabel: z.string().optional(),
  /** Present for a distance with a time. */
  paceLabel: z.string().optional(),
  /** The rest that follows the set; 0 inside a superset round. */
  restSec: z.number(),
});
export type WatchSet = z.infer<typeof watchSetSchema>;

/** Phone to watch: the whole state, with every remaining set so that the watch works while disconnected. */
export const watchContextSchema = z.object({
  protocolVersion: protocolVersionSchema,
  status: z.enum(['disabled', 'idle', 'active']),
  /** The current set first. */
  remainingSets: z.array(watchSetSchema),
  /** Milliseconds since the Unix epoch; 0 without a timer. */
  restEndsAt: z.number(),
  handledCommandIds: z.array(z.string()),
});
export type WatchContext = z.infer<typeof watchContextSchema>;

/** Watch to phone. It is resent until a context acknowledges it, so it can arrive twice or late. */
export const watchCommandSchema = z.object({
  protocolVersion: protocolVersionSchema,
  type: z.literal('markSetDone'),
  commandId: z.string().max(64),
  setId: idSchema,
  /** Milliseconds since the Unix epoch, by the watch's clock. */
  completedAt: z.number(),
});
export type WatchCommand = z.infer<typeof watchCommandSchema>;
