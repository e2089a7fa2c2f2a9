import type { InstructionTable } from './instructionTable';

const CLEAN_START =
  'Stand with the bar over your feet and grip it just outside your legs, back flat.';
const SNATCH_START = 'Take a very wide grip on the bar, with your hips low and your back flat.';
const PULL = 'Lift it past your knees, then drive up hard with your legs and hips.';
const HANG_START =
  'Stand holding the bar, then push your hips back to lower it to just above your knees.';
const DRIVE = 'Drive up hard with your legs and hips, keeping the bar close.';
const SQUAT = 'Squat until your thighs are at least level with the floor.';
const THRUST = 'Stand up fast and carry on into a press overhead.';
const DIP = 'With the bar on the front of your shoulders, dip straight down at the knees.';

export const FULL_BODY_INSTRUCTIONS: InstructionTable = {
  'power-clean': {
    steps: [
      CLEAN_START,
      PULL,
      'Whip your elbows forward and catch it on your shoulders in a quarter squat.',
    ],
    mistake: 'pulling early with your arms. Keep them straight until your hips finish.',
  },
  'kettlebell-swing': {
    steps: [
      'Bend at the hips and swing the kettlebell back between your legs.',
      'Snap your hips forward so that it floats to chest height.',
      'Let it fall, and push your hips back as your arms reach your body.',
    ],
    mistake: 'squatting and lifting with your arms. The power comes from your hips.',
  },
  'farmers-carry': {
    steps: [
      'Pick up a heavy dumbbell in each hand with a flat back.',
      'Stand tall and walk with short, steady steps.',
      'Bend your knees to put them down.',
    ],
    mistake: 'slumping forward. Keep your chest up.',
  },
  clean: {
    steps: [
      CLEAN_START,
      PULL,
      'Drop under the bar and catch it on your shoulders in a full squat.',
      'Stand up with your elbows high.',
    ],
    mistake: 'the bar swinging away. Keep it close to your body.',
  },
  'hang-clean': {
    steps: [HANG_START, DRIVE, 'Catch it on your shoulders in a full squat, and stand up.'],
    mistake: 'slow elbows. Whip them through before the bar lands.',
  },
  'hang-power-clean': {
    steps: [HANG_START, DRIVE, 'Catch it on your shoulders in a quarter squat.'],
    mistake: 'curling the bar up. Let your hips send it.',
  },
  'clean-and-jerk': {
    steps: [
      'Pull the bar from the floor, catch it on your shoulders and stand up.',
      'Dip at the knees and drive it upwards.',
      'Split your feet and catch it on straight arms.',
      'Bring your feet together, front foot first.',
    ],
    mistake: 'rushing the jerk. Settle and breathe after the clean.',
  },
  'clean-and-press': {
    steps: [
      CLEAN_START,
      'Drive up hard and catch the bar on your shoulders.',
      'Stand tall, then press it overhead.',
    ],
    mistake: 'leaning back in the press. Squeeze your glutes.',
  },
  'clean-pull': {
    steps: [CLEAN_START, PULL, 'Finish tall with a shrug and straight arms, then lower the bar.'],
    mistake: 'hips rising first. Keep your back angle until the bar passes your knees.',
  },
  snatch: {
    steps: [
      SNATCH_START,
      PULL,
      'Drop under the bar and catch it on straight arms in a full squat.',
      'Stand up with the bar overhead.',
    ],
    mistake: 'the bar looping forward. Keep it close, and learn with an empty bar.',
  },
  'power-snatch': {
    steps: [SNATCH_START, PULL, 'Catch it overhead on straight arms in a quarter squat.'],
    mistake: 'pressing it out at the top. Catch with locked elbows.',
  },
  'hang-snatch': {
    steps: [
      'Stand with a very wide grip, then lower the bar to just above your knees.',
      DRIVE,
      'Catch it overhead in a squat, and stand up.',
    ],
    mistake: 'rocking onto your toes too soon. Stay flat-footed until the drive.',
  },
  'snatch-pull': {
    steps: [SNATCH_START, PULL, 'Finish tall with a shrug, then lower the bar.'],
    mistake: 'banging the bar forward with your hips. Drive straight up.',
  },
  'high-pull': {
    steps: [
      CLEAN_START,
      PULL,
      'Let your elbows rise high and wide until the bar reaches your chest.',
    ],
    mistake: 'rowing the bar slowly. Your hips should give it the speed.',
  },
  'split-jerk': {
    steps: [
      DIP,
      'Drive it up, and split your feet to catch it on straight arms.',
      'Bring your feet together, front foot first.',
    ],
    mistake: 'a short, narrow split. Step long and keep your feet hip-width.',
  },
  'push-jerk': {
    steps: [
      DIP,
      'Drive it up, then bend your knees again to catch it on straight arms.',
      'Stand tall with the bar overhead.',
    ],
    mistake: 'pushing the bar forward. Move your head back and drive straight up.',
  },
  thruster: {
    steps: ['Hold the bar on the front of your shoulders with your elbows up.', SQUAT, THRUST],
    mistake: 'pressing too early. Let your legs finish first.',
  },
  'dumbbell-thruster': {
    steps: ['Hold a dumbbell at each shoulder, palms facing each other.', SQUAT, THRUST],
    mistake: 'the dumbbells pulling you forward. Keep your elbows up.',
  },
  'dumbbell-snatch': {
    steps: [
      'Squat with a flat back to a dumbbell between your feet.',
      'Drive up hard, pulling it close to your body.',
      'Catch it overhead on a straight arm, then lower it and change hands.',
    ],
    mistake: 'rounding your back to reach the floor. Bend your knees more.',
  },
  'kettlebell-clean': {
    steps: [
      'Swing the kettlebell back between your legs with one hand.',
      'Drive your hips forward, keeping your elbow close to your ribs.',
      'Slip your hand around it so that it settles at your shoulder.',
    ],
    mistake: 'the bell banging your forearm. Loosen your grip and keep it close.',
  },
  'kettlebell-snatch': {
    steps: [
      'Swing the kettlebell back between your legs with one hand.',
      'Snap your hips and guide it up close to your body.',
      'Punch your hand through to finish with a straight arm overhead.',
    ],
    mistake: 'the bell flipping onto your wrist. Punch through earlier.',
  },
  'turkish-get-up': {
    steps: [
      'Lie with the kettlebell pressed up in one hand and the knee on that side bent.',
      'Roll onto your other elbow, then your hand, and lift your hips.',
      'Sweep your straight leg under you to kneel, then stand.',
      'Reverse each step to lie down.',
    ],
    mistake: 'your arm tilting. Keep it upright and watch the bell.',
  },
  'suitcase-carry': {
    steps: [
      'Pick up one heavy dumbbell at your side.',
      'Walk tall with your shoulders level.',
      'Change hands and walk back.',
    ],
    mistake: 'leaning to one side. Go lighter until you can stay upright.',
  },
  'sled-push': {
    steps: [
      'Hold the posts and lean in with a flat back.',
      'Drive through the balls of your feet, one step at a time.',
      'Keep the sled moving for the whole distance.',
    ],
    mistake: 'hips higher than your shoulders. Keep a line from head to heel.',
  },
  'sled-pull': {
    steps: [
      'Face the sled and hold the straps with straight arms.',
      'Sit back a little and walk backwards with short steps.',
      'Keep the straps tight for the whole distance.',
    ],
    mistake: 'yanking with your back. Push with your legs.',
  },
  'wall-ball': {
    steps: [
      'Face a wall with a medicine ball at your chest.',
      'Squat, then stand up fast and throw it at a high spot.',
      'Catch it and sink into the next squat.',
    ],
    mistake: 'throwing with your arms alone. Use your legs.',
  },
  'ball-slam': {
    steps: [
      'Lift a slam ball overhead and stretch tall.',
      'Throw it hard at the floor just in front of your feet.',
      'Squat to pick it up.',
    ],
    mistake: 'a ball that bounces. Test it gently first.',
  },
  burpee: {
    steps: [
      'Squat, put your hands down and jump your feet back.',
      'Lower your chest to the floor and push up.',
      'Jump your feet in, then jump up with your arms overhead.',
    ],
    mistake: 'hips sagging as you kick back. Keep your stomach tight.',
  },
  'box-jump': {
    steps: [
      'Stand a short step from a stable box.',
      'Dip, swing your arms and jump, landing softly with both feet on it.',
      'Stand tall, then step down.',
    ],
    mistake: 'a box so high that you land in a deep squat. Use a lower one.',
  },
  'broad-jump': {
    steps: [
      'Stand hip-width, then swing your arms back and bend your knees.',
      'Jump forward as far as you can.',
      'Land on both feet with bent knees.',
    ],
    mistake: 'knees falling inwards on landing. Jump shorter and land well.',
  },
  'jumping-jack': {
    steps: [
      'Stand with your feet together and your arms at your sides.',
      'Jump your feet apart as you swing your arms overhead.',
      'Jump back and keep a steady rhythm.',
    ],
    mistake: 'heavy, flat-footed landings. Stay light on your feet.',
  },
  'kettlebell-thruster': {
    steps: ['Hold the kettlebells at your shoulders, resting on your forearms.', SQUAT, THRUST],
    mistake: 'elbows drifting wide in the squat. Keep them tucked in.',
  },
  'sumo-deadlift-high-pull': {
    steps: [
      'Stand wide and grip the bar narrowly between your legs, back flat.',
      'Stand up fast and shrug.',
      'Pull the bar to your upper chest, elbows high, then lower it.',
    ],
    mistake: 'bending your arms early. Straighten your hips first.',
  },
  'high-knees': {
    steps: [
      'Stand tall with your elbows bent.',
      'Run on the spot, lifting each knee to hip height.',
      'Land lightly and pump your arms.',
    ],
    mistake: 'leaning back. Keep your chest over your hips.',
  },
};
