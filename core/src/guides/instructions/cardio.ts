import type { InstructionTable } from './instructionTable';

export const CARDIO_INSTRUCTIONS: InstructionTable = {
  running: {
    steps: [
      'Start with five minutes of brisk walking or easy jogging.',
      'Run tall with relaxed shoulders and short, quick steps.',
      'Slow to a walk for the last few minutes.',
    ],
    mistake: 'starting too fast. On an easy run you should be able to talk.',
  },
  treadmill: {
    steps: [
      'Clip on the safety key and start the belt at a walk.',
      'Raise the speed gradually and stay in the middle of the belt.',
      'Slow to a walk before you stop.',
    ],
    mistake: 'holding the rails. Slow down until you can let go.',
  },
  walking: {
    steps: [
      'Stand tall and look ahead.',
      'Walk briskly enough to breathe harder, swinging your arms.',
      'Ease off for the last few minutes.',
    ],
    mistake: 'overlong strides. Take quicker steps to go faster.',
  },
  'incline-walk': {
    steps: [
      'Start the treadmill flat, at an easy walk.',
      'Raise the slope until you are breathing hard but can still talk.',
      'Lower it again for the last few minutes.',
    ],
    mistake: 'hanging on to the rails. Use less slope instead.',
  },
  cycling: {
    steps: [
      'Set the saddle so that your knee is slightly bent at the bottom of the stroke.',
      'Pedal smoothly with relaxed arms.',
      'Change down before hills to keep your legs turning.',
    ],
    mistake: 'grinding a heavy gear. Choose one that you can spin.',
  },
  'exercise-bike': {
    steps: [
      'Set the saddle at about hip height.',
      'Pedal easily for a few minutes, then add resistance.',
      'Keep a smooth rhythm, and ease off at the end.',
    ],
    mistake: 'a saddle too low. Your knee should be almost straight at the bottom.',
  },
  'air-bike': {
    steps: [
      'Set the saddle so that your knee stays slightly bent.',
      'Pedal while you push and pull the handles.',
      'Go faster for more resistance.',
    ],
    mistake: 'sprinting at the start. Begin at a pace that you can hold.',
  },
  'rowing-machine': {
    steps: [
      'Strap your feet in and slide forward with straight arms.',
      'Push with your legs, lean back a little, then pull to your lower ribs.',
      'Return in reverse: arms, body, then legs.',
    ],
    mistake: 'pulling with your arms first. Your legs start the stroke.',
  },
  'ski-erg': {
    steps: [
      'Stand tall with the handles just above your head.',
      'Pull down by bending at the hips, finishing with your hands by your thighs.',
      'Stand up and reach for the next stroke.',
    ],
    mistake: 'using only your arms. Put your bodyweight into it.',
  },
  'cross-trainer': {
    steps: [
      'Step onto the pedals and take the moving handles.',
      'Stride smoothly while you push and pull.',
      'Add resistance until you are breathing harder.',
    ],
    mistake: 'leaning on the handles. Stand upright.',
  },
  'stair-climber': {
    steps: [
      'Step on and start at a slow speed.',
      'Put your whole foot on each step and stand tall.',
      'Slow the machine before you step off.',
    ],
    mistake: 'slumping on the rails. Hold them lightly.',
  },
  skipping: {
    steps: [
      'Hold the handles at hip height with the rope behind you.',
      'Turn it with your wrists.',
      'Hop just high enough to clear it, on the balls of your feet.',
    ],
    mistake: 'big arm circles. Keep your elbows close.',
  },
  'battle-ropes': {
    steps: [
      'Take an end in each hand, leave some slack and sink into a quarter squat.',
      'Whip your arms up and down in turn.',
      'Keep the waves travelling all the way to the anchor.',
    ],
    mistake: 'ropes pulled tight. Step closer.',
  },
  swimming: {
    steps: [
      'Start with a few easy lengths.',
      'Keep your body long and level, and breathe out under the water.',
      'Rest at the wall when your stroke gets ragged.',
    ],
    mistake: 'lifting your head, which sinks your legs. Look down between breaths.',
  },
  hiking: {
    steps: [
      'Choose a route that suits your fitness, and take water.',
      'Climb at a steady pace with short steps.',
      'Keep your knees soft on the way down.',
    ],
    mistake: 'using everything on the way out. Save energy for the return.',
  },
  boxing: {
    steps: [
      'Wrap your hands and stand with one foot forward, fists by your cheeks.',
      'Punch by turning your hips, with your wrist straight.',
      'Bring each hand straight back to your face.',
    ],
    mistake: 'hitting hard with a bent wrist. Start light.',
  },
  hiit: {
    steps: [
      'Warm up for at least five minutes.',
      'Work hard for 20 to 40 seconds.',
      'Recover for at least as long, then repeat.',
    ],
    mistake: 'form falling apart. Rest longer or stop.',
  },
  climbing: {
    steps: [
      'Warm up on easy routes, over mats or with a checked rope.',
      'Place your feet carefully and push with your legs.',
      'Keep your arms straight when you can, with your hips near the wall.',
    ],
    mistake: 'gripping too hard. Let your feet take the weight.',
  },
  aerobics: {
    steps: [
      'March on the spot to warm up.',
      'Follow the routine at a pace where you can still speak.',
      'Slow down gradually at the end.',
    ],
    mistake: 'chasing the beat with sloppy steps. Make the moves smaller.',
  },
};
