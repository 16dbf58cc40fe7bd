// Each of these gives 0 for an empty list, so that a strip with few beats still has every feature.

export function sum(values) {
  let total = 0;
  for (let at = 0; at < values.length; at += 1) {
    total += values[at];
  }
  return total;
}

export function mean(values) {
  return ratio(sum(values), values.length);
}

/** The value that `share` of the list lies under. */
export function quantile(values, share) {
  if (values.length === 0) {
    return 0;
  }
  const sorted = new Float32Array(values).sort();
  const place = share * (sorted.length - 1);
  const below = sorted[Math.floor(place)];
  return below + (sorted[Math.ceil(place)] - below) * (place % 1);
}

export function median(values) {
  return quantile(values, 0.5);
}

export function rootMeanSquare(values) {
  let total = 0;
  for (let at = 0; at < values.length; at += 1) {
    total += values[at] * values[at];
  }
  return Math.sqrt(ratio(total, values.length));
}

export function ratio(part, whole) {
  return whole === 0 ? 0 : part / whole;
}

export function shareOf(items, passes) {
  return ratio(items.filter(passes).length, items.length);
}

export function clamp(value, low, high) {
  return Math.min(high, Math.max(low, value));
}

/** The item with the highest score, or undefined for an empty list. */
export function best(items, scoreOf) {
  const scores = items.map(scoreOf);
  return items[scores.indexOf(Math.max(...scores))];
}

/** How much each value exceeds the one `lag` places before it. */
export function differences(values, lag = 1) {
  return values.slice(lag).map((value, index) => value - values[index]);
}

export function span(values) {
  return values.length === 0 ? 0 : Math.max(...values) - Math.min(...values);
}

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
