import type { InstructionTable } from './instructionTable';

const BAR_ON_BACK =
  "Set the rack's safety bars, rest the bar on your upper back and stand with your feet shoulder-width apart.";
const SIT_DOWN = 'Bend your hips and knees until your thighs are at least level with the floor.';
const STAND_UP = 'Push through your whole foot to stand up.';
const LOWER_KNEE = 'Bend both legs until your back knee nearly touches the floor.';
const RISE = 'Push through your front foot to rise, and change legs after the set.';
const STEP_BACK = 'Push off your front foot to step back, then change legs.';
const STEP_THROUGH = 'Stand up on your front leg and step straight into the next lunge.';
const RETURN_FORWARD = 'Push through your front foot to stand up again, then change legs.';
const LUNGE_FORWARD = 'Take a long step forward and lower your back knee nearly to the floor.';
const LUNGE_BACKWARD = 'Take a long step back and lower that knee nearly to the floor.';

export const QUAD_INSTRUCTIONS: InstructionTable = {
  squat: {
    steps: [BAR_ON_BACK, 'Take a deep breath and tighten your stomach.', SIT_DOWN, STAND_UP],
    mistake: 'knees falling inwards. Keep them in line with your toes.',
  },
  'leg-press': {
    steps: [
      'Sit with your back flat and your feet shoulder-width apart on the platform.',
      'Release the catches and bend your knees towards your chest.',
      'Press until your legs are almost straight.',
    ],
    mistake: 'hips curling off the seat. Go less deep instead.',
  },
  'leg-extension': {
    steps: [
      "Line your knees up with the machine's pivot, with the pad just above your ankles.",
      'Straighten your legs and pause.',
      'Lower the weight slowly.',
    ],
    mistake: 'kicking the weight up. Hold the handles and lift smoothly.',
  },
  'front-squat': {
    steps: [
      'Rest the bar on the front of your shoulders, fingers under it and elbows high.',
      'Sit straight down with your chest up.',
      'Stand up, leading with your elbows.',
    ],
    mistake: 'elbows dropping. Keep them up or the bar rolls forward.',
  },
  'bulgarian-split-squat': {
    steps: [
      'Hold the dumbbells and rest the top of one foot on a bench behind you.',
      'Lower until your front thigh is about level with the floor.',
      RISE,
    ],
    mistake: 'your front heel lifting. Stand further from the bench.',
  },
  'hack-squat': {
    steps: [
      'Put your back on the pad, your shoulders under the rests and your feet mid-platform.',
      'Release the catches and bend your knees to at least a right angle.',
      'Press up until your legs are almost straight.',
    ],
    mistake: 'heels lifting. Put your feet higher on the platform.',
  },
  'goblet-squat': {
    steps: [
      'Hold one dumbbell upright against your chest, feet shoulder-width apart.',
      'Sit down until your elbows are between your knees.',
      STAND_UP,
    ],
    mistake: 'the weight pulling you forward. Keep it against your chest.',
  },
  lunge: {
    steps: ['Stand tall with a dumbbell in each hand.', LUNGE_FORWARD, STEP_BACK],
    mistake: 'a step that is too short. Your front heel should stay down.',
  },
  'walking-lunge': {
    steps: [
      'Stand with a dumbbell in each hand and a clear path ahead.',
      LUNGE_FORWARD,
      STEP_THROUGH,
    ],
    mistake: 'walking a tightrope. Keep your feet hip-width apart.',
  },
  'high-bar-squat': {
    steps: [
      'Rest the bar on the muscle at the top of your shoulders, below your neck.',
      'Sit straight down, chest up, letting your knees travel forward.',
      STAND_UP,
    ],
    mistake: 'tipping forward on the way up. Raise your hips and chest together.',
  },
  'low-bar-squat': {
    steps: [
      'Squeeze your shoulder blades and rest the bar across the back of your shoulders.',
      'Push your hips back and lean forward as you squat to level thighs or lower.',
      'Drive your hips up, keeping the bar over the middle of your feet.',
    ],
    mistake: 'carrying the bar in your wrists. Your back should hold it.',
  },
  'paused-squat': {
    steps: [BAR_ON_BACK, 'Squat down and stay still at the bottom for two seconds.', STAND_UP],
    mistake: 'relaxing or bouncing in the pause. Stay tight and go straight up.',
  },
  'tempo-squat': {
    steps: [BAR_ON_BACK, 'Take three to five seconds to squat down at an even speed.', STAND_UP],
    mistake: 'rushing the last part of the descent. Count all the way down.',
  },
  'box-squat': {
    steps: [
      'Stand just in front of a knee-high box with the bar on your upper back.',
      'Push your hips back and sit lightly on the box.',
      'Pause, then stand up without rocking.',
    ],
    mistake: 'dropping onto the box. Sit down under control and stay tight.',
  },
  'pin-squat': {
    steps: [
      'Set the safety pins at the height of the bar at the bottom of your squat.',
      'Squat until the bar rests on both pins.',
      'Stand up from a dead stop.',
    ],
    mistake: 'going loose on the pins. Keep your stomach tight.',
  },
  'safety-bar-squat': {
    steps: [
      'Put the padded yoke on your shoulders and hold the handles in front of you.',
      SIT_DOWN,
      STAND_UP,
    ],
    mistake: 'the bar folding you forward. Push your upper back into it.',
  },
  'zercher-squat': {
    steps: [
      'Hold the bar in the crooks of your elbows, hands together at your chest.',
      'Squat until your elbows are between your knees.',
      STAND_UP,
    ],
    mistake: 'a rounding upper back. Keep the bar tight to your body.',
  },
  'overhead-squat': {
    steps: [
      'Hold the bar overhead with a wide grip and locked elbows.',
      'Squat down, keeping the bar over the middle of your feet.',
      'Stand up while pushing up into the bar.',
    ],
    mistake: 'the bar drifting forward. Practise with a stick first.',
  },
  'barbell-hack-squat': {
    steps: [
      'Stand with the bar on the floor just behind your heels.',
      'Squat down with a flat back and grip it.',
      'Stand up, keeping the bar close to the backs of your legs.',
    ],
    mistake: 'hips rising first. Keep your chest up and push with your legs.',
  },
  'smith-machine-squat': {
    steps: [
      'Rest the bar on your upper back, with your feet a little in front of it.',
      'Unhook the bar and squat until your thighs are level with the floor.',
      STAND_UP,
    ],
    mistake: 'heels lifting. Move your feet further forward.',
  },
  'machine-squat': {
    steps: [
      'Stand on the platform with your shoulders under the pads, and release the catch.',
      SIT_DOWN,
      STAND_UP,
    ],
    mistake: 'short reps with too much weight. Get the depth first.',
  },
  'pendulum-squat': {
    steps: [
      'Put your back on the pad and your feet mid-platform, and release the catch.',
      "Follow the machine's arc down into a deep squat.",
      'Press up until your legs are almost straight.',
    ],
    mistake: 'bouncing off the bottom stop. Turn around under control.',
  },
  'belt-squat': {
    steps: [
      'Fasten the belt around your hips, stand up and release the catch.',
      SIT_DOWN,
      STAND_UP,
    ],
    mistake: 'pulling on the handles. Use them only for balance.',
  },
  'landmine-squat': {
    steps: [
      'Face the landmine and hold the end of the bar at your chest in both hands.',
      SIT_DOWN,
      STAND_UP,
    ],
    mistake: 'the bar drifting from your chest. Keep your elbows tucked under it.',
  },
  'dumbbell-squat': {
    steps: ['Stand with a dumbbell at each side, feet shoulder-width apart.', SIT_DOWN, STAND_UP],
    mistake: 'reaching for the floor with a rounded back. Keep your chest up.',
  },
  'split-squat': {
    steps: [
      'Hold the dumbbells and stand in a long stride with your back heel raised.',
      LOWER_KNEE,
      RISE,
    ],
    mistake: 'rocking forward and back. Move straight up and down.',
  },
  'barbell-bulgarian-split-squat': {
    steps: [
      'With the bar on your upper back, rest one foot on a bench behind you.',
      'Lower until your front thigh is about level with the floor.',
      RISE,
    ],
    mistake: 'pushing with your back leg. It is only there for balance.',
  },
  'barbell-lunge': {
    steps: ['Stand tall with the bar on your upper back.', LUNGE_FORWARD, STEP_BACK],
    mistake: 'tipping forward under the bar. Keep your chest up.',
  },
  'reverse-lunge': {
    steps: ['Stand tall with a dumbbell in each hand.', LUNGE_BACKWARD, RETURN_FORWARD],
    mistake: 'springing off your back foot. Keep your weight on the front leg.',
  },
  'barbell-reverse-lunge': {
    steps: ['Stand tall with the bar on your upper back.', LUNGE_BACKWARD, RETURN_FORWARD],
    mistake: 'stepping directly behind your front foot. Stay hip-width for balance.',
  },
  'lateral-lunge': {
    steps: [
      'Stand with your feet together, holding the dumbbells.',
      'Step wide to one side and sit back over that foot, keeping the other leg straight.',
      'Push back to the middle, then change sides.',
    ],
    mistake: 'your heel lifting. Push your hips further back.',
  },
  'step-up': {
    steps: [
      'Hold the dumbbells and put one whole foot on a box about knee height.',
      'Push through that foot until you are standing on the box.',
      'Step down slowly, and change legs after the set.',
    ],
    mistake: 'jumping off the lower foot. Let the top leg lift you.',
  },
  'seated-leg-press': {
    steps: [
      'Set the seat so that your knees start at about a right angle.',
      'Push with your whole foot until your legs are almost straight.',
      'Come back slowly, stopping before the weights touch.',
    ],
    mistake: 'snapping your knees straight. Keep a slight bend.',
  },
  'single-leg-press': {
    steps: [
      'Put one foot on the platform in line with your hip, and the other out of the way.',
      'Bend your knee towards your chest.',
      'Press until your leg is almost straight, and change legs after the set.',
    ],
    mistake: 'your knee falling inwards. Keep it over your toes.',
  },
  'single-leg-extension': {
    steps: [
      "Line your knee up with the machine's pivot, with one ankle behind the pad.",
      'Straighten that leg and pause.',
      'Lower slowly, and change legs after the set.',
    ],
    mistake: 'twisting in the seat. Keep both hips down.',
  },
  'bodyweight-squat': {
    steps: [
      'Stand with your feet shoulder-width apart and your toes slightly out.',
      'Reach forward and sit down until your thighs are level with the floor.',
      STAND_UP,
    ],
    mistake: 'heels lifting. Widen your stance and sit back a little.',
  },
  'bodyweight-lunge': {
    steps: ['Stand tall with your hands on your hips.', LUNGE_FORWARD, STEP_BACK],
    mistake: 'your front knee falling inwards. Keep it over your toes.',
  },
  'jump-squat': {
    steps: [
      'Stand with your feet shoulder-width apart and dip into a half squat.',
      'Jump as high as you can.',
      'Land softly and sink into the next rep.',
    ],
    mistake: 'stiff, noisy landings. Bend your knees as you touch down.',
  },
  'pistol-squat': {
    steps: [
      'Stand on one leg with the other leg and both arms out in front.',
      'Sit down as far as you can with your heel on the floor.',
      'Stand up without touching the other foot down.',
    ],
    mistake: 'falling into the bottom. Squat to a box until you can control it.',
  },
  'sissy-squat': {
    steps: [
      'Hold a support and rise onto the balls of your feet.',
      'Push your knees forward and lean back, staying straight from knees to shoulders.',
      'Straighten your knees to come back up.',
    ],
    mistake: 'bending at the hips. Keep them forward and go less deep.',
  },
  'cossack-squat': {
    steps: [
      'Stand with your feet about twice shoulder-width apart.',
      'Sit down over one foot while the other leg stays straight, toes up.',
      'Push back to the middle, then change sides.',
    ],
    mistake: 'the heel of your bent leg lifting. Go less deep instead.',
  },
  'reverse-nordic': {
    steps: [
      'Kneel upright on a mat with your glutes squeezed.',
      'Lean back slowly, staying straight from knees to shoulders.',
      'Push your shins into the floor to come back up.',
    ],
    mistake: 'an arching lower back. Lean less far.',
  },
  'wall-sit': {
    steps: [
      'Lean your back on a wall with your feet a long step in front.',
      'Slide down until your thighs are level with the floor.',
      'Hold still and keep breathing.',
    ],
    mistake: 'propping your hands on your knees. Let your legs hold you.',
  },
  'barbell-walking-lunge': {
    steps: [
      'Stand with the bar on your upper back and a clear path ahead.',
      LUNGE_FORWARD,
      STEP_THROUGH,
    ],
    mistake: 'rushing and wobbling. Find your balance between steps.',
  },
  'barbell-split-squat': {
    steps: [
      'With the bar on your upper back, stand in a long stride with your back heel raised.',
      LOWER_KNEE,
      RISE,
    ],
    mistake: 'feet in one line. Keep them hip-width apart.',
  },
  'smith-machine-split-squat': {
    steps: [
      'With the bar on your upper back, put one foot well ahead of it and one behind.',
      LOWER_KNEE,
      RISE,
    ],
    mistake: 'a cramped stance. Your front heel should stay down.',
  },
  'jumping-lunge': {
    steps: [
      'Start in a lunge with your back knee just above the floor.',
      'Jump up and swap legs in the air.',
      'Land softly in a lunge on the other side.',
    ],
    mistake: 'your back knee hitting the floor. Slow down and land higher.',
  },
  'band-squat': {
    steps: ['Stand on a band and hold its other end at your shoulders.', SIT_DOWN, STAND_UP],
    mistake: 'the band pulling your chest down. Keep your elbows up.',
  },
};
