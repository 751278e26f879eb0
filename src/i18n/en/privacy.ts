export const privacy = {
  title: 'Privacy',
  mode: 'Privacy mode',
  idleTime: 'Hide after',
  footnote: 'Hides the screen when you stop using it or leave Peekmark, until you tap it. It is not a lock.',
  secondCount_one: '{{count, number}} second',
  secondCount_other: '{{count, number}} seconds',
  minuteCount_one: '{{count, number}} minute',
  minuteCount_other: '{{count, number}} minutes',
  coverTitle: 'Hidden for privacy',
  coverMessage: 'Tap anywhere to continue.',
};
