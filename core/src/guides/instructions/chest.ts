import type { InstructionTable } from './instructionTable';

const LIE_UNDER_BAR =
  'Set the safety bars or get a spotter. Lie with your eyes under the bar and grip it a little wider than your shoulders.';
const PRESS_UP = 'Press up until your arms are straight.';
const PRESS_FORWARD = 'Press the handles forward until your arms are straight.';
const RETURN_TO_CHEST = 'Let them come back slowly until your hands are beside your chest.';
const PLANK = 'Put your hands under your shoulders and make a straight line from head to heels.';
const PUSH_UP = 'Push back up until your arms are straight.';
const OPEN_ARMS = 'With a small bend in your elbows, open your arms until your chest stretches.';
const CLOSE_ARMS = 'Bring the dumbbells back together along the same arc.';
const RETURN_WIDE = 'Open your arms slowly until your chest stretches.';
const PRESS_AND_HOOK =
  'Press until your arms are straight, and twist the bar onto its hooks after the last rep.';

export const CHEST_INSTRUCTIONS: InstructionTable = {
  'bench-press': {
    steps: [
      LIE_UNDER_BAR,
      'Plant your feet, squeeze your shoulder blades together and lift the bar out.',
      'Lower it to the middle of your chest.',
      'Press it back up over your shoulders.',
    ],
    mistake: 'elbows flared straight out. Keep them angled towards your ribs.',
  },
  'incline-bench-press': {
    steps: [
      'Set the bench to about 30 degrees and grip the bar a little wider than your shoulders.',
      'Lower the bar to just below your collarbones.',
      PRESS_UP,
    ],
    mistake: 'hips lifting off the bench. Keep them down, or it becomes a flat press.',
  },
  'dumbbell-bench-press': {
    steps: [
      'Sit with the dumbbells on your thighs, then lie back and hold them over your chest.',
      'Lower them to the sides of your chest, wrists above elbows.',
      PRESS_UP,
    ],
    mistake: 'dumbbells drifting wide. Keep your forearms upright.',
  },
  'incline-dumbbell-press': {
    steps: [
      'Set the bench to about 30 degrees and hold the dumbbells over your shoulders.',
      'Lower them to the sides of your upper chest.',
      PRESS_UP,
    ],
    mistake: 'a bench set too steep. Your shoulders take over past about 45 degrees.',
  },
  dip: {
    steps: [
      'Hold yourself on the parallel bars with straight arms.',
      'Lean forward and bend your elbows until your upper arms are level with the floor.',
      PUSH_UP,
    ],
    mistake: 'shoulders rolling forward at the bottom. Stop a little higher.',
  },
  'push-up': {
    steps: [PLANK, 'Bend your elbows until your chest nearly touches the floor.', PUSH_UP],
    mistake: 'sagging hips. Squeeze your glutes and tighten your stomach.',
  },
  'cable-fly': {
    steps: [
      'Set both pulleys at about shoulder height, take the handles and step forward.',
      'With a small bend in your elbows, bring your hands together in front of your chest.',
      RETURN_WIDE,
    ],
    mistake: 'bending your elbows into a press. Keep the same bend throughout.',
  },
  'pec-deck': {
    steps: [
      'Set the seat so that the handles are level with your chest.',
      'Keep your back on the pad and bring the handles together.',
      RETURN_WIDE,
    ],
    mistake: 'shoulders rolling off the pad. Keep your chest up.',
  },
  'machine-chest-press': {
    steps: [
      'Set the seat so that the handles are level with the middle of your chest.',
      PRESS_FORWARD,
      RETURN_TO_CHEST,
    ],
    mistake: 'shoulders leaving the pad as you push. Keep them back.',
  },
  'dumbbell-fly': {
    steps: [
      'Lie on a flat bench with the dumbbells over your chest, palms facing each other.',
      OPEN_ARMS,
      CLOSE_ARMS,
    ],
    mistake: 'going too deep. Stop when your elbows are level with the bench.',
  },
  'decline-bench-press': {
    steps: [
      'Hook your legs under the pads, lie back and lift the bar out over your shoulders.',
      'Lower it to the bottom of your chest.',
      PRESS_UP,
    ],
    mistake: 'the bar drifting towards your neck. Aim low, and use a spotter.',
  },
  'paused-bench-press': {
    steps: [
      LIE_UNDER_BAR,
      'Lower the bar to your chest and hold it still for one or two seconds.',
      PRESS_UP,
    ],
    mistake: "relaxing in the pause. Stay tight so that the bar doesn't sink.",
  },
  'wide-grip-bench-press': {
    steps: [
      "Lie under the bar and grip it about a hand's width wider than usual.",
      'Lower it to the middle of your chest with your shoulder blades squeezed.',
      PRESS_UP,
    ],
    mistake: 'a grip so wide that your shoulders pinch. Move your hands in.',
  },
  'feet-up-bench-press': {
    steps: [
      'Lift the bar out, then put your feet flat on the end of the bench.',
      'Lower the bar to the middle of your chest.',
      PRESS_UP,
    ],
    mistake: 'using your normal weight. You have less balance, so go lighter.',
  },
  'spoto-press': {
    steps: [
      LIE_UNDER_BAR,
      'Lower the bar and hold it still about two fingers above your chest.',
      PRESS_UP,
    ],
    mistake: 'stopping higher with each rep. Pause at the same spot every time.',
  },
  'pin-press': {
    steps: [
      "Set the rack's safety pins just above your chest and lie under the bar.",
      'Press it from a dead stop until your arms are straight.',
      'Lower it to the pins and let it settle.',
    ],
    mistake: 'bouncing off the pins. Start each rep from a still bar.',
  },
  'floor-press': {
    steps: [
      'Lie on the floor under a low rack with your knees bent, and lift the bar out.',
      'Lower it until your upper arms rest on the floor.',
      PRESS_UP,
    ],
    mistake: 'slamming your elbows down. Touch the floor gently.',
  },
  'decline-dumbbell-press': {
    steps: [
      'Hook your legs under the pads and lie back with the dumbbells at your chest.',
      PRESS_UP,
      'Lower them to the sides of your lower chest.',
    ],
    mistake: 'dumbbells drifting over your face. Keep them above your chest.',
  },
  'dumbbell-floor-press': {
    steps: [
      'Lie on the floor with your knees bent and the dumbbells over your chest.',
      'Lower them until your upper arms rest on the floor.',
      PRESS_UP,
    ],
    mistake: 'bouncing your elbows off the floor. Pause for a moment.',
  },
  'squeeze-press': {
    steps: [
      'Lie on a bench and push two dumbbells together over your chest.',
      'Lower them to your chest, still pushing them together.',
      PRESS_UP,
    ],
    mistake: 'the dumbbells coming apart. Squeeze for the whole rep.',
  },
  'incline-dumbbell-fly': {
    steps: [
      'Lie on a bench at about 30 degrees with the dumbbells above you, palms facing each other.',
      OPEN_ARMS,
      CLOSE_ARMS,
    ],
    mistake: 'locked elbows. Keep them slightly bent.',
  },
  'decline-dumbbell-fly': {
    steps: [
      'Hook your legs into a decline bench and hold the dumbbells over your lower chest.',
      OPEN_ARMS,
      CLOSE_ARMS,
    ],
    mistake: 'arms drifting towards your head. Open them in line with your chest.',
  },
  'dumbbell-pullover': {
    steps: [
      'Lie on a bench and hold one dumbbell over your chest in both hands.',
      'With nearly straight arms, lower it behind your head until you feel a stretch.',
      'Pull it back over your chest.',
    ],
    mistake: 'an arching lower back. Keep your ribs down.',
  },
  'low-to-high-cable-fly': {
    steps: [
      'Set both pulleys low, take the handles and step forward with your palms facing ahead.',
      'Sweep your hands up and together to the height of your upper chest.',
      'Lower them slowly along the same arc.',
    ],
    mistake: 'turning it into a curl. Keep your elbows only slightly bent.',
  },
  'high-to-low-cable-fly': {
    steps: [
      'Set both pulleys above your head, take the handles and step forward.',
      'Sweep your hands down and together in front of your waist.',
      RETURN_WIDE,
    ],
    mistake: 'rocking forward to move the weight. Keep your body still.',
  },
  'cable-chest-press': {
    steps: [
      'Set the pulleys at chest height and face away from them, one foot forward.',
      PRESS_FORWARD,
      RETURN_TO_CHEST,
    ],
    mistake: 'being pulled backwards. Lean in slightly and tighten your stomach.',
  },
  'incline-machine-press': {
    steps: [
      'Set the seat so that the handles are level with your upper chest.',
      'Press up and forward until your arms are straight.',
      RETURN_TO_CHEST,
    ],
    mistake: 'shrugging as you press. Keep your shoulders down.',
  },
  'decline-machine-press': {
    steps: [
      'Set the seat so that the handles are level with your lower chest.',
      'Press forward and down until your arms are straight.',
      RETURN_TO_CHEST,
    ],
    mistake: 'leaning forward to finish. Keep your back on the pad.',
  },
  'iso-lateral-chest-press': {
    steps: [
      'Load both arms equally and set the seat so that the handles are at chest height.',
      PRESS_FORWARD,
      RETURN_TO_CHEST,
    ],
    mistake: 'your stronger arm racing ahead. Move both at one speed.',
  },
  'smith-machine-bench-press': {
    steps: [
      'Place a flat bench so that the bar comes down to the middle of your chest.',
      'Unhook the bar and lower it to your chest.',
      PRESS_AND_HOOK,
    ],
    mistake: 'a bench in the wrong spot. Check it with the empty bar first.',
  },
  'smith-machine-incline-press': {
    steps: [
      'Set a bench to about 30 degrees, with the bar above your upper chest.',
      'Unhook the bar and lower it to just below your collarbones.',
      PRESS_AND_HOOK,
    ],
    mistake: 'the bar coming down over your throat. Move the bench back.',
  },
  'smith-machine-decline-press': {
    steps: [
      'Place a decline bench so that the bar is above your lower chest, and hook your legs in.',
      'Unhook the bar and lower it to your chest.',
      PRESS_AND_HOOK,
    ],
    mistake: 'skipping the safety stops. Set them at chest height first.',
  },
  'assisted-dip': {
    steps: [
      'Choose the assistance, hold the bars and kneel on the pad. More weight makes it easier.',
      'Bend your elbows until your upper arms are level with the floor.',
      PUSH_UP,
    ],
    mistake: 'shoulders creeping up to your ears. Keep them pressed down.',
  },
  'ring-dip': {
    steps: [
      'Hold yourself on the rings with straight arms, hands beside your hips.',
      'Lower slowly until your shoulders are level with your elbows.',
      PUSH_UP,
    ],
    mistake: 'the rings drifting away. Keep them close to your body.',
  },
  'incline-push-up': {
    steps: [
      'Put your hands on a bench and step back until your body is straight.',
      'Lower your chest to the edge of the bench.',
      PUSH_UP,
    ],
    mistake: 'hips left behind. Move your body as one piece.',
  },
  'decline-push-up': {
    steps: [
      'Put your feet on a bench and your hands on the floor under your shoulders.',
      'Lower until your face nearly touches the floor.',
      PUSH_UP,
    ],
    mistake: 'a sagging lower back. Tighten your stomach or use a lower bench.',
  },
  'deficit-push-up': {
    steps: [
      'Put each hand on a plate or a low block, with your body straight.',
      'Lower your chest until it is below your hands.',
      PUSH_UP,
    ],
    mistake: 'dropping into the stretch. Go down slowly.',
  },
  'kneeling-push-up': {
    steps: [
      'Kneel, and walk your hands forward until you are straight from head to knees.',
      'Lower your chest nearly to the floor.',
      PUSH_UP,
    ],
    mistake: 'hips staying in the air. Bring them down with your chest.',
  },
  'clap-push-up': {
    steps: [
      PLANK,
      'Lower your chest, then push hard enough to leave the floor and clap.',
      'Land on your hands and bend your elbows at once.',
    ],
    mistake: 'landing on locked arms. Catch yourself softly.',
  },
  'seated-cable-fly': {
    steps: [
      'Sit on an upright bench between two pulleys set at chest height.',
      'With a small bend in your elbows, bring the handles together in front of you.',
      RETURN_WIDE,
    ],
    mistake: 'leaning off the backrest. Let your chest do the work.',
  },
  'incline-cable-press': {
    steps: [
      'Lie on an incline bench between two low pulleys, with the handles at your chest.',
      'Press up and together until your arms are straight.',
      RETURN_TO_CHEST,
    ],
    mistake: 'the cables pulling your hands wide. Keep your wrists above your elbows.',
  },
  'band-fly': {
    steps: [
      'Fix a band behind you at about shoulder height and step forward with an end in each hand.',
      'With a small bend in your elbows, bring your hands together.',
      RETURN_WIDE,
    ],
    mistake: 'a slack band at the start. Step further forward.',
  },
  'around-the-world': {
    steps: [
      'Lie on a bench with light dumbbells beside your thighs, palms up.',
      'Sweep them out in a wide circle, level with the floor, until they meet beyond your head.',
      'Bring them back the same way.',
    ],
    mistake: 'too much weight. Your arms should never drop below the bench.',
  },
  'band-chest-press': {
    steps: [
      'Fix a band behind you and hold its ends beside your chest, one foot forward.',
      'Press forward until your arms are straight.',
      'Bring your hands back slowly.',
    ],
    mistake: 'letting the band snap back. Resist it all the way.',
  },
  'svend-press': {
    steps: [
      'Stand and squeeze a light plate between your palms at your chest.',
      'Push it straight out, squeezing as hard as you can.',
      'Bring it back to your chest.',
    ],
    mistake: 'holding the plate with your fingers. Use the pressure of your palms.',
  },
  'single-arm-cable-fly': {
    steps: [
      'Stand side-on to a pulley at shoulder height, with the handle in your nearer hand.',
      'Sweep your hand across the front of your chest.',
      'Let your arm open slowly, and change sides after the set.',
    ],
    mistake: 'twisting with the cable. Keep your shoulders square.',
  },
  'ring-push-up': {
    steps: [
      'Hold rings set just above the floor, with your arms and body straight.',
      'Lower your chest between your hands.',
      PUSH_UP,
    ],
    mistake: 'the rings sliding apart. Keep them under your shoulders.',
  },
  'single-arm-push-up': {
    steps: [
      'Start in a push-up with your feet wide and one hand behind your back.',
      'Lower your chest with your elbow close to your side.',
      'Push back up, and change arms after the set.',
    ],
    mistake: 'twisting your hips. Use a raised surface until you can stay level.',
  },
  'scapular-push-up': {
    steps: [
      PLANK,
      'With straight arms, let your chest sink as your shoulder blades come together.',
      'Push the floor away to spread them apart.',
    ],
    mistake: 'bending your elbows. Only your shoulder blades move.',
  },
  'band-push-up': {
    steps: [
      'Pass a band across your upper back and pin its ends under your hands.',
      'With your body straight, lower your chest nearly to the floor.',
      PUSH_UP,
    ],
    mistake: 'the band riding up to your neck. Keep it over your shoulder blades.',
  },
};
