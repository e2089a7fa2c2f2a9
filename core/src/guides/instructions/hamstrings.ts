import type { InstructionTable } from './instructionTable';

const STOP_AND_STAND = 'Stop when your hamstrings are tight, then stand up.';
const TIP_FORWARD = 'Tip forward at the hip as your free leg reaches straight back.';

export const HAMSTRING_INSTRUCTIONS: InstructionTable = {
  'romanian-deadlift': {
    steps: [
      'Stand tall with the bar at your hips and your knees soft.',
      'Push your hips back and slide the bar down your thighs.',
      STOP_AND_STAND,
    ],
    mistake: 'a rounded back. Go less deep instead.',
  },
  'lying-leg-curl': {
    steps: [
      'Lie face down with your knees at the pivot and the pad just above your heels.',
      'Curl your heels towards your glutes.',
      'Lower slowly until your legs are almost straight.',
    ],
    mistake: 'hips lifting off the bench. Press them down and go lighter.',
  },
  'seated-leg-curl': {
    steps: [
      'Line your knees up with the pivot and lower the thigh pad snugly.',
      'Pull your heels down and under the seat.',
      'Let your legs straighten slowly.',
    ],
    mistake: 'sliding forward. Keep your back on the pad.',
  },
  'dumbbell-romanian-deadlift': {
    steps: [
      'Stand with the dumbbells in front of your thighs and your knees soft.',
      'Push your hips back and slide them down your legs.',
      STOP_AND_STAND,
    ],
    mistake: 'squatting down. Send your hips back and keep your shins upright.',
  },
  'stiff-leg-deadlift': {
    steps: [
      'Stand holding the bar with your legs almost straight.',
      'Bend at the hips with a flat back and lower it towards the floor.',
      STOP_AND_STAND,
    ],
    mistake: 'rounding your back to reach the floor. Stop while it is flat.',
  },
  'dumbbell-stiff-leg-deadlift': {
    steps: [
      'Stand holding the dumbbells with your legs almost straight.',
      'Bend at the hips with a flat back and lower them towards your feet.',
      STOP_AND_STAND,
    ],
    mistake: 'knees locked hard. Keep a slight bend.',
  },
  'single-leg-romanian-deadlift': {
    steps: [
      'Hold the dumbbells and stand on one leg with a soft knee.',
      TIP_FORWARD,
      'Stand up again, and change legs after the set.',
    ],
    mistake: 'your hip turning open. Point your back toes at the floor.',
  },
  'smith-machine-romanian-deadlift': {
    steps: [
      'Stand with the bar against your thighs and unhook it.',
      'With soft knees, push your hips back and lower the bar past your knees.',
      STOP_AND_STAND,
    ],
    mistake: 'standing too far from the bar. It should brush your legs.',
  },
  'good-morning': {
    steps: [
      'Rest a light bar on your upper back and soften your knees.',
      'Push your hips back and lean forward with a flat back.',
      STOP_AND_STAND,
    ],
    mistake: 'the bar rolling onto your neck. Pull it into your back and lean less far.',
  },
  'standing-leg-curl': {
    steps: [
      'Stand with your thigh on the pad and the roller behind one ankle.',
      'Curl that heel towards your glutes.',
      'Lower slowly, and change legs after the set.',
    ],
    mistake: 'arching your back. Keep your thigh against the pad.',
  },
  'nordic-curl': {
    steps: [
      'Kneel on a mat with your ankles held firmly down.',
      'Lean forward as slowly as you can, straight from knees to shoulders.',
      'Catch yourself with your hands and push back up.',
    ],
    mistake: 'folding at the hips. Keep your glutes squeezed.',
  },
  'glute-ham-raise': {
    steps: [
      'Fix your feet against the plate, with your knees just behind the pad.',
      'Lower yourself until your body is level with the floor.',
      'Push your toes into the plate and bend your knees to come upright.',
    ],
    mistake: 'arching your back to get up. Stay straight from knees to shoulders.',
  },
  'swiss-ball-leg-curl': {
    steps: [
      'Lie on your back with your heels on the ball, and lift your hips.',
      'Bend your knees to roll the ball towards you.',
      'Roll it away slowly.',
    ],
    mistake: 'hips dropping. Keep them high throughout.',
  },
  'barbell-single-leg-deadlift': {
    steps: [
      'Hold the bar at your thighs and stand on one leg with a soft knee.',
      TIP_FORWARD,
      'Stand up again, and change legs after the set.',
    ],
    mistake: 'the bar tilting. Keep your hips and shoulders level.',
  },
};
