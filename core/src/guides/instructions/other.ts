import type { InstructionTable } from './instructionTable';

export const OTHER_INSTRUCTIONS: InstructionTable = {
  stretching: {
    steps: [
      'Warm up with a few minutes of easy movement.',
      'Ease into each stretch until you feel a mild pull.',
      'Hold for about 30 seconds, breathing slowly.',
    ],
    mistake: 'bouncing or pushing into pain. Back off a little.',
  },
  'foam-rolling': {
    steps: [
      'Rest the muscle on the roller and take some weight on your hands.',
      'Roll slowly along it.',
      'Pause on tight spots for a few breaths.',
    ],
    mistake: 'rolling over joints or your lower back. Stay on the muscle.',
  },
  yoga: {
    steps: [
      'Start on a mat with a few slow breaths.',
      'Move into each pose only as far as you can breathe easily.',
      'Finish by lying still for a minute or two.',
    ],
    mistake: 'forcing a pose. Bend your knees or use a block.',
  },
  'neck-curl': {
    steps: [
      'Lie face up with your head off a bench, holding a light padded plate on your forehead.',
      'Tuck your chin and curl your head up.',
      'Lower slowly until your head is level.',
    ],
    mistake: 'adding weight too soon. Start with none.',
  },
  'neck-extension': {
    steps: [
      'Lie face down with your head off a bench, holding a light padded plate behind it.',
      'Lower your chin slowly.',
      'Raise your head until it is just above level.',
    ],
    mistake: 'jerking or tipping far back. Move slowly in a small range.',
  },
};
