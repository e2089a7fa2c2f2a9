import type { InstructionTable } from './instructionTable';

const CURL = 'Keep your elbows at your sides and curl up to your shoulders.';
const CURL_ON_PAD = 'Curl up, keeping the backs of your arms on the pad.';
const LOWER = 'Lower slowly until your arms are straight.';
const LOWER_ALMOST = 'Lower slowly until your arms are almost straight.';
const CHANGE_ARMS = 'Lower slowly, and change arms after the set.';
const CURL_HANGING = 'Curl up while your upper arms keep pointing at the floor.';

export const BICEPS_INSTRUCTIONS: InstructionTable = {
  'dumbbell-curl': {
    steps: ['Stand with a dumbbell in each hand, palms facing forward.', CURL, LOWER],
    mistake: 'swinging your body. Stand still and go lighter.',
  },
  'barbell-curl': {
    steps: ['Hold the bar shoulder-width with your palms facing forward.', CURL, LOWER],
    mistake: 'leaning back to finish. Squeeze your glutes and stay upright.',
  },
  'hammer-curl': {
    steps: [
      'Stand with a dumbbell in each hand, palms facing each other.',
      'Curl up with your thumbs on top.',
      LOWER,
    ],
    mistake: 'elbows swinging forward. Keep them by your ribs.',
  },
  'ez-bar-curl': {
    steps: ['Hold the angled parts of the bar with your palms facing up.', CURL, LOWER],
    mistake: 'wrists bending back. Keep them straight.',
  },
  'cable-curl': {
    steps: ['Face a low pulley and hold the bar with your palms up.', CURL, LOWER],
    mistake: 'leaning back against the cable. Stand tall.',
  },
  'incline-dumbbell-curl': {
    steps: ['Sit back on a bench at about 60 degrees and let your arms hang.', CURL_HANGING, LOWER],
    mistake: 'elbows drifting forward. Keep them behind your body.',
  },
  'preacher-curl': {
    steps: [
      'Sit with the top of the pad in your armpits and hold the EZ bar palms up.',
      CURL_ON_PAD,
      LOWER_ALMOST,
    ],
    mistake: 'dropping into straight elbows. Slow down near the bottom.',
  },
  'dumbbell-preacher-curl': {
    steps: [
      'Rest your upper arm on the pad with the dumbbell in your hand, palm up.',
      'Curl until your forearm is upright.',
      CHANGE_ARMS,
    ],
    mistake: 'your elbow lifting off the pad. Go lighter.',
  },
  'machine-preacher-curl': {
    steps: [
      'Set the seat so that your arms lie on the sloping pad, elbows at the pivot.',
      CURL_ON_PAD,
      LOWER_ALMOST,
    ],
    mistake: 'rising off the seat. Stay seated with your chest on the pad.',
  },
  'machine-curl': {
    steps: [
      'Sit with your elbows in line with the pivot and hold the handles palms up.',
      'Curl the handles towards your shoulders.',
      LOWER_ALMOST,
    ],
    mistake: 'elbows sliding around. Adjust the seat until they stay put.',
  },
  'seated-dumbbell-curl': {
    steps: ['Sit upright with a dumbbell hanging at each side, palms forward.', CURL, LOWER],
    mistake: 'rocking on the bench. Keep your back still.',
  },
  'concentration-curl': {
    steps: [
      'Sit with your knees wide and rest one elbow against your inner thigh.',
      'Curl the dumbbell towards your chest.',
      CHANGE_ARMS,
    ],
    mistake: 'pushing with your leg. It is only a support.',
  },
  'spider-curl': {
    steps: ['Lie face down on an incline bench with the dumbbells hanging.', CURL_HANGING, LOWER],
    mistake: 'elbows pulling back. Keep them under your shoulders.',
  },
  'zottman-curl': {
    steps: [
      'Curl the dumbbells up with your palms facing up.',
      'At the top, turn your palms down.',
      'Lower slowly, then turn your palms up again.',
    ],
    mistake: 'dropping the weights. The slow lowering is the point.',
  },
  'cross-body-hammer-curl': {
    steps: [
      'Stand with the dumbbells at your sides, palms facing in.',
      'Curl one across your body towards the opposite shoulder.',
      'Lower it, then curl the other.',
    ],
    mistake: 'twisting to meet the weight. Keep your shoulders square.',
  },
  'cable-hammer-curl': {
    steps: [
      'Face a low pulley and hold a rope with your palms facing each other.',
      'Curl up with your thumbs on top.',
      LOWER,
    ],
    mistake: 'shoulders rolling forward. Keep your chest up.',
  },
  'bayesian-curl': {
    steps: [
      'Face away from a low pulley and step forward until your arm is drawn behind you.',
      'Curl the handle forward, keeping your elbow back.',
      CHANGE_ARMS,
    ],
    mistake: 'your elbow swinging forward. Keep it behind your ribs.',
  },
  'overhead-cable-curl': {
    steps: [
      'Stand between two high pulleys with your arms out, palms up.',
      'Curl the handles towards your ears.',
      'Straighten your arms slowly.',
    ],
    mistake: 'elbows dropping. Keep them at shoulder height.',
  },
  'single-arm-cable-curl': {
    steps: [
      'Face a low pulley with the handle in one hand, palm up.',
      'Keep your elbow at your side and curl to your shoulder.',
      CHANGE_ARMS,
    ],
    mistake: 'turning your body to help. Stay square to the machine.',
  },
  'drag-curl': {
    steps: [
      'Hold the bar at your thighs with your palms facing forward.',
      'Pull your elbows back so that the bar slides up your body.',
      'Slide it back down slowly.',
    ],
    mistake: 'shrugging it higher. Stop at your lower chest.',
  },
  'band-curl': {
    steps: ['Stand on a band and hold its ends with your palms forward.', CURL, LOWER],
    mistake: 'a slack band at the bottom. Widen your feet.',
  },
  'barbell-spider-curl': {
    steps: [
      'Lie face down on an incline bench with the bar hanging, palms forward.',
      CURL_HANGING,
      LOWER,
    ],
    mistake: 'swinging the bar. Pause at the bottom.',
  },
  'incline-hammer-curl': {
    steps: [
      'Sit back on an incline bench with your arms hanging, palms facing in.',
      CURL_HANGING,
      LOWER,
    ],
    mistake: 'shoulders leaving the bench. Keep them back.',
  },
  'cable-preacher-curl': {
    steps: [
      'Place a preacher bench facing a low pulley and hold the bar palms up.',
      CURL_ON_PAD,
      LOWER_ALMOST,
    ],
    mistake: 'the weights touching down between reps. Move the bench back.',
  },
  'kettlebell-curl': {
    steps: [
      'Hold a kettlebell by the sides of its handle, in front of your thighs.',
      'Keep your elbows at your sides and curl it to your chest.',
      LOWER,
    ],
    mistake: 'the bell bending your wrists. Grip firmly and keep them straight.',
  },
  'plate-curl': {
    steps: [
      'Hold a plate by its sides in front of your thighs.',
      'Keep your elbows at your sides and curl it to your chest.',
      LOWER,
    ],
    mistake: 'elbows flaring out. Keep them tucked in.',
  },
  'waiter-curl': {
    steps: [
      'Hold one dumbbell upright, with both palms flat under its top end.',
      'Curl it to your chest, keeping the top level like a tray.',
      LOWER_ALMOST,
    ],
    mistake: 'the dumbbell tipping towards you. Keep it upright.',
  },
};
