import { formatAttribution, moveInLayerStack } from './layerStack';

const BOTTOM = { id: 'a', stackIndex: 0 };
const MIDDLE = { id: 'b', stackIndex: 1 };
const TOP = { id: 'c', stackIndex: 2 };

it('changes only the two layers that swap', () => {
  expect(moveInLayerStack([TOP, BOTTOM, MIDDLE], BOTTOM, 1)).toEqual([
    { id: 'b', stackIndex: 0 },
    { id: 'a', stackIndex: 1 },
  ]);
});

it('separates layers that were added at the same index', () => {
  const duplicate = { id: 'b', stackIndex: 0 };

  expect(moveInLayerStack([BOTTOM, duplicate], duplicate, -1)).toEqual([
    { id: 'a', stackIndex: 1 },
  ]);
});

it('credits each provider once', () => {
  const layers = ['Survey', '© Forest Office', '', 'Survey'].map(
    (attribution) => ({ attribution }),
  );

  expect(formatAttribution(layers)).toBe('© Survey · © Forest Office');
});
