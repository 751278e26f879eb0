import { planLaunch } from './launchPlan';
import { FRAME_PRESETS } from './windowFrame';

const frames = { main: FRAME_PRESETS.topHalf, Monitor: FRAME_PRESETS.rightHalf };

test('the main display is the fallback of the preferred one, each with its own frame', () => {
  expect(planLaunch('normal', { preferredDisplayId: 'Monitor', frames })).toEqual({
    isAdjacent: false,
    targets: [
      { displayId: 'Monitor', frame: FRAME_PRESETS.rightHalf },
      { displayId: 'main', frame: FRAME_PRESETS.topHalf },
    ],
  });
});

test('split screen opens adjacent and ignores the saved frames', () => {
  expect(planLaunch('split', { preferredDisplayId: 'main', frames })).toEqual({
    isAdjacent: true,
    targets: [{ displayId: 'main' }],
  });
});
