import { convertToFrame, findFramePreset } from './windowFrame';

function createEdges([left, top, right, bottom]) {
  return { left, top, right, bottom };
}

test.each([
  ['on the display keeps its position', [100, 50, 600, 450], [0.1, 0.1, 0.6, 0.9]],
  ['past the top left corner moves onto the display', [-100, -50, 400, 200], [0, 0, 0.5, 0.5]],
  ['past the bottom right corner moves onto the display', [900, 400, 1400, 650], [0.5, 0.5, 1, 1]],
  ['larger than the display fills it', [-10, -10, 1200, 600], [0, 0, 1, 1]],
])('a window %s', (_, pixels, expected) => {
  expect(convertToFrame(createEdges(pixels), { width: 1000, height: 500 })).toEqual(createEdges(expected));
});

test('a frame matches a preset by value', () => {
  expect(findFramePreset(createEdges([0, 0, 0.5, 1]))).toBe('leftHalf');
  expect(findFramePreset(createEdges([0, 0, 0.4, 1]))).toBeUndefined();
});
