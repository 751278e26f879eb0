import { detectTextDirection } from './textDirection';

test.each([
  ['Nightjet يربط فيينا بالبندقية', 'rtl'],
  ['قطار is the Arabic word for a train', 'ltr'],
  ['火车在夜间行驶', 'ltr'],
])('"%s" reads %s', (text, expectedDirection) => {
  expect(detectTextDirection(text)).toBe(expectedDirection);
});
