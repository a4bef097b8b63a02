// Where the album's dots go, in dot spaces from the middle of their row. If there are more pages
// than spaces, the bright dot crosses the row in equal small steps and the others slide past it.
// Either way, every swipe moves it in its own direction.

/** The dots in view, as { page, offset, meansMore }. One that `meansMore` has others beyond it. */
export function dotRow({ count, index, spaces }) {
  const reach = (Math.min(count, spaces) - 1) / 2;
  const bright = count > 1 ? (2 * reach * index) / (count - 1) - reach : 0;
  const dots = Array.from({ length: count }, (_, page) => ({
    page,
    offset: bright + page - index,
  }));
  const isInView = ({ offset }) => Math.abs(offset) <= reach + 0.5;
  const isHidden = (page) => page in dots && !isInView(dots[page]);
  return dots
    .filter(isInView)
    .map((dot) => ({ ...dot, meansMore: isHidden(dot.page - 1) || isHidden(dot.page + 1) }));
}
