/** In `rows.flat()`, row `i` runs from `offsets[i]` up to `offsets[i + 1]`. */
export function buildOffsets(rows: unknown[][]): Int32Array {
  const offsets = new Int32Array(rows.length + 1);
  rows.forEach((row, index) => {
    offsets[index + 1] = offsets[index] + row.length;
  });
  return offsets;
}
