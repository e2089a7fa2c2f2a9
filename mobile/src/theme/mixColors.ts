/** Interpolates two `#RRGGBB` colours; a `ratio` of 1 gives `to`. */
export function mixColors(from: string, to: string, ratio: number): string {
  const channels = [1, 3, 5].map((offset) => {
    const [start = 0, end = 0] = [from, to].map((color) =>
      parseInt(color.slice(offset, offset + 2), 16),
    );
    return Math.round(start + (end - start) * ratio)
      .toString(16)
      .padStart(2, '0');
  });
  return `#${channels.join('')}`;
}
