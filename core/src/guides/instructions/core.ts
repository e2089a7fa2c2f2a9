import type { InstructionTable } from './instructionTable';

const HANG = 'Hang from a bar with straight arms and still legs.';
const LIE_KNEES_BENT = 'Lie on your back with your knees bent and your feet flat.';
const LIE_FLAT = 'Lie on your back and press your lower back into the floor.';
const LOWER = 'Lower slowly to the start.';
const CHAIR =
  'Rest your forearms on the pads, with your back on the backrest and your legs hanging.';
const HIGH_PLANK = 'Start in a push-up position with your hands under your shoulders.';

export const CORE_INSTRUCTIONS: InstructionTable = {
  plank: {
    steps: [
      'Rest on your forearms with your elbows under your shoulders.',
      'Lift your knees so that you are straight from head to heels.',
      'Squeeze your stomach and glutes, and keep breathing.',
    ],
    mistake: 'sagging hips. End the set when you lose the line.',
  },
  'hanging-leg-raise': {
    steps: [HANG, 'Raise your straight legs to at least hip height, curling your hips up.', LOWER],
    mistake: 'swinging. Come to a stop between reps.',
  },
  'cable-crunch': {
    steps: [
      'Kneel facing a high pulley and hold the rope beside your head.',
      'Curl your ribs down towards your hips.',
      'Uncurl slowly.',
    ],
    mistake: 'sitting back onto your heels. Keep your hips still.',
  },
  crunch: {
    steps: [LIE_KNEES_BENT, 'Breathe out and curl your shoulder blades off the floor.', LOWER],
    mistake: 'pulling on your neck. Rest your fingertips by your ears.',
  },
  'ab-wheel-rollout': {
    steps: [
      'Kneel with the wheel under your shoulders and your hips tucked.',
      'Roll forward as far as you can without your back dipping.',
      'Pull the wheel back with your stomach.',
    ],
    mistake: 'a sagging lower back. Roll less far.',
  },
  'sit-up': {
    steps: [
      LIE_KNEES_BENT,
      'Curl up until your chest is near your thighs.',
      'Roll back down slowly.',
    ],
    mistake: 'jerking up with your arms. Cross them over your chest.',
  },
  'russian-twist': {
    steps: [
      'Sit with your knees bent and lean back. Lift your feet if you can.',
      'Turn your chest to bring your hands beside one hip.',
      'Turn to the other side.',
    ],
    mistake: 'moving only your arms. Turn your shoulders too.',
  },
  'side-plank': {
    steps: [
      'Lie on your side with your elbow under your shoulder and your feet stacked.',
      'Lift your hips until your body is straight.',
      'Hold, then change sides.',
    ],
    mistake: 'hips sinking or drifting back. Push them up and forward.',
  },
  'copenhagen-plank': {
    steps: [
      'Lie on your side on one forearm, with your top leg on a bench.',
      'Press that leg down to lift your hips and lower leg.',
      'Hold, then change sides.',
    ],
    mistake: 'starting with only your foot on the bench. Begin with your knee on it.',
  },
  'hollow-hold': {
    steps: [
      LIE_FLAT,
      'Lift your shoulders and straight legs, with your arms overhead.',
      'Hold still and keep breathing.',
    ],
    mistake: 'your lower back lifting. Raise your legs or bend your knees.',
  },
  'l-sit': {
    steps: [
      'Hold yourself on parallel bars with straight arms.',
      'Lift your straight legs until they are level with the floor.',
      'Hold, pushing your shoulders down.',
    ],
    mistake: 'sinking into your shoulders. Tuck your knees until you are stronger.',
  },
  'machine-crunch': {
    steps: [
      'Adjust the seat, put your back on the pad and take the handles.',
      'Curl your ribs down towards your hips.',
      'Uncurl slowly.',
    ],
    mistake: 'pulling with your arms. Let your stomach move the weight.',
  },
  'decline-crunch': {
    steps: [
      'Hook your legs into a decline bench and lie back.',
      'Curl your shoulders and upper back off the bench.',
      LOWER,
    ],
    mistake: 'sitting all the way up. Keep your lower back on the pad.',
  },
  'reverse-crunch': {
    steps: [
      'Lie on your back with your knees bent above your hips.',
      'Curl your hips off the floor, bringing your knees to your chest.',
      LOWER,
    ],
    mistake: 'swinging your legs. Lift with your stomach.',
  },
  'bicycle-crunch': {
    steps: [
      'Lie on your back with your legs raised and your fingertips by your ears.',
      'Turn one shoulder towards the opposite knee as the other leg straightens.',
      'Change sides in a slow pedalling motion.',
    ],
    mistake: 'flapping your elbows. Turn from your ribs.',
  },
  'oblique-crunch': {
    steps: [
      LIE_KNEES_BENT,
      'Curl one shoulder up towards the opposite knee.',
      'Lower slowly, then change sides.',
    ],
    mistake: 'pulling your head across. Lead with your shoulder.',
  },
  'decline-sit-up': {
    steps: [
      'Hook your legs into a decline bench and cross your arms.',
      'Roll down until your back touches the pad.',
      'Curl back up to sitting.',
    ],
    mistake: 'arching as you come up. Round your back and use less slope.',
  },
  'hanging-knee-raise': {
    steps: [HANG, 'Pull your knees up towards your chest.', LOWER],
    mistake: 'stopping at hip height. Curl your hips up to finish.',
  },
  'captains-chair-knee-raise': {
    steps: [CHAIR, 'Pull your knees up above your hips.', LOWER],
    mistake: 'sinking into your shoulders. Push down on the pads.',
  },
  'lying-leg-raise': {
    steps: [
      LIE_FLAT,
      'Raise your straight legs until they point at the ceiling.',
      'Lower them slowly to just above the floor.',
    ],
    mistake: 'your lower back arching. Stop higher or bend your knees.',
  },
  'lying-knee-raise': {
    steps: [
      LIE_FLAT,
      'Bend your knees and draw them towards your chest.',
      'Stretch your legs out slowly, just above the floor.',
    ],
    mistake: 'dropping your feet. Keep your back down and go slowly.',
  },
  'toes-to-bar': {
    steps: [
      HANG,
      'Press down on the bar and lift your feet to touch it.',
      'Lower them under control.',
    ],
    mistake: 'a swing that keeps growing. Pause and reset.',
  },
  'v-up': {
    steps: [
      'Lie on your back with your arms overhead.',
      'Lift your legs and chest together and reach for your toes.',
      LOWER,
    ],
    mistake: 'crashing back down. Bend your knees to make it easier.',
  },
  'dragon-flag': {
    steps: [
      'Lie on a bench and grip it firmly behind your head.',
      'Lift your body into a straight line, resting on your upper back.',
      'Lower it slowly as one piece.',
    ],
    mistake: 'weight on your neck. Stay on your shoulder blades.',
  },
  'dead-bug': {
    steps: [
      'Lie on your back with your arms up and your knees bent above your hips.',
      'Lower one arm and the opposite leg towards the floor.',
      'Bring them back, then change sides.',
    ],
    mistake: 'your lower back lifting. Reach less far.',
  },
  'bird-dog': {
    steps: [
      'Kneel on all fours with a flat back.',
      'Reach one arm forward and the opposite leg back.',
      'Pause, come back and change sides.',
    ],
    mistake: 'hips tipping. Keep them level.',
  },
  'flutter-kick': {
    steps: [
      LIE_FLAT,
      'Lift your straight legs a little way off the floor.',
      'Kick them up and down in small, quick beats.',
    ],
    mistake: 'an arching back. Raise your legs higher.',
  },
  'heel-tap': {
    steps: [
      LIE_KNEES_BENT,
      'Lift your shoulders and bend sideways to touch one heel.',
      'Bend the other way to touch the other.',
    ],
    mistake: 'shoulders dropping. Keep them off the floor.',
  },
  'mountain-climber': {
    steps: [HIGH_PLANK, 'Drive one knee towards your chest.', 'Swap legs at a running pace.'],
    mistake: 'hips bouncing high. Keep them level with your shoulders.',
  },
  'pallof-press': {
    steps: [
      'Stand side-on to a pulley at chest height, with the handle at your chest in both hands.',
      'Press it straight out and hold, without letting it turn you.',
      'Bring it back, and change sides after the set.',
    ],
    mistake: 'leaning away from the cable. Stand square and go lighter.',
  },
  'cable-woodchop': {
    steps: [
      'Stand side-on to a high pulley and take the handle in both hands.',
      'Turn your body to pull it down and across to your far hip.',
      'Come back slowly, and change sides after the set.',
    ],
    mistake: 'chopping with your arms alone. Keep them long and turn your chest.',
  },
  'landmine-rotation': {
    steps: [
      'Face the landmine and hold the end of the bar out at head height.',
      'Lower it in an arc towards one hip, letting your back foot turn.',
      'Sweep it up and over to the other side.',
    ],
    mistake: 'twisting only your lower back. Turn your hips too.',
  },
  'torso-rotation': {
    steps: [
      'Set the machine to one side and hold your chest against the pads.',
      'Turn smoothly to the other side.',
      'Come back slowly, and change sides after the set.',
    ],
    mistake: 'flinging the weight. Move slowly within a comfortable range.',
  },
  'side-bend': {
    steps: [
      'Stand with a dumbbell in one hand.',
      'Bend sideways to slide it down your leg.',
      'Pull yourself upright, and change sides after the set.',
    ],
    mistake: 'a weight in each hand. They cancel each other out.',
  },
  'knees-to-elbows': {
    steps: [HANG, 'Lean back and curl your knees up to touch your elbows.', LOWER],
    mistake: 'bending your arms to meet your knees. Lift your hips instead.',
  },
  'captains-chair-leg-raise': {
    steps: [CHAIR, 'Raise your straight legs to hip height.', LOWER],
    mistake: 'your back leaving the pad. Bend your knees a little.',
  },
  'swiss-ball-crunch': {
    steps: [
      'Lie with the ball under your lower back and your feet flat and wide.',
      'Curl your ribs towards your hips.',
      'Lower until you stretch gently over the ball.',
    ],
    mistake: 'the ball rolling. Keep your hips still.',
  },
  'scissor-kick': {
    steps: [
      LIE_FLAT,
      'Lift your straight legs and open them.',
      'Cross one over the other, swapping the top leg each time.',
    ],
    mistake: 'an arching back. Raise your legs higher.',
  },
  'reverse-plank': {
    steps: [
      'Sit with your legs straight and your hands on the floor behind you.',
      'Lift your hips until you are straight from shoulders to heels.',
      'Hold still and keep breathing.',
    ],
    mistake: 'hips sinking. Squeeze your glutes.',
  },
  'cable-side-bend': {
    steps: [
      'Stand side-on to a low pulley, with the handle in your nearer hand.',
      'Bend sideways towards the pulley.',
      'Pull yourself upright, and change sides after the set.',
    ],
    mistake: 'leaning forward. Move straight to the side.',
  },
  'hollow-rock': {
    steps: [
      'Lie on your back and lift your shoulders, arms and legs into a shallow curve.',
      'Rock towards your hips.',
      'Rock back towards your shoulders without changing shape.',
    ],
    mistake: 'kicking to keep going. Stay rigid.',
  },
  'shoulder-tap': {
    steps: [
      HIGH_PLANK,
      'Lift one hand to tap the opposite shoulder.',
      'Put it down and tap with the other.',
    ],
    mistake: 'rocking hips. Widen your feet and slow down.',
  },
  'toe-touch': {
    steps: [
      'Lie on your back with your legs pointing at the ceiling.',
      'Curl your shoulders up and reach for your toes.',
      LOWER,
    ],
    mistake: 'straining with your neck. Lift from your ribs.',
  },
  'windshield-wiper': {
    steps: [
      'Lie on your back with your arms wide and your legs pointing up.',
      'Lower both legs to one side, stopping above the floor.',
      'Lift them over to the other side.',
    ],
    mistake: 'a shoulder lifting. Bend your knees or go less far.',
  },
};
