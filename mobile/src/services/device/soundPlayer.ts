export interface SoundPlayer {
  /** Plays over the audio of other apps, without pausing it. */
  playRestSound: () => Promise<void>;
}
