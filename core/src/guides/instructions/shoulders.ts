import type { InstructionTable } from './instructionTable';

const PRESS_OVERHEAD = 'Press overhead until your arms are straight.';
const LOWER_TO_EARS = 'Lower slowly until your hands are beside your ears.';
const RAISE_SIDEWAYS =
  'With a small bend in your elbows, raise your arms sideways to shoulder height.';
const RAISE_FORWARD = 'With nearly straight arms, lift forward to shoulder height.';
const LOWER_SLOWLY = 'Lower slowly to the start.';
const RETURN_SLOWLY = 'Come back slowly to the start.';
const CHANGE_ARMS = 'Come back slowly, and change arms after the set.';
const LEAD_WITH_ELBOWS = 'Lead with your elbows and pull up to your chest.';
const ROTATE_OUT = 'Keep your elbow at your side and turn your forearm outwards.';

export const SHOULDER_INSTRUCTIONS: InstructionTable = {
  'overhead-press': {
    steps: [
      'Stand with the bar on the front of your shoulders, hands just outside them.',
      'Squeeze your glutes, pull your chin back and press straight up.',
      'Finish with the bar over your head, then lower it to your shoulders.',
    ],
    mistake: 'leaning back. Keep your ribs down and your stomach tight.',
  },
  'dumbbell-shoulder-press': {
    steps: [
      'Sit on an upright bench with the dumbbells beside your ears.',
      PRESS_OVERHEAD,
      LOWER_TO_EARS,
    ],
    mistake: 'arching off the backrest. Keep your back against it.',
  },
  'lateral-raise': {
    steps: ['Stand with a light dumbbell at each side.', RAISE_SIDEWAYS, LOWER_SLOWLY],
    mistake: 'swinging or shrugging. Go lighter and lead with your elbows.',
  },
  'cable-lateral-raise': {
    steps: [
      'Stand side-on to a low pulley, with the handle in your further hand.',
      'Raise that arm out to the side, to shoulder height.',
      CHANGE_ARMS,
    ],
    mistake: 'jerking your body to start the rep. Keep it still.',
  },
  'face-pull': {
    steps: [
      'Set a rope at face height, take both ends and step back.',
      'Pull it towards your face, elbows high, until your hands are beside your ears.',
      RETURN_SLOWLY,
    ],
    mistake: 'elbows dropping into a row. Keep them level with your shoulders.',
  },
  'rear-delt-fly': {
    steps: [
      'Lean well forward with a flat back and let the dumbbells hang.',
      RAISE_SIDEWAYS,
      LOWER_SLOWLY,
    ],
    mistake: 'bobbing up to swing the weights. Keep your chest down.',
  },
  'reverse-pec-deck': {
    steps: [
      'Sit facing the pad, with the handles at shoulder height.',
      'With nearly straight arms, sweep them out until they are in line with your body.',
      RETURN_SLOWLY,
    ],
    mistake: 'shrugging. Keep your shoulders down and reach wide.',
  },
  'arnold-press': {
    steps: [
      'Sit with the dumbbells in front of your shoulders, palms facing you.',
      'Open your elbows and press up, turning your palms forward.',
      'Reverse the turn as you lower.',
    ],
    mistake: 'rushing the turn. Spread it over the whole press.',
  },
  'machine-shoulder-press': {
    steps: [
      'Set the seat so that the handles are just above your shoulders.',
      PRESS_OVERHEAD,
      LOWER_SLOWLY,
    ],
    mistake: 'hips sliding forward. Sit right back in the seat.',
  },
  'seated-overhead-press': {
    steps: [
      'Sit on an upright bench in a rack, with the bar at your collarbones.',
      PRESS_OVERHEAD,
      'Lower the bar in front of your face to your collarbones.',
    ],
    mistake: 'pressing out in front. Keep the bar close to your face.',
  },
  'push-press': {
    steps: [
      'Stand with the bar on the front of your shoulders.',
      'Dip a little at the knees, keeping your body upright.',
      'Drive up with your legs and press the bar overhead.',
    ],
    mistake: 'tipping forward in the dip. Go straight down and up.',
  },
  'behind-the-neck-press': {
    steps: [
      'Rest a light bar on your upper back with a wide grip.',
      PRESS_OVERHEAD,
      'Lower it behind your head only as far as is comfortable.',
    ],
    mistake: 'forcing your head forward. If you have to, press from the front instead.',
  },
  'z-press': {
    steps: [
      'Sit on the floor with your legs straight and the bar at your collarbones.',
      PRESS_OVERHEAD,
      LOWER_SLOWLY,
    ],
    mistake: 'slumping or leaning back. Sit tall and spread your legs a little.',
  },
  'smith-machine-shoulder-press': {
    steps: [
      'Place an upright bench so that the bar passes just in front of your face.',
      'Unhook the bar and lower it to just below your chin.',
      PRESS_OVERHEAD,
    ],
    mistake: 'sitting too far back. Keep your elbows under the bar.',
  },
  'cable-shoulder-press': {
    steps: [
      'Stand between two low pulleys with the handles beside your ears.',
      PRESS_OVERHEAD,
      LOWER_TO_EARS,
    ],
    mistake: 'the cables pulling your hands wide. Keep your wrists above your elbows.',
  },
  'kettlebell-press': {
    steps: [
      'Hold the kettlebell at your shoulder, resting on the back of your forearm.',
      'Press it up until your arm is beside your ear.',
      CHANGE_ARMS,
    ],
    mistake: 'your wrist bending back. Point your knuckles at the ceiling.',
  },
  'landmine-press': {
    steps: [
      'Hold the end of the bar at one shoulder, with one foot forward.',
      'Press up and forward until your arm is straight.',
      CHANGE_ARMS,
    ],
    mistake: 'twisting or leaning back. Keep your ribs down.',
  },
  'machine-lateral-raise': {
    steps: [
      'Set the seat so that your shoulders line up with the pivots.',
      'Push the pads out and up until your elbows are at shoulder height.',
      LOWER_SLOWLY,
    ],
    mistake: 'pulling with your hands. Push through your elbows.',
  },
  'seated-lateral-raise': {
    steps: [
      'Sit on the end of a bench with a light dumbbell at each side.',
      RAISE_SIDEWAYS,
      LOWER_SLOWLY,
    ],
    mistake: 'rocking to start the rep. Sit still.',
  },
  'band-lateral-raise': {
    steps: [
      'Stand on the middle of a band with an end in each hand.',
      RAISE_SIDEWAYS,
      LOWER_SLOWLY,
    ],
    mistake: 'a band too strong to reach shoulder height. Use a lighter one.',
  },
  'front-raise': {
    steps: ['Stand with the dumbbells in front of your thighs.', RAISE_FORWARD, LOWER_SLOWLY],
    mistake: 'swinging from the hips. Keep your body still.',
  },
  'barbell-front-raise': {
    steps: [
      'Hold a light bar at your thighs, overhand and shoulder-width.',
      RAISE_FORWARD,
      LOWER_SLOWLY,
    ],
    mistake: 'leaning back as it rises. Tighten your stomach and go lighter.',
  },
  'cable-front-raise': {
    steps: [
      'Face away from a low pulley, holding the handle in front of your thighs.',
      RAISE_FORWARD,
      LOWER_SLOWLY,
    ],
    mistake: 'the cable dragging your arms down. Resist it.',
  },
  'plate-front-raise': {
    steps: ['Hold a plate by its sides in front of your hips.', RAISE_FORWARD, LOWER_SLOWLY],
    mistake: 'bumping the plate up with your hips. Start each rep still.',
  },
  'cable-rear-delt-fly': {
    steps: [
      'Face two high pulleys and take each cable in the opposite hand.',
      'With nearly straight arms, sweep your hands out and back.',
      RETURN_SLOWLY,
    ],
    mistake: 'bending and straightening your elbows. Keep them fixed.',
  },
  'rear-delt-row': {
    steps: [
      'Lean well forward with a flat back and let the dumbbells hang.',
      'Pull your elbows up and out, in line with your shoulders.',
      LOWER_SLOWLY,
    ],
    mistake: 'elbows tucking in. Keep them wide.',
  },
  'y-raise': {
    steps: [
      'Lie face down on an incline bench with very light dumbbells.',
      'Raise your arms forward and out into a Y, thumbs up.',
      LOWER_SLOWLY,
    ],
    mistake: 'lifting your chest to go higher. Keep it on the pad.',
  },
  'upright-row': {
    steps: [
      'Hold the bar at your thighs, overhand and about shoulder-width.',
      LEAD_WITH_ELBOWS,
      LOWER_SLOWLY,
    ],
    mistake: 'pulling too high. Stop with your elbows at shoulder height.',
  },
  'dumbbell-upright-row': {
    steps: [
      'Stand with the dumbbells in front of your thighs, palms facing you.',
      LEAD_WITH_ELBOWS,
      LOWER_SLOWLY,
    ],
    mistake: 'hands rising above your elbows. Keep your elbows higher.',
  },
  'cable-upright-row': {
    steps: [
      'Stand close to a low pulley and hold a straight bar overhand.',
      LEAD_WITH_ELBOWS,
      LOWER_SLOWLY,
    ],
    mistake: 'leaning back. Stand tall with the bar close to you.',
  },
  'external-rotation': {
    steps: [
      'Stand side-on to a pulley at elbow height, with the handle in your further hand.',
      ROTATE_OUT,
      CHANGE_ARMS,
    ],
    mistake: 'your elbow leaving your side. Hold a towel under it.',
  },
  'band-pull-apart': {
    steps: [
      'Hold a band in front of your chest with straight arms.',
      'Pull it apart until it touches your chest.',
      RETURN_SLOWLY,
    ],
    mistake: 'ribs flaring and shoulders rising. Keep both down.',
  },
  'pike-push-up': {
    steps: [
      'From a push-up position, walk your feet in until your hips are high.',
      'Bend your elbows to lower your head just in front of your hands.',
      'Push back up and away.',
    ],
    mistake: 'hips dropping. Keep the upside-down V.',
  },
  'handstand-push-up': {
    steps: [
      'Kick up to a handstand against a wall, with a mat under your head.',
      'Lower slowly until your head lightly touches the mat.',
      'Press until your arms are straight.',
    ],
    mistake: 'landing on your head. Do pike push-ups until you can control the descent.',
  },
  'handstand-hold': {
    steps: [
      'Put your hands shoulder-width apart, a short way from a wall.',
      'Kick up and rest your heels on the wall.',
      'Push the floor away and hold with straight arms.',
    ],
    mistake: 'a banana-shaped back. Pull your ribs in and squeeze your glutes.',
  },
  'standing-dumbbell-press': {
    steps: [
      'Stand with the dumbbells beside your ears and your glutes squeezed.',
      PRESS_OVERHEAD,
      LOWER_TO_EARS,
    ],
    mistake: 'helping with your legs. Keep your knees still.',
  },
  'single-arm-shoulder-press': {
    steps: [
      'Stand with one dumbbell at your shoulder and your stomach tight.',
      'Press it up until your arm is straight.',
      CHANGE_ARMS,
    ],
    mistake: 'leaning to the side. Keep your shoulders level.',
  },
  'chest-supported-rear-delt-fly': {
    steps: [
      'Lie face down on a low incline bench with the dumbbells hanging.',
      RAISE_SIDEWAYS,
      LOWER_SLOWLY,
    ],
    mistake: 'arms drifting towards your hips. Reach straight out to the sides.',
  },
  'log-press': {
    steps: [
      'Lift the log onto your lap and hug it to your chest.',
      'Stand up, rolling it to your shoulders with your elbows high.',
      'Dip at the knees and drive it overhead.',
    ],
    mistake: 'elbows dropping before the press. Keep them up.',
  },
  'single-arm-cable-reverse-fly': {
    steps: [
      'Stand side-on to a pulley at shoulder height and reach across for the handle.',
      'With a nearly straight arm, sweep it out to your side.',
      CHANGE_ARMS,
    ],
    mistake: 'turning your body. Keep your chest facing forward.',
  },
  'dumbbell-external-rotation': {
    steps: [
      'Lie on your side with a light dumbbell in your top hand, elbow bent to a right angle.',
      'Keep your elbow on your ribs and turn your forearm up.',
      CHANGE_ARMS,
    ],
    mistake: 'rolling backwards. Keep your shoulders stacked.',
  },
  'band-external-rotation': {
    steps: [
      'Stand side-on to a band fixed at elbow height, holding it in your further hand.',
      ROTATE_OUT,
      CHANGE_ARMS,
    ],
    mistake: 'straightening your arm. Keep a right angle at the elbow.',
  },
  'internal-rotation': {
    steps: [
      'Stand side-on to a pulley at elbow height, with the handle in your nearer hand.',
      'Keep your elbow at your side and bring your forearm across your stomach.',
      CHANGE_ARMS,
    ],
    mistake: 'your shoulder rolling forward. Keep it back.',
  },
  'band-face-pull': {
    steps: [
      'Fix a band at face height, hold it in both hands and step back.',
      'Pull it apart and towards your face, elbows high.',
      RETURN_SLOWLY,
    ],
    mistake: 'pushing your head to the band. Keep your neck still.',
  },
  'band-front-raise': {
    steps: [
      'Stand on a band and hold its ends in front of your thighs.',
      RAISE_FORWARD,
      LOWER_SLOWLY,
    ],
    mistake: 'shrugging at the top. Keep your shoulders down.',
  },
  'kettlebell-halo': {
    steps: [
      'Hold a light kettlebell upside down by its horns, in front of your chest.',
      'Circle it closely around your head.',
      'Bring it back to the front, then go the other way.',
    ],
    mistake: 'ducking your head. Stand tall and move only your arms.',
  },
};
