import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import restSound from '../../assets/rest-over.wav';
import type { SoundPlayer } from '../services/device/soundPlayer';

let player: AudioPlayer | undefined;

export const expoSoundPlayer: SoundPlayer = {
  async playRestSound() {
    // Like music, the sound follows the media volume and ignores the ringer switch.
    await setAudioModeAsync({ interruptionMode: 'mixWithOthers', playsInSilentMode: true });
    await player?.seekTo(0);
    player ??= createAudioPlayer(restSound);
    player.play();
  },
};
