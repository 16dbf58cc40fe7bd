/**
 * The weights with which each sample's `terms` best add up to its `value`.
 * `stiffness[k]` pulls weight k towards zero, which also keeps the equations solvable.
 */
export function leastSquares(samples, stiffness) {
  const size = stiffness.length;
  const rows = stiffness.map((pull, row) => new Float64Array(size + 1).fill(pull, row, row + 1));
  for (const {terms, value, weight} of samples) {
    const equation = [...terms, value];
    rows.forEach((row, index) => addMultiple(row, equation, weight * terms[index]));
  }
  rows.forEach((pivot, index) => {
    for (const row of rows.filter((other) => other !== pivot)) {
      addMultiple(row, pivot, -row[index] / pivot[index]);
    }
  });
  return rows.map((row, index) => row[size] / row[index]);
}

function addMultiple(row, other, times) {
  for (let i = 0; i < row.length; i++) {
    row[i] += times * other[i];
  }
}
