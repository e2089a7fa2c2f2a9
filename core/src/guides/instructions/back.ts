import type { InstructionTable } from './instructionTable';

const STAND_TALL = 'Push the floor away and stand tall, keeping the bar against your legs.';
const LOWER_BAR = 'Push your hips back to lower it the same way.';
const LOWER_ARMS = 'Lower slowly until your arms are straight.';
const REACH_FORWARD = 'Let your arms straighten slowly until your back stretches.';
const REACH_UP = 'Let it rise slowly until your arms are straight.';
const PULL_CHIN_UP = 'Pull your elbows down until your chin is over the bar.';
const PULL_TO_CHEST = 'Lean back slightly and pull it to your upper chest.';
const SHRUG = 'Lift your shoulders straight up towards your ears and pause.';
const LOWER_SHOULDERS = 'Lower them slowly, all the way.';

export const BACK_INSTRUCTIONS: InstructionTable = {
  deadlift: {
    steps: [
      'Stand hip-width with the bar over the middle of your feet.',
      'Bend down, grip it just outside your legs and flatten your back.',
      STAND_TALL,
      LOWER_BAR,
    ],
    mistake: 'a rounded back. Lift your chest and tighten your stomach before you pull.',
  },
  'barbell-row': {
    steps: [
      'Hold the bar, soften your knees and lean well forward with a flat back.',
      'Pull the bar to your lower ribs.',
      LOWER_ARMS,
    ],
    mistake: 'standing up to heave the bar. Keep your back at the same angle.',
  },
  'pull-up': {
    steps: [
      'Hang from the bar with your palms facing away, a little wider than your shoulders.',
      PULL_CHIN_UP,
      LOWER_ARMS,
    ],
    mistake: 'half reps. Start each one from straight arms.',
  },
  'chin-up': {
    steps: [
      'Hang from the bar with your palms facing you, shoulder-width apart.',
      PULL_CHIN_UP,
      LOWER_ARMS,
    ],
    mistake: 'craning your neck to reach the bar. Lift your chest instead.',
  },
  'lat-pulldown': {
    steps: [
      'Sit with your thighs under the pads and hold the bar wider than your shoulders.',
      PULL_TO_CHEST,
      REACH_UP,
    ],
    mistake: 'swinging back to move the weight. Keep your body still.',
  },
  'seated-cable-row': {
    steps: [
      'Sit tall with your feet on the plates and your knees slightly bent.',
      'Pull the handle to your stomach and squeeze your shoulder blades together.',
      REACH_FORWARD,
    ],
    mistake: 'rocking far back and forth. Stay close to upright.',
  },
  'dumbbell-row': {
    steps: [
      'Put one knee and one hand on a bench, with the dumbbell hanging from the other hand.',
      'Pull it towards your hip with your back flat.',
      'Lower it fully, and change sides after the set.',
    ],
    mistake: 'twisting to lift the weight. Keep your shoulders level.',
  },
  't-bar-row': {
    steps: [
      'Stand over the bar, lean forward with a flat back and take the handle.',
      'Pull it towards your lower chest.',
      LOWER_ARMS,
    ],
    mistake: 'jerking with your legs and back. Hold your position and go lighter.',
  },
  'chest-supported-row': {
    steps: [
      'Lie face down on an incline bench with the dumbbells hanging below you.',
      'Pull your elbows back and squeeze your shoulder blades together.',
      LOWER_ARMS,
    ],
    mistake: 'your chest lifting off the pad. Keep it down.',
  },
  'machine-row': {
    steps: [
      'Set the chest pad so that you can just reach the handles.',
      'Pull your elbows back past your ribs.',
      REACH_FORWARD,
    ],
    mistake: 'leaning away from the pad. Keep your chest on it.',
  },
  'sumo-deadlift': {
    steps: [
      'Stand wide with your toes turned out and your shins at the bar.',
      'Grip the bar between your legs, push your knees out and flatten your back.',
      STAND_TALL,
      LOWER_BAR,
    ],
    mistake: 'hips shooting up first. Raise your hips and chest together.',
  },
  'trap-bar-deadlift': {
    steps: [
      'Stand in the middle of the bar, bend your hips and knees and take the handles.',
      'With a flat back, push the floor away and stand tall.',
      LOWER_BAR,
    ],
    mistake: 'the bar tipping. Grip the exact middle of the handles.',
  },
  'deficit-deadlift': {
    steps: [
      'Stand on a plate or a low platform and grip the bar with a flat back.',
      STAND_TALL,
      LOWER_BAR,
    ],
    mistake: 'a platform so high that your back rounds. A few centimetres is enough.',
  },
  'paused-deadlift': {
    steps: [
      'Set up as for a deadlift, with a flat back.',
      'Lift the bar to the middle of your shins and hold it for two seconds.',
      'Stand tall, then lower it to the floor.',
    ],
    mistake: 'the bar drifting forward in the pause. Keep it against your legs.',
  },
  'snatch-grip-deadlift': {
    steps: [
      'Take a very wide grip and set your hips a little lower than for a deadlift.',
      STAND_TALL,
      LOWER_BAR,
    ],
    mistake: 'a rounding upper back. Keep your chest up and go lighter.',
  },
  'dumbbell-deadlift': {
    steps: [
      'Stand hip-width with a dumbbell at each side.',
      'Push your hips back and bend your knees until the dumbbells reach your lower shins.',
      'Push the floor away and stand tall.',
    ],
    mistake: 'rounding your back to reach the floor. Stop while it is still flat.',
  },
  'kettlebell-deadlift': {
    steps: [
      'Stand with the kettlebell between your feet.',
      'Push your hips back, bend your knees and take the handle in both hands.',
      'Stand tall, then put it back in the same spot.',
    ],
    mistake: 'a kettlebell too far in front. Start with it between your ankles.',
  },
  'smith-machine-deadlift': {
    steps: [
      'Set the bar at its lowest point and grip it with your shins close and your back flat.',
      STAND_TALL,
      LOWER_BAR,
    ],
    mistake: 'standing too far away. The bar belongs over the middle of your feet.',
  },
  'rack-pull': {
    steps: [
      'Rest the bar on pins at about knee height and grip it with a flat back.',
      'Drive your hips forward and stand tall.',
      'Lower the bar gently to the pins.',
    ],
    mistake: 'leaning back at the top. Finish upright.',
  },
  'block-pull': {
    steps: [
      'Rest the plates on blocks and grip the bar with a flat back.',
      STAND_TALL,
      'Lower it to the blocks and let it settle.',
    ],
    mistake: 'yanking the bar. Pull it tight first, then lift.',
  },
  'pendlay-row': {
    steps: [
      'With the bar on the floor, bend until your back is flat and nearly level.',
      'Pull the bar quickly to your lower chest.',
      'Return it to the floor for every rep.',
    ],
    mistake: 'your chest rising with the bar. Keep your back level.',
  },
  'underhand-barbell-row': {
    steps: [
      'Hold the bar with your palms facing forward, and lean over with a flat back.',
      'Pull it to your belly button, elbows close to your sides.',
      LOWER_ARMS,
    ],
    mistake: 'curling the bar. Lead with your elbows and keep your wrists straight.',
  },
  'seal-row': {
    steps: [
      'Lie face down on a high, flat bench with the bar beneath you.',
      'Pull the bar up to the underside of the bench.',
      LOWER_ARMS,
    ],
    mistake: 'kicking or lifting your chest. Stay flat on the bench.',
  },
  'meadows-row': {
    steps: [
      'Stand side-on to the end of a landmine bar, lean over and grip its tip overhand.',
      'Pull it up with your elbow out from your side.',
      'Lower it fully, and change sides after the set.',
    ],
    mistake: 'twisting your body open. Keep your chest facing the floor.',
  },
  'smith-machine-row': {
    steps: [
      'Stand close to the bar, unhook it and lean forward with a flat back.',
      'Pull it to your lower ribs.',
      LOWER_ARMS,
    ],
    mistake: 'shrugging the bar up. Drive your elbows back.',
  },
  'kettlebell-row': {
    steps: [
      'Support one hand and knee on a bench, with the kettlebell in the other hand.',
      'Pull it towards your hip with your back flat.',
      'Lower it fully, and change sides after the set.',
    ],
    mistake: 'a swinging kettlebell. Pause at the bottom.',
  },
  'gorilla-row': {
    steps: [
      'Stand wide over two kettlebells and bend down to them with a flat back.',
      'Row one to your hip while you push the other into the floor.',
      'Put it down and row the other.',
    ],
    mistake: 'hips rising as you tire. Keep your knees bent.',
  },
  'renegade-row': {
    steps: [
      'Get into a push-up position on two dumbbells, feet wide.',
      'Row one dumbbell to your ribs.',
      'Put it down and row the other.',
    ],
    mistake: 'rocking hips. Keep them level with the floor.',
  },
  'wide-grip-cable-row': {
    steps: [
      'Sit tall and hold a long bar overhand, wider than your shoulders.',
      'Pull it to your lower chest with your elbows out.',
      REACH_FORWARD,
    ],
    mistake: 'shoulders rising to your ears. Keep them down.',
  },
  'single-arm-cable-row': {
    steps: [
      'Sit tall at the cable row with a handle in one hand.',
      'Pull your elbow back past your ribs.',
      'Reach forward slowly, and change arms after the set.',
    ],
    mistake: 'turning your whole body. Keep your chest facing the machine.',
  },
  'iso-lateral-row': {
    steps: [
      'Load both arms equally and sit with your chest on the pad.',
      'Pull the handles to your ribs, together or one at a time.',
      REACH_FORWARD,
    ],
    mistake: 'twisting off the pad. Keep your chest square.',
  },
  'machine-low-row': {
    steps: [
      'Sit with your chest on the pad and reach down for the handles.',
      'Pull them towards your hips, elbows close to your sides.',
      REACH_FORWARD,
    ],
    mistake: 'shrugging as you pull. Keep your shoulders down.',
  },
  'machine-high-row': {
    steps: [
      'Sit with your chest on the pad and reach up for the handles.',
      'Pull your elbows down and back to your sides.',
      REACH_FORWARD,
    ],
    mistake: 'throwing yourself backwards. Stay against the pad.',
  },
  'inverted-row': {
    steps: [
      'Hang under a waist-high bar with your heels on the floor and your body straight.',
      'Pull your chest to the bar.',
      LOWER_ARMS,
    ],
    mistake: 'sagging hips. Squeeze your glutes, or raise the bar to make it easier.',
  },
  'wide-grip-lat-pulldown': {
    steps: [
      'Sit with your thighs under the pads and hold the bar near its ends.',
      PULL_TO_CHEST,
      REACH_UP,
    ],
    mistake: 'pulling behind your neck. Bring the bar down in front.',
  },
  'close-grip-lat-pulldown': {
    steps: ['Attach a V-handle and sit with your thighs under the pads.', PULL_TO_CHEST, REACH_UP],
    mistake: 'hunching over the handle. Lift your chest to meet it.',
  },
  'neutral-grip-lat-pulldown': {
    steps: [
      'Sit under the pads and hold a bar with your palms facing each other.',
      PULL_TO_CHEST,
      REACH_UP,
    ],
    mistake: 'cutting the stretch short. Straighten your arms on every rep.',
  },
  'underhand-lat-pulldown': {
    steps: [
      'Sit under the pads and hold the bar shoulder-width, palms facing you.',
      PULL_TO_CHEST,
      REACH_UP,
    ],
    mistake: 'curling your wrists. Keep them straight and lead with your elbows.',
  },
  'single-arm-lat-pulldown': {
    steps: [
      'Sit under the pads and reach up to a single handle.',
      'Pull your elbow down to your side.',
      'Reach up slowly, and change arms after the set.',
    ],
    mistake: 'leaning far to one side. Stay tall.',
  },
  'machine-lat-pulldown': {
    steps: [
      'Set the pads snugly on your thighs and reach up for the handles.',
      'Pull your elbows down until your hands are at your shoulders.',
      'Let the handles rise slowly until your arms are straight.',
    ],
    mistake: 'lifting off the seat. Tighten the thigh pads.',
  },
  'straight-arm-pulldown': {
    steps: [
      'Face a high pulley, take the bar and lean forward slightly.',
      'With nearly straight arms, sweep it down to your thighs.',
      'Let it rise slowly to head height.',
    ],
    mistake: 'bending your elbows. That turns it into a pushdown.',
  },
  'machine-pullover': {
    steps: [
      'Set the seat so that your shoulders line up with the pivot, elbows on the pads.',
      'Drive your elbows forward and down until the bar reaches your stomach.',
      'Let it go back slowly until you feel a stretch.',
    ],
    mistake: 'pulling with your hands. Push through your elbows.',
  },
  'wide-grip-pull-up': {
    steps: [
      'Hang with your palms facing away, well outside your shoulders.',
      PULL_CHIN_UP,
      LOWER_ARMS,
    ],
    mistake: 'a grip too wide for a full rep. Move your hands in.',
  },
  'neutral-grip-pull-up': {
    steps: [
      'Hang from parallel handles with your palms facing each other.',
      'Pull until your chin is above your hands.',
      LOWER_ARMS,
    ],
    mistake: 'swinging your legs. Keep them still.',
  },
  'negative-pull-up': {
    steps: [
      'Step or jump up so that your chin is over the bar.',
      'Take three to five seconds to lower to straight arms.',
      'Put your feet down and start again.',
    ],
    mistake: 'dropping through the last part. Stay slow to the end.',
  },
  'scapular-pull-up': {
    steps: [
      'Hang from the bar with straight arms and relaxed shoulders.',
      'Pull your shoulder blades down so that your body rises a little.',
      'Pause, then sink back slowly.',
    ],
    mistake: 'bending your elbows. Only your shoulders move.',
  },
  'muscle-up': {
    steps: [
      'Hang from the bar and start a small swing.',
      'As you swing back, pull hard to bring the bar to your lower chest.',
      'Lean over the bar and press until your arms are straight.',
    ],
    mistake: 'one elbow going over first. Build a higher pull until both go together.',
  },
  'assisted-pull-up': {
    steps: [
      'Choose the assistance, grip with your palms away and kneel on the pad. More weight makes it easier.',
      'Pull until your chin is above your hands.',
      LOWER_ARMS,
    ],
    mistake: 'bouncing at the bottom. Pause with straight arms.',
  },
  'assisted-chin-up': {
    steps: [
      'Choose the assistance, grip with your palms towards you and kneel on the pad. More weight makes it easier.',
      'Pull until your chin is above your hands.',
      LOWER_ARMS,
    ],
    mistake: 'sitting back on the pad. Keep your hips under your shoulders.',
  },
  'back-extension': {
    steps: [
      'Set the pad just below your hip bones and hook your ankles in.',
      'Bend at the hips to lower your chest.',
      'Rise until your body is in a straight line.',
    ],
    mistake: 'arching past straight at the top. Stop in line with your legs.',
  },
  'machine-back-extension': {
    steps: [
      'Sit with the pad on your upper back and your feet planted.',
      'Lean back smoothly against the pad.',
      'Come forward slowly.',
    ],
    mistake: 'throwing yourself back. Take two seconds each way.',
  },
  superman: {
    steps: [
      'Lie face down with your arms stretched ahead.',
      'Lift your arms, chest and legs a little way off the floor.',
      'Pause, then lower.',
    ],
    mistake: 'craning your neck. Keep looking at the floor.',
  },
  'barbell-shrug': {
    steps: ['Stand holding the bar in front of your thighs.', SHRUG, LOWER_SHOULDERS],
    mistake: 'rolling your shoulders. Go straight up and down.',
  },
  'dumbbell-shrug': {
    steps: ['Stand with a dumbbell at each side.', SHRUG, LOWER_SHOULDERS],
    mistake: 'bending your elbows. Let your arms hang.',
  },
  'trap-bar-shrug': {
    steps: [
      'Stand up inside the trap bar, holding the middle of the handles.',
      SHRUG,
      LOWER_SHOULDERS,
    ],
    mistake: 'bouncing with your knees. Keep your legs still.',
  },
  'cable-shrug': {
    steps: ['Stand between two low pulleys with a handle in each hand.', SHRUG, LOWER_SHOULDERS],
    mistake: 'your head poking forward. Keep your chin level.',
  },
  'machine-shrug': {
    steps: [
      "Take the machine's handles and stand tall with straight arms.",
      SHRUG,
      LOWER_SHOULDERS,
    ],
    mistake: 'tiny reps with too much weight. Lift as high as you can.',
  },
  'smith-machine-shrug': {
    steps: ['Set the bar at thigh height, stand close and unhook it.', SHRUG, LOWER_SHOULDERS],
    mistake: 'leaning on the bar. Stand upright.',
  },
  'kipping-pull-up': {
    steps: [
      'Hang from the bar and swing between an arched and a hollow body.',
      'As you swing back, drive your hips up and pull your chin over the bar.',
      'Push away from the bar into the next swing.',
    ],
    mistake: 'kipping before you can do strict reps. Build those first.',
  },
  'front-lever': {
    steps: [
      'Hang from the bar and pull your shoulder blades down.',
      'With straight arms, raise your body until it is level with the floor, face up.',
      'Hold still, then lower under control.',
    ],
    mistake: 'sagging hips. Tuck your knees until you can hold a line.',
  },
  'band-row': {
    steps: [
      'Fix a band at waist height and step back with an end in each hand.',
      'Pull your elbows back past your ribs.',
      REACH_FORWARD,
    ],
    mistake: 'a slack band at the start. Step further back.',
  },
  'chest-supported-t-bar-row': {
    steps: [
      'Lie with your chest on the pad and lift the handles off the rest.',
      'Pull your elbows back and squeeze your shoulder blades together.',
      LOWER_ARMS,
    ],
    mistake: 'arching off the pad. Keep your chest down and go lighter.',
  },
  'close-grip-pull-up': {
    steps: [
      'Hang with your palms facing away and your hands inside shoulder-width.',
      PULL_CHIN_UP,
      LOWER_ARMS,
    ],
    mistake: 'shoulders rounding at the top. Keep your chest up.',
  },
  'ring-pull-up': {
    steps: [
      'Hang from the rings with straight arms.',
      'Pull them to your chest, letting your hands turn naturally.',
      LOWER_ARMS,
    ],
    mistake: 'swinging. Let the rings settle between reps.',
  },
  'band-pulldown': {
    steps: [
      'Fix a band overhead and kneel under it with an end in each hand.',
      'Pull your elbows down to your sides.',
      REACH_UP,
    ],
    mistake: 'letting the band snap back. Resist it all the way.',
  },
  'band-deadlift': {
    steps: [
      'Stand on the middle of a band, bend down with a flat back and take both ends.',
      'Drive your hips forward and stand tall.',
      'Push your hips back to lower your hands to your shins.',
    ],
    mistake: 'no tension at the bottom. Grip the band lower.',
  },
};
