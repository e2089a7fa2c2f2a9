import { z } from 'zod';
import { STICKER_IDS } from '../catalog/stickers';
import { defineRoute, emptyResponseSchema, type EventPayloads } from './api';
import { exerciseSchema } from './exercises';
import { MAX_CAPTION_LENGTH, MAX_SONG_TEXT_LENGTH, MAX_STICKERS_PER_CARD } from './limits';
import {
  createNumberSchema,
  createTextSchema,
  editTimesSchema,
  idSchema,
  localDateSchema,
  revisionSchema,
  timestampSchema,
} from './primitives';
import { refuseSlurs } from './sharedText';
import { withFallback } from './tolerantParsing';
import { publicUserSchema } from './users';
import { setEntrySchema, setValuesSchema, workoutBlockSchema } from './workouts';

export const MIN_STICKER_SCALE = 0.5;
export const MAX_STICKER_SCALE = 3;

const placedStickerSchema = z.object({
  id: z.enum(STICKER_IDS),
  /** The centre, as a fraction of the card's width and height. */
  x: createNumberSchema(0, 1),
  y: createNumberSchema(0, 1),
  scale: createNumberSchema(MIN_STICKER_SCALE, MAX_STICKER_SCALE),
  /** Degrees clockwise. */
  rotation: createNumberSchema(-180, 180),
});
export type PlacedSticker = z.infer<typeof placedStickerSchema>;

export const songSchema = z.object({
  songTitle: createTextSchema(0, MAX_SONG_TEXT_LENGTH),
  songArtist: createTextSchema(0, MAX_SONG_TEXT_LENGTH),
});
export type Song = z.infer<typeof songSchema>;

export const backdropIdSchema = z.enum([
  'plate',
  'waves',
  'sunrise',
  'night',
  'summit',
  'track',
  'knurl',
  'pulse',
]);
export type BackdropId = z.infer<typeof backdropIdSchema>;

/** What the author adds to the stats. Later stickers cover earlier ones. */
export const cardDecorationSchema = songSchema.extend({
  selfieMediaId: idSchema.nullable(),
  stickers: z.array(placedStickerSchema).max(MAX_STICKERS_PER_CARD),
  caption: createTextSchema(0, MAX_CAPTION_LENGTH),
  /** Without it, the card's id selects the backdrop. */
  backdropId: withFallback(backdropIdSchema, 'plate').optional(),
});
export type CardDecoration = z.infer<typeof cardDecorationSchema>;

export const EMPTY_DECORATION: CardDecoration = {
  selfieMediaId: null,
  stickers: [],
  caption: '',
  songTitle: '',
  songArtist: '',
};

const cardExerciseSchema = exerciseSchema
  .pick({ id: true, name: true, trackingType: true })
  .extend({ topSet: setValuesSchema.nullable(), isRecord: z.boolean() });
export type CardExercise = z.infer<typeof cardExerciseSchema>;

/** The set that a card without a selfie shows in large type. */
const cardHighlightSchema = exerciseSchema
  .pick({ name: true, trackingType: true })
  .extend({ set: setValuesSchema, isRecord: z.boolean() });
export type CardHighlight = z.infer<typeof cardHighlightSchema>;

const cardStatsSchema = z.object({
  name: z.string(),
  /** The start date in the workout's own time zone. */
  date: localDateSchema,
  durationSec: z.number(),
  volumeKg: z.number(),
  setCount: z.number().int(),
  exerciseCount: z.number().int(),
  /** A bounded selection; `exerciseCount` counts all of them. */
  exercises: z.array(cardExerciseSchema),
  highlight: cardHighlightSchema.nullable(),
  /** Present for a workout of a joined group, whose members `listCardPartners` returns. */
  isJoined: z.boolean().optional(),
});
export type CardStats = z.infer<typeof cardStatsSchema>;

export const doneSetSchema = setEntrySchema
  .omit({
    order: true,
    done: true,
    untickCount: true,
    tickId: true,
    target: true,
    completedAt: true,
    updatedAt: true,
  })
  .extend({ isRecord: z.boolean() });
