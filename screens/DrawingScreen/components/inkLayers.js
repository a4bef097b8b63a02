// Shares a picture's segments among four layers, oldest first. New segments go to the tail, and a
// layer that is full hands all of its own to the one before. So the work of a step is small, and
// the larger the work, the rarer.

export const LAYER_SEGMENTS = { settled: 4096, recent: 256, tail: 16 };

const NO_INK = { settled: 0, recent: 0, tail: 0 };

/**
 * Where each layer after the `old` one starts, for `count` segments. A layer ends where the next
 * starts. `earlier` comes back itself if nothing has to move.
 */
export function inkLayers(count, earlier = NO_INK) {
  let starts = earlier;
  let start = 0;
  for (const [layer, full] of Object.entries(LAYER_SEGMENTS)) {
    // After a take-back a layer is refilled by half, so that the next ones cost as little as steps.
    start = Math.max(start, earlier[layer] > count ? count - full / 2 : earlier[layer]);
    if (count - start >= full) start = count;
    if (start !== earlier[layer]) starts = { ...starts, [layer]: start };
  }
  return starts;
}
