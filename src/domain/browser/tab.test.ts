import { listTabsAround } from './tab';

test.each([
  { tabCount: 5, index: 4, expectedRange: [0, 4] },
  { tabCount: 200, index: 0, expectedRange: [0, 23] },
  { tabCount: 200, index: 100, expectedRange: [88, 111] },
  { tabCount: 200, index: 199, expectedRange: [176, 199] },
])('the tabs around index $index of $tabCount are $expectedRange', ({ tabCount, index, expectedRange }) => {
  const tabs = Array.from({ length: tabCount }, (_, order) => ({ order }));

  const nearbyTabs = listTabsAround(tabs, tabs[index]);

  expect([nearbyTabs[0].order, nearbyTabs.at(-1).order]).toEqual(expectedRange);
});