export type DoneSet = z.infer<typeof doneSetSchema>;

const cardBlockSchema = workoutBlockSchema
  .pick({ id: true, note: true, supersetGroup: true })
  .extend({
    exercise: exerciseSchema,
    sets: z.array(doneSetSchema),
  });
export type CardBlock = z.infer<typeof cardBlockSchema>;

/** The part of a card that is stored; the rest is derived from its workout. */
export const cardStateSchema = z.object({
  /** The id of the workout. */
  id: idSchema,
  /** Only the author reads a card that is not `posted`. `deleted` and `imported` are final. */
  status: z.enum(['draft', 'posted', 'deleted', 'imported']),
  decoration: cardDecorationSchema,
  /** The client time of the decoration; 0 while there is none. */
  updatedAt: timestampSchema,
  revision: revisionSchema,
});
export type CardState = z.infer<typeof cardStateSchema>;

/** Notes are empty unless the reader is the author. */
const cardSchema = cardStateSchema.extend({
  author: publicUserSchema.pick({ id: true, displayName: true }),
  stats: cardStatsSchema,
  note: z.string(),
  blocks: z.array(cardBlockSchema),
});
export type Card = z.infer<typeof cardSchema>;

export const cardPostSchema = z.object({
  kind: z.literal('card'),
  stats: cardStatsSchema,
  decoration: cardDecorationSchema,
});
export type CardPostContent = z.infer<typeof cardPostSchema>;

export const newCaptionSchema = refuseSlurs(cardDecorationSchema.shape.caption);

const cardInputSchema = z.object({
  /** `null` posts the stats alone and keeps any decoration that the card has. */
  decoration: cardDecorationSchema.extend({ caption: newCaptionSchema }).nullable(),
  updatedAt: timestampSchema,
  /** The revision of the card that was edited. */
  revision: revisionSchema.optional(),
  ...editTimesSchema.shape,
});
export type CardInput = z.infer<typeof cardInputSchema>;

const storyImageInputSchema = z.object({
  mediaId: idSchema,
  /** The version that the image shows. An image of any other version is not kept. */
  cardUpdatedAt: timestampSchema,
});
export type StoryImageInput = z.infer<typeof storyImageInputSchema>;

export const cardEventSchemas = {
  /** Sent to the author and their crew-mates when a card is posted, edited or deleted. */
  'card:update': z.object({ authorId: idSchema, cardIds: z.array(idSchema) }),
};
export type CardEvents = EventPayloads<typeof cardEventSchemas>;

const cardParamsSchema = z.object({ cardId: idSchema });

export const cardRoutes = {
  getCard: defineRoute({
    method: 'GET',
    path: '/v1/cards/:cardId',
    summary: "Get the card of an own finished workout, or a crew-mate's posted card",
    params: cardParamsSchema,
    response: cardSchema,
  }),
  listCardPartners: defineRoute({
    method: 'GET',
    path: '/v1/cards/:cardId/partners',
    summary: "List who trained with the author of an own workout, or of a crew-mate's posted card",
    params: cardParamsSchema,
    response: z.object({ userIds: z.array(idSchema) }),
  }),
  postCard: defineRoute({
    method: 'PUT',
    path: '/v1/cards/:cardId',
    summary: "Post a card to the author's crews, or edit a posted one",
    params: cardParamsSchema,
    body: cardInputSchema,
    response: cardStateSchema,
  }),
  deleteCard: defineRoute({
    method: 'DELETE',
    path: '/v1/cards/:cardId',
    summary: 'Delete a card with its posts and media, and keep the workout',
    params: cardParamsSchema,
    response: cardStateSchema,
  }),
  saveStoryImage: defineRoute({
    method: 'PUT',
    path: '/v1/cards/:cardId/story-image',
    summary: 'Attach an uploaded story image to a posted card',
    params: cardParamsSchema,
    body: storyImageInputSchema,
    response: emptyResponseSchema,
  }),
};
