import { expoSoundPlayer } from '../expoSoundPlayer';

const mockCalls: string[] = [];

jest.mock('expo-audio', () => ({
  setAudioModeAsync: async ({ interruptionMode }) => void mockCalls.push(interruptionMode),
  createAudioPlayer: () => ({
    seekTo: async (positionSec) => void mockCalls.push(`seek ${positionSec}`),
    play: () => mockCalls.push('play'),
  }),
}));

test('the rest sound mixes with other audio, and plays from its start each time', async () => {
  await expoSoundPlayer.playRestSound();
  await expoSoundPlayer.playRestSound();
  expect(mockCalls).toEqual(['mixWithOthers', 'play', 'mixWithOthers', 'seek 0', 'play']);
});
