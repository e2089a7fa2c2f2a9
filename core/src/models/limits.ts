/** Input limits, shared by the app's forms and the server. Lengths count Unicode code points. */

export const MIN_DISPLAY_NAME_LENGTH = 2;
export const MAX_DISPLAY_NAME_LENGTH = 24;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;
export const MIN_BODYWEIGHT_KG = 20;
export const MAX_BODYWEIGHT_KG = 400;

/** Exercise, split, day and workout names. */
export const MAX_NAME_LENGTH = 100;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_PINNED_NOTE_LENGTH = 200;
export const MAX_WEIGHT_KG = 1000;
export const MAX_REPS = 100;
/** Of the sort key of a block or a set. */
export const MAX_ORDER = 1_000_000;
export const MAX_SET_DURATION_SEC = 86_400;
export const MAX_SET_DISTANCE_M = 1_000_000;
export const MAX_REST_SEC = 3600;
export const MAX_BLOCKS_PER_WORKOUT = 100;
export const MAX_SETS_PER_WORKOUT = 500;
export const MAX_TOMBSTONES_PER_WORKOUT = 5000;
/** Copies from two devices can each be within a workout's limits, so their merge may hold this multiple. */
export const MERGED_WORKOUT_LIMIT_FACTOR = 2;
export const MAX_SPLITS_PER_USER = 50;
export const MAX_SENT_SPLITS_PER_USER = 200;
export const MAX_DAYS_PER_SPLIT = 31;
export const MAX_ITEMS_PER_SPLIT_DAY = 50;
export const MAX_SETS_PER_SPLIT_ITEM = 50;
export const MAX_WEEKS_PER_SPLIT = 16;
export const MAX_SET_GROUPS_PER_WEEK = 20;
export const MIN_LOAD_PERCENT = 1;
export const MAX_LOAD_PERCENT = 150;
export const MAX_TRAINING_MAXES_PER_SPLIT = 200;
export const MAX_INCREMENT = { kg: 50, lb: 100 };
export const MAX_DELOAD_PERCENT = 50;
export const MAX_FAILURE_LIMIT = 5;
export const MAX_CYCLE = 1_000_000;
export const MAX_PROGRESSION_STAGES = 6;
export const MAX_REP_TABLE_ROWS = 6;
export const MAX_CUSTOM_EXERCISES = 2000;

export const MIN_CIRCUMFERENCE_CM = 10;
export const MAX_CIRCUMFERENCE_CM = 300;
export const MIN_BODY_FAT_PERCENT = 2;
export const MAX_BODY_FAT_PERCENT = 75;
export const MAX_MEASUREMENTS_PER_REQUEST = 500;
export const MAX_GOALS_PER_USER = 50;
export const MAX_PROGRESS_PHOTOS_PER_USER = 500;

export const MAX_PINNED_LIFTS = 12;
/** One for each week in which the personal goal was changed. */
export const MAX_WEEKLY_GOALS_PER_USER = 500;

export const MAX_GYMS_PER_USER = 20;
export const MAX_BARS_PER_GYM = 7;
export const MAX_PLATE_SIZES_PER_GYM = 20;
export const MAX_PLATE_PAIRS = 20;
export const MAX_DUMBBELLS_PER_GYM = 100;
/** Of one bar, plate or dumbbell, in the gym's unit. */
export const MIN_EQUIPMENT_WEIGHT = 0.1;
export const MAX_EQUIPMENT_WEIGHT = 200;

export const MAX_CREW_NAME_LENGTH = 30;
export const MAX_CREW_MEMBERS = 30;
export const MAX_CREWS_PER_USER = 5;
export const MIN_WEEKLY_GOAL = 1;
export const MAX_WEEKLY_GOAL = 14;
/** In any `AWAY_WINDOW_WEEKS` consecutive weeks. */
export const MAX_AWAY_WEEKS = 3;
export const AWAY_WINDOW_WEEKS = 13;
export const MAX_AWAY_WEEKS_AHEAD = 52;
export const MAX_MESSAGE_LENGTH = 2000;
export const MAX_PHOTOS_PER_MESSAGE = 4;
export const MAX_MENTIONS_PER_MESSAGE = 50;
export const MAX_SEARCH_TEXT_LENGTH = 100;
export const MAX_ACTIVE_CHALLENGES = 3;
export const MIN_PROGRAMME_WEEKS = 4;
export const MAX_PROGRAMME_WEEKS = 16;
export const MAX_CHALLENGE_DAYS = 28;
export const MAX_DROPS_PER_WEEK = 5;

export const MAX_LOCATION_LENGTH = 60;
export const MAX_PLANNED_WORKOUTS_PER_THREAD = 14;
/** Those that one user has proposed, in all threads. */
export const MAX_PLANNED_WORKOUTS_PER_USER = 20;
/** How far ahead the first occurrence may be. */
export const MAX_PLANNING_DAYS = 365;
/** Of a weekly series, these next occurrences can be answered, cancelled and put in the calendar. */
export const MAX_UPCOMING_OCCURRENCES = 8;
export const MAX_PLANNED_DAY_JSON_LENGTH = 20_000;

export const MAX_CAPTION_LENGTH = 280;
export const MAX_SONG_TEXT_LENGTH = 100;
export const MAX_STICKERS_PER_CARD = 20;

const BYTES_PER_MEGABYTE = 1024 * 1024;
export const MAX_JSON_BODY_BYTES = BYTES_PER_MEGABYTE;
export const MAX_IMAGE_BYTES = 10 * BYTES_PER_MEGABYTE;
export const MAX_IMAGE_PIXELS = 25_000_000;
export const MAX_IMAGE_EDGE_PX = 16_384;
export const MAX_HISTORY_FILE_BYTES = 25 * BYTES_PER_MEGABYTE;
export const MAX_UNPACKED_FILE_BYTES = 50 * BYTES_PER_MEGABYTE;
/** Applies to a file's lines, and again to the sets that they describe. */
export const MAX_IMPORT_ROWS = 400_000;
export const MAX_IMPORT_COLUMNS = 200;
export const MAX_IMPORT_CELLS = 6_000_000;
export const MAX_PLAN_LINES = 3000;
export const MAX_PLAN_TEXT_LENGTH = 100_000;
/** A page ends with the item that reaches this size. */
export const MAX_PAGE_BYTES = 800_000;

// Quotas per account.
export const MAX_ACTIVE_WORKOUTS = 50;
export const MAX_WORKOUT_STORAGE_BYTES = 500 * BYTES_PER_MEGABYTE;
export const MAX_PHOTO_STORAGE_BYTES = 10 * 1024 * BYTES_PER_MEGABYTE;
export const MAX_SPLIT_STORAGE_BYTES = 4 * BYTES_PER_MEGABYTE;
export const MAX_SENT_SPLIT_BYTES = 16 * BYTES_PER_MEGABYTE;

export const MAX_CLIENT_CLOCK_SKEW_HOURS = 24;
export const MAX_MESSAGES_PER_MINUTE = 60;
export const MAX_REQUESTS_PER_MINUTE = 600;
export const MAX_SOCKETS_PER_USER = 16;

/** A history snapshot holds at least this many of the latest finished workouts. */
export const MIN_RECENT_WORKOUTS = 20;

// These bound the last-time numbers that a device holds in memory.
export const MAX_PERFORMANCES = 2500;
export const PERFORMANCES_PER_KEY = 2;
/** Bounds the search for an item that is skipped while another item of its exercise and day is done. */
export const MAX_SCANNED_PERFORMANCES = 250;
