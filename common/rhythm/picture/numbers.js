export {best, clamp, median, quantile, span, sum} from '../signal/statistics.js';

/** `count` evenly spaced numbers from `first` to `last`. A single one lies midway. */
export function spread(first, last, count) {
  if (count <= 1) {
    return [(first + last) / 2];
  }
  return Array.from({length: count}, (_, index) => first + ((last - first) * index) / (count - 1));
}

/** The values cut into equal parts of about `size`. */
export function chunks(values, size) {
  const cuts = spread(0, values.length, Math.max(1, Math.round(values.length / size)) + 1).map(Math.round);
  return cuts.slice(1).map((end, index) => values.slice(cuts[index], end));
}

/** The value at a fractional index, held level past either end. */
export function valueAt(values, index) {
  if (index <= 0) {
    return values[0];
  }
  const before = Math.floor(index);
  if (before >= values.length - 1) {
    return values[values.length - 1];
  }
  return values[before] + (values[before + 1] - values[before]) * (index - before);
}

/** Each value replaced by the mean of those within `reach` of it. */
export function smooth(values, reach) {
  const {length} = values;
  const totals = new Float64Array(length + 1);
  for (let i = 0; i < length; i++) {
    totals[i + 1] = totals[i] + values[i];
  }
  const means = new Float32Array(length);
  for (let i = 0; i < length; i++) {
    const from = i > reach ? i - reach : 0;
    const to = i + reach < length ? i + reach + 1 : length;
    means[i] = (totals[to] - totals[from]) / (to - from);
  }
  return means;
}

/** What is left when the changes slower than `reach` are taken away. */
export function withoutDrift(values, reach) {
  return smooth(values, Math.round(reach)).map((drift, index) => values[index] - drift);
}
