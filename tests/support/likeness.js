// How like two drawings are, pixel for pixel. A pixel is a unit, and lines have round ends.

const HALF_LINE = 1.6;

/** The colour of each pixel of a view, after drawing { x1, y1, x2, y2, color } lines in order. */
function paint(lines, { width, height }) {
  const { ceil, floor, max, min } = Math;
  const [halfWidth, halfHeight] = [floor(width / 2), floor(height / 2)];
  const pixels = Array(4 * halfWidth * halfHeight).fill(null);
  for (const { x1, y1, x2, y2, color } of lines) {
    const [dx, dy] = [x2 - x1, y2 - y1];
    const [left, right] = [floor(min(x1, x2) - HALF_LINE), ceil(max(x1, x2) + HALF_LINE)];
    const [top, bottom] = [floor(min(y1, y2) - HALF_LINE), ceil(max(y1, y2) + HALF_LINE)];
    for (let row = max(top, -halfHeight); row < min(bottom, halfHeight); row++) {
      for (let column = max(left, -halfWidth); column < min(right, halfWidth); column++) {
        const x = column + 0.5 - x1;
        const y = row + 0.5 - y1;
        const along = max(0, min(1, (x * dx + y * dy) / (dx * dx + dy * dy)));
        if ((x - along * dx) ** 2 + (y - along * dy) ** 2 > HALF_LINE ** 2) continue;
        pixels[(row + halfHeight) * 2 * halfWidth + column + halfWidth] = color;
      }
    }
  }
  return pixels;
}

/** The share of the pixels inked by either drawing that have the same colour in both. */
export function likenessOf(lines, others, view) {
  const [pixels, otherPixels] = [paint(lines, view), paint(others, view)];
  const inked = [...pixels.keys()].filter((at) => pixels[at] !== null || otherPixels[at] !== null);
  return inked.filter((at) => pixels[at] === otherPixels[at]).length / inked.length;
}
