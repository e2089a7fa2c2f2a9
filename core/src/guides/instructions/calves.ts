import type { InstructionTable } from './instructionTable';

const RISE = 'Rise as high as you can onto the balls of your feet.';
const STRETCH = 'Lower your heels slowly until your calves stretch.';
const LOWER = 'Pause, then lower your heels slowly to the floor.';
const RISE_ON_ONE = 'Rise as high as you can on that foot.';
const CHANGE_LEGS = 'Lower into a stretch, and change legs after the set.';

export const CALF_INSTRUCTIONS: InstructionTable = {
  'standing-calf-raise': {
    steps: ['Stand with your shoulders under the pads and your heels off the step.', RISE, STRETCH],
    mistake: 'bouncing. Pause for a second at the bottom.',
  },
  'seated-calf-raise': {
    steps: [
      'Sit with the pads on your lower thighs and your heels off the step.',
      'Lift your heels as high as you can, and release the catch.',
      STRETCH,
    ],
    mistake: 'pulling on the handles. Let your calves lift the weight.',
  },
  'leg-press-calf-raise': {
    steps: [
      "Put the balls of your feet on the platform's lower edge, legs almost straight.",
      'Push the platform away by pointing your toes.',
      'Let it come back slowly until your calves stretch.',
    ],
    mistake: 'feet slipping. Keep the safety catches on.',
  },
  'barbell-calf-raise': {
    steps: ['Stand in a rack with the bar on your upper back.', RISE, LOWER],
    mistake: 'bending your knees to bounce. Keep your legs straight.',
  },
  'dumbbell-calf-raise': {
    steps: ['Stand tall with a dumbbell at each side.', RISE, LOWER],
    mistake: 'ankles rolling outwards. Push through your big toes.',
  },
  'smith-machine-calf-raise': {
    steps: [
      'With the bar on your upper back, stand with your heels off a low step.',
      RISE,
      STRETCH,
    ],
    mistake: 'short, quick reps. Use the whole range.',
  },
  'donkey-calf-raise': {
    steps: ['Bend forward with the pad on your hips and your heels off the step.', RISE, STRETCH],
    mistake: 'the pad resting on your spine. Set it over your hips.',
  },
  'bodyweight-calf-raise': {
    steps: ['Stand with your heels off a step and hold something for balance.', RISE, STRETCH],
    mistake: 'rushing. Pause at the top and the bottom.',
  },
  'single-leg-calf-raise': {
    steps: [
      'Stand on one foot with your heel off a step, holding a support.',
      RISE_ON_ONE,
      CHANGE_LEGS,
    ],
    mistake: 'pulling yourself up by hand. Use it only for balance.',
  },
  'tibialis-raise': {
    steps: [
      'Lean your back on a wall with your heels a step in front.',
      'Lift your toes as high as you can.',
      'Lower them slowly.',
    ],
    mistake: 'bending your knees. Keep your legs straight.',
  },
  'single-leg-dumbbell-calf-raise': {
    steps: [
      'Hold a dumbbell and a support, and stand on one foot with your heel off a step.',
      RISE_ON_ONE,
      CHANGE_LEGS,
    ],
    mistake: 'dipping your knee to help. Keep it straight.',
  },
  'single-leg-machine-calf-raise': {
    steps: [
      'Stand under the pads on one foot, with your heel off the step.',
      RISE_ON_ONE,
      CHANGE_LEGS,
    ],
    mistake: 'your hip sagging sideways. Stand tall.',
  },
  'calf-extension': {
    steps: [
      'Sit with the balls of your feet on the plate and your legs almost straight.',
      'Point your toes as far as you can.',
      'Let the plate come back slowly until your calves stretch.',
    ],
    mistake: 'pushing with your knees. Move only your ankles.',
  },
};
