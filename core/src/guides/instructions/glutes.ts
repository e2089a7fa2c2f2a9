import type { InstructionTable } from './instructionTable';

const THRUST = 'Push through your heels until you are level from shoulders to knees.';
const BRIDGE = 'Lift your hips until you are straight from shoulders to knees.';
const SQUEEZE = 'Squeeze your glutes, then lower slowly.';
const CHANGE_LEGS = 'Come back slowly, and change legs after the set.';
const ALL_FOURS = 'Kneel on all fours with your hands under your shoulders.';

export const GLUTE_INSTRUCTIONS: InstructionTable = {
  'hip-thrust': {
    steps: [
      'Sit with your shoulder blades on a bench and a padded bar across your hips.',
      THRUST,
      SQUEEZE,
    ],
    mistake: 'arching your back at the top. Tuck your chin and keep your ribs down.',
  },
  'hip-abduction': {
    steps: [
      'Sit with the pads against the outsides of your knees.',
      'Push your knees apart and pause.',
      'Bring them together slowly.',
    ],
    mistake: 'letting the weights crash. Resist all the way in.',
  },
  'hip-adduction': {
    steps: [
      'Sit with the pads inside your knees, set to a comfortable stretch.',
      'Squeeze your knees together and pause.',
      'Let them open slowly.',
    ],
    mistake: 'starting too wide. You should feel only a mild stretch.',
  },
  'glute-bridge': {
    steps: ['Lie on your back with your knees bent and your feet flat.', BRIDGE, SQUEEZE],
    mistake: 'cramping hamstrings. Bring your feet closer to you.',
  },
  'cable-glute-kickback': {
    steps: [
      'Strap one ankle to a low pulley, hold the frame and lean forward.',
      'Push that leg back and squeeze your glute.',
      CHANGE_LEGS,
    ],
    mistake: 'arching your back to kick higher. Stop when your hip is straight.',
  },
  'machine-hip-thrust': {
    steps: [
      'Put your upper back on the rest and fix the pad or belt across your hips.',
      THRUST,
      SQUEEZE,
    ],
    mistake: 'feet too far away. Your shins should be upright at the top.',
  },
  'smith-machine-hip-thrust': {
    steps: [
      'Sit with your shoulder blades on a bench and the padded bar over your hips, and unhook it.',
      THRUST,
      SQUEEZE,
    ],
    mistake: 'the bench sliding. Wedge it before you start.',
  },
  'dumbbell-hip-thrust': {
    steps: [
      'Sit with your shoulder blades on a bench and hold a dumbbell across your hips.',
      THRUST,
      SQUEEZE,
    ],
    mistake: 'stopping short. Lift until your hips are fully straight.',
  },
  'single-leg-hip-thrust': {
    steps: [
      'Rest your shoulder blades on a bench and lift one foot off the floor.',
      'Push through the other heel until your body is level.',
      CHANGE_LEGS,
    ],
    mistake: 'one hip dropping. Keep both level.',
  },
  'barbell-glute-bridge': {
    steps: [
      'Lie on the floor with your knees bent and hold a padded bar across your hips.',
      BRIDGE,
      SQUEEZE,
    ],
    mistake: 'the bar rolling towards your stomach. Hold it in place.',
  },
  'single-leg-glute-bridge': {
    steps: ['Lie on your back with one foot flat and the other leg raised.', BRIDGE, CHANGE_LEGS],
    mistake: 'hips tilting. Keep them level.',
  },
  'machine-glute-kickback': {
    steps: [
      'Lean on the pad, hold the handles and put one foot on the plate.',
      'Push back until your hip is straight.',
      CHANGE_LEGS,
    ],
    mistake: 'arching your back. Keep your stomach tight against the pad.',
  },
  'cable-hip-abduction': {
    steps: [
      'Stand side-on to a low pulley, with the strap on your further ankle.',
      'Lift that leg out to the side, toes forward.',
      CHANGE_LEGS,
    ],
    mistake: 'leaning over to lift higher. Stay upright.',
  },
  'cable-pull-through': {
    steps: [
      'Face away from a low pulley and hold the rope between your legs.',
      'Push your hips back with a flat back until your hamstrings are tight.',
      'Drive your hips forward to stand tall.',
    ],
    mistake: 'pulling with your arms. Keep them straight.',
  },
  'sumo-squat': {
    steps: [
      'Stand wide with your toes turned out, holding one dumbbell between your legs.',
      'Sit straight down until your thighs are level with the floor.',
      'Stand up and squeeze your glutes.',
    ],
    mistake: 'knees falling inwards. Push them out over your toes.',
  },
  'curtsy-lunge': {
    steps: [
      'Stand tall with a dumbbell in each hand.',
      'Step one foot back and across behind the other, and bend both knees.',
      'Push through your front foot to stand, then change legs.',
    ],
    mistake: 'twisting your hips. Keep them facing forward.',
  },
  'reverse-hyperextension': {
    steps: [
      'Lie face down with your hips at the edge of the pad, and hold the handles.',
      'Lift your legs until they are in line with your body.',
      'Lower them under control.',
    ],
    mistake: 'swinging above level. Stop when your body is straight.',
  },
  'lateral-band-walk': {
    steps: [
      'Put a loop band above your knees and sink into a quarter squat.',
      'Step sideways, keeping the band tight as the other foot follows.',
      'Take the same number of steps back.',
    ],
    mistake: 'feet coming together. Keep tension in the band.',
  },
  clamshell: {
    steps: [
      'Lie on your side with your knees bent and a loop band above them.',
      'Keep your feet together and lift your top knee.',
      CHANGE_LEGS,
    ],
    mistake: 'rolling backwards. Keep your hips stacked.',
  },
  'donkey-kick': {
    steps: [ALL_FOURS, 'With your knee bent, push one foot towards the ceiling.', CHANGE_LEGS],
    mistake: 'a sagging lower back. Stop when your thigh is level.',
  },
  'fire-hydrant': {
    steps: [ALL_FOURS, 'With your knee bent, lift one leg out to the side.', CHANGE_LEGS],
    mistake: 'tipping away from the leg. Keep your back level.',
  },
  'frog-pump': {
    steps: [
      'Lie on your back with the soles of your feet together and your knees wide.',
      'Squeeze your glutes to lift your hips.',
      'Lower and repeat at a steady pace.',
    ],
    mistake: 'arching your back. Tuck your chin and keep your ribs down.',
  },
  'bodyweight-hip-thrust': {
    steps: ['Sit with your shoulder blades on a bench and your feet flat.', THRUST, SQUEEZE],
    mistake: 'pushing through your toes. Keep your heels down.',
  },
  'barbell-sumo-squat': {
    steps: [
      'With the bar on your upper back, stand wide with your toes turned out.',
      'Sit down until your thighs are level with the floor.',
      'Stand up and squeeze your glutes.',
    ],
    mistake: 'a stance too wide for your knees to follow your toes. Narrow it.',
  },
  'cable-hip-adduction': {
    steps: [
      'Stand side-on to a low pulley, with the strap on your nearer ankle.',
      'Pull that leg in and across the front of the other.',
      CHANGE_LEGS,
    ],
    mistake: 'turning your hips. Keep them facing forward.',
  },
  'side-lying-leg-raise': {
    steps: [
      'Lie on your side with your top leg straight.',
      'Lift it about halfway to upright, toes pointing forward.',
      CHANGE_LEGS,
    ],
    mistake: 'your leg drifting forward. Keep it in line with your body.',
  },
};
