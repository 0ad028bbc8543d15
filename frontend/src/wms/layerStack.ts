import type { WmsLayer } from '@standbook/domain';

type StackedLayer = Pick<WmsLayer, 'id' | 'stackIndex'>;

/** The bottom layer first. The id orders layers that two devices added at the same index. */
export function sortLayerStack<Layer extends StackedLayer>(
  layers: readonly Layer[],
): Layer[] {
  return [...layers].sort(
    (first, second) =>
      first.stackIndex - second.stackIndex || (first.id < second.id ? -1 : 1),
  );
}

export function getNextStackIndex(layers: readonly StackedLayer[]): number {
  return Math.max(-1, ...layers.map(({ stackIndex }) => stackIndex)) + 1;
}

/** Returns the layers whose index changes when `layer` moves up by `offset`. */
export function moveInLayerStack<Layer extends StackedLayer>(
  layers: readonly Layer[],
  layer: Layer,
  offset: 1 | -1,
): Layer[] {
  const stack = sortLayerStack(layers);
  const index = stack.findIndex(({ id }) => id === layer.id);
  stack.splice(index, 1);
  stack.splice(Math.max(index + offset, 0), 0, layer);
  return stack.flatMap((entry, stackIndex) =>
    entry.stackIndex === stackIndex ? [] : [{ ...entry, stackIndex }],
  );
}

/** Such as `© State Survey · © Forest Office`, with each provider once. */
export function formatAttribution(
  layers: readonly Pick<WmsLayer, 'attribution'>[],
): string {
  const credits = layers
    .map(({ attribution }) => attribution)
    .filter((attribution) => attribution !== '')
    .map((text) => (text.includes('©') ? text : `© ${text}`));
  return [...new Set(credits)].join(' · ');
}
