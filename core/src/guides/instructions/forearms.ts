import type { InstructionTable } from './instructionTable';

const CURL_WRISTS = 'Curl your wrists up as far as they go.';
const LIFT_KNUCKLES = 'Lift your knuckles as high as you can.';
const STRETCH = 'Lower slowly into a gentle stretch.';
const CURL = 'Keep your elbows at your sides and curl up, knuckles on top.';
const LOWER = 'Lower slowly until your arms are straight.';

export const FOREARM_INSTRUCTIONS: InstructionTable = {
  'wrist-curl': {
    steps: [
      'Sit with your forearms on your thighs and hold the bar past your knees, palms up.',
      CURL_WRISTS,
      STRETCH,
    ],
    mistake: 'forearms lifting. Move only your hands.',
  },
  'dumbbell-wrist-curl': {
    steps: [
      'Sit with your forearms on your thighs and a dumbbell in each hand, palms up.',
      CURL_WRISTS,
      STRETCH,
    ],
    mistake: 'bouncing at the bottom. Go lighter and slower.',
  },
  'reverse-wrist-curl': {
    steps: [
      'Sit with your forearms on your thighs and hold a light bar, palms down.',
      LIFT_KNUCKLES,
      STRETCH,
    ],
    mistake: 'using your wrist curl weight. These muscles need much less.',
  },
  'behind-the-back-wrist-curl': {
    steps: [
      'Stand holding the bar behind your thighs, palms facing back.',
      CURL_WRISTS,
      'Lower the bar slowly.',
    ],
    mistake: 'bending your elbows or shrugging. Keep your arms long.',
  },
  'reverse-curl': {
    steps: ['Hold the bar shoulder-width with your palms facing your thighs.', CURL, LOWER],
    mistake: 'drooping wrists. Keep them straight.',
  },
  'dumbbell-reverse-curl': {
    steps: ['Hold the dumbbells in front of you with your palms facing your thighs.', CURL, LOWER],
    mistake: 'hands turning thumbs-up. Keep your palms down.',
  },
  'cable-reverse-curl': {
    steps: ['Face a low pulley and hold the bar with your palms down.', CURL, LOWER],
    mistake: 'elbows flaring. Keep them by your ribs.',
  },
  'wrist-roller': {
    steps: [
      'Hold the roller in front of you with the weight hanging.',
      'Turn it hand over hand until the weight reaches the top.',
      'Unwind it just as slowly.',
    ],
    mistake: 'letting it spin down. Control every turn.',
  },
  'dead-hang': {
    steps: [
      'Grip a bar shoulder-width, with your thumbs around it.',
      'Take your feet off the floor and hang with straight arms.',
      'Breathe steadily, and step down before your grip fails.',
    ],
    mistake: 'dropping from a height. Keep a box under you.',
  },
  'plate-pinch': {
    steps: [
      'Pinch a plate, or two with their smooth sides out, between fingers and thumb.',
      'Stand tall and hold it at your side.',
      'Put it down before it slips.',
    ],
    mistake: 'holding it above your foot. Keep your feet clear.',
  },
  'cable-wrist-curl': {
    steps: [
      'Sit facing a low pulley with your forearms on your thighs, palms up.',
      CURL_WRISTS,
      STRETCH,
    ],
    mistake: 'pulling with your elbows. Keep your forearms down.',
  },
  'dumbbell-reverse-wrist-curl': {
    steps: [
      'Sit with your forearms on your thighs and light dumbbells in your hands, palms down.',
      LIFT_KNUCKLES,
      STRETCH,
    ],
    mistake: 'flicking the weights up. Pause at the top.',
  },
};
