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
