import { createDemoMapStyle } from './demoMapStyle';
import { DEMO_SITES } from './demoSites';

function countForests(locations) {
  const { features } = createDemoMapStyle(locations).sources.landscape.data;
  return features.filter((feature) => feature.properties.kind === 'forest').length;
}

test('repeats the landscape around a distant location', () => {
  expect(countForests([{ lat: 52.5, lng: 13.4 }])).toBe(2);
});

test('draws one landscape for locations that lie close together', () => {
  expect(countForests(Object.values(DEMO_SITES))).toBe(1);
});
