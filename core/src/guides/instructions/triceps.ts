import type { InstructionTable } from './instructionTable';

const PUSH_DOWN = 'Keep your elbows at your sides and push down until your arms are straight.';
const RISE = 'Let your hands rise slowly to chest height.';
const STRAIGHTEN = 'Straighten your arms without moving your elbows.';
const CHANGE_ARMS = 'Come back slowly, and change arms after the set.';
const PRESS_UP = 'Press up until your arms are straight.';

export const TRICEPS_INSTRUCTIONS: InstructionTable = {
  'triceps-pushdown': {
    steps: ['Face a high pulley and hold the bar overhand at chest height.', PUSH_DOWN, RISE],
    mistake: 'elbows drifting forward and back. Pin them to your ribs.',
  },
  'rope-pushdown': {
    steps: [
      'Face a high pulley and hold the rope with your palms facing each other.',
      'Push down until your arms are straight, spreading the ends apart.',
      RISE,
    ],
    mistake: 'hunching over the rope. Keep your shoulders back.',
  },
  'skull-crusher': {
    steps: [
      'Lie on a bench and hold the EZ bar above your shoulders.',
      'Bend your elbows to lower it just past your forehead.',
      STRAIGHTEN,
    ],
    mistake: 'elbows flaring out. Keep them shoulder-width apart.',
  },
  'close-grip-bench-press': {
    steps: [
      'Lie under the bar and grip it shoulder-width.',
      'Lower it to your lower chest with your elbows close to your sides.',
      PRESS_UP,
    ],
    mistake: 'hands too close together. That strains your wrists.',
  },
  'overhead-triceps-extension': {
    steps: [
      'Sit and hold one dumbbell overhead, both hands under its top end.',
      'Bend your elbows to lower it behind your head.',
      STRAIGHTEN,
    ],
    mistake: 'an arching back. Keep your ribs down.',
  },
  'overhead-cable-extension': {
    steps: [
      'Face away from the pulley with the rope behind your head, and lean forward.',
      STRAIGHTEN,
      'Let your hands go back slowly until you feel a stretch.',
    ],
    mistake: 'elbows spreading wide. Keep them beside your head.',
  },
  'french-press': {
    steps: [
      'Sit upright and hold an EZ bar overhead with a narrow grip.',
      'Bend your elbows to lower it behind your head.',
      STRAIGHTEN,
    ],
    mistake: 'dropping quickly into the stretch. Lower under control.',
  },
  'dumbbell-skull-crusher': {
    steps: [
      'Lie on a bench with the dumbbells above your shoulders, palms facing each other.',
      'Bend your elbows to lower them beside your head.',
      STRAIGHTEN,
    ],
    mistake: 'upper arms swinging. Keep them still.',
  },
  'single-arm-triceps-extension': {
    steps: [
      'Sit and hold one dumbbell straight overhead.',
      'Bend your elbow to lower it behind your head.',
      'Straighten your arm, and change arms after the set.',
    ],
    mistake: 'your elbow drifting outwards. Keep it pointing up.',
  },
  'single-arm-pushdown': {
    steps: [
      'Face a high pulley with the handle in one hand at chest height.',
      'Keep your elbow at your side and push down until your arm is straight.',
      CHANGE_ARMS,
    ],
    mistake: 'dipping your shoulder to help. Keep both level.',
  },
  'reverse-grip-pushdown': {
    steps: ['Face a high pulley and hold the bar with your palms up.', PUSH_DOWN, RISE],
    mistake: 'wrists bending. Go lighter and keep them straight.',
  },
  'machine-triceps-extension': {
    steps: [
      'Sit with your arms on the pad and your elbows in line with the pivot.',
      'Push the handles away until your arms are straight.',
      'Let them come back slowly.',
    ],
    mistake: 'elbows lifting off the pad. Keep them down.',
  },
  'triceps-kickback': {
    steps: [
      'Support yourself on a bench and raise your upper arm level with your back.',
      'Straighten your arm behind you and pause.',
      CHANGE_ARMS,
    ],
    mistake: 'your elbow dropping. Keep it high and go lighter.',
  },
  'cable-triceps-kickback': {
    steps: [
      'Face a low pulley, lean forward and raise your upper arm level with your back.',
      'Straighten your arm behind you and pause.',
      CHANGE_ARMS,
    ],
    mistake: 'swinging from the shoulder. Move only your forearm.',
  },
  'jm-press': {
    steps: [
      'Lie on a bench and hold the bar shoulder-width above your upper chest.',
      'Let your elbows move towards your feet as you lower the bar towards your chin.',
      PRESS_UP,
    ],
    mistake: 'starting too heavy. Learn the path with an empty bar.',
  },
  'tate-press': {
    steps: [
      'Lie on a bench with the dumbbells above your chest, palms facing your feet.',
      "Bend your elbows outwards until the dumbbells' ends touch your chest.",
      STRAIGHTEN,
    ],
    mistake: 'resting the weights on your chest. Touch lightly.',
  },
  'smith-machine-close-grip-press': {
    steps: [
      'Lie with the bar above your lower chest and grip it shoulder-width.',
      'Unhook it and lower it with your elbows close to your sides.',
      PRESS_UP,
    ],
    mistake: 'elbows flaring. Keep them tucked in.',
  },
  'triceps-dip': {
    steps: [
      'Hold yourself upright on the parallel bars.',
      'Bend your elbows straight back to a right angle.',
      PRESS_UP,
    ],
    mistake: 'sinking too low. Stop when your upper arms are level.',
  },
  'bench-dip': {
    steps: [
      'Put your hands on the edge of a bench behind you, with your feet out in front.',
      'Bend your elbows straight back to about a right angle.',
      PRESS_UP,
    ],
    mistake: 'hips drifting away from the bench. Keep your back close to it.',
  },
  'machine-dip': {
    steps: [
      'Sit and take the handles beside your ribs, elbows pointing back.',
      'Push down until your arms are straight.',
      'Let the handles rise slowly.',
    ],
    mistake: 'shoulders rising with the handles. Keep them down.',
  },
  'diamond-push-up': {
    steps: [
      'Start a push-up with your thumbs and first fingers touching under your chest.',
      'Lower your chest to your hands, elbows close to your sides.',
      PRESS_UP,
    ],
    mistake: 'elbows flaring. Move your hands slightly apart if they do.',
  },
  'band-pushdown': {
    steps: ['Fix a band above your head and hold it at chest height.', PUSH_DOWN, RISE],
    mistake: 'a slack band at the top. Grip it higher.',
  },
  'cable-skull-crusher': {
    steps: [
      'Lie with your head towards a low pulley and hold the bar above your shoulders.',
      'Bend your elbows to lower it past your forehead.',
      STRAIGHTEN,
    ],
    mistake: 'the cable dragging your elbows back. Keep them pointing up.',
  },
  'cross-body-cable-extension': {
    steps: [
      'Face two high pulleys and take each cable in the opposite hand.',
      'Straighten your arms down and out to your sides.',
      'Let your forearms cross again slowly.',
    ],
    mistake: 'pulling with your shoulders. Keep your upper arms still.',
  },
};
