import {clamp, ratio} from '../numbers.js';

/** Every stage works at this many samples a second. */
export const HZ = 250;

export function samplesIn(ms) {
  return Math.round((ms * HZ) / 1000);
}

export function msIn(samples) {
  return (samples * 1000) / HZ;
}

/** The samples from `from` up to `to`. Beyond either end of the trace, its end value is repeated. */
export function excerpt(trace, from, to) {
  if (from >= 0 && to <= trace.length) {
    return trace.subarray(from, to);
  }
  const lead = clamp(-from, 0, to - from);
  const padded = new Float32Array(to - from).fill(trace[0], 0, lead).fill(trace[trace.length - 1], lead);
  padded.set(trace.subarray(Math.max(0, from), Math.max(0, to)), lead);
  return padded;
}

/** The mean of each sample and those within `reachMs` either side of it. */
export function smooth(trace, reachMs) {
  const reach = samplesIn(reachMs);
  const width = 2 * reach + 1;
  const {length} = trace;
  const padded = excerpt(trace, -reach, length + reach + 1);
  const smoothed = new Float32Array(length);
  let total = 0;
  for (let at = 0; at < width; at += 1) {
    total += padded[at];
  }
  for (let at = 0; at < length; at += 1) {
    smoothed[at] = total / width;
    total += padded[at + width] - padded[at];
  }
  return smoothed;
}

export function subtract(trace, other) {
  const {length} = trace;
  const rest = new Float32Array(length);
  for (let at = 0; at < length; at += 1) {
    rest[at] = trace[at] - other[at];
  }
  return rest;
}

/** The rise from `reachMs` before each sample to `reachMs` after it. */
export function rises(trace, reachMs) {
  const reach = samplesIn(reachMs);
  return subtract(excerpt(trace, reach, trace.length + reach), excerpt(trace, -reach, trace.length - reach));
}

/** How far each sample stands above those `reachMs` either side. It brings out waves of that size on any slope. */
export function humps(trace, reachMs) {
  const reach = samplesIn(reachMs);
  const {length} = trace;
  const padded = excerpt(trace, -reach, length + reach);
  const heights = new Float32Array(length);
  for (let at = 0; at < length; at += 1) {
    heights[at] = trace[at] - (padded[at] + padded[at + 2 * reach]) / 2;
  }
  return heights;
}

/** Replaces a stretch of the trace, in place, with a straight line. */
export function bridge(trace, from, to) {
  const first = clamp(from, 0, trace.length - 1);
  const last = clamp(to, 0, trace.length - 1);
  for (let at = first + 1; at < last; at += 1) {
    trace[at] = trace[first] + ((trace[last] - trace[first]) * (at - first)) / (last - first);
  }
}

/** The place from `from` to `to` that scores highest. */
export function bestPlace(from, to, scoreAt) {
  let place = from;
  let highest = -Infinity;
  for (let at = from; at <= to; at += 1) {
    const score = scoreAt(at);
    if (score > highest) {
      highest = score;
      place = at;
    }
  }
  return place;
}

/** The places of the peaks over `floor`, in order. Of two within `apartMs`, the higher is kept. */
export function peaks(trace, floor, apartMs) {
  const tops = [];
  for (let at = 1; at < trace.length - 1; at += 1) {
    if (trace[at] > floor && trace[at] > trace[at - 1] && trace[at] >= trace[at + 1]) {
      tops.push(at);
    }
  }
  const apart = samplesIn(apartMs);
  const isTaken = new Uint8Array(trace.length);
  const kept = [];
  for (const top of tops.sort((a, b) => trace[b] - trace[a])) {
    if (!isTaken[top]) {
      kept.push(top);
      isTaken.fill(1, Math.max(0, top - apart), top + apart);
    }
  }
  return kept.sort((a, b) => a - b);
}

/** Lin's concordance, ignoring level: 1 for the same shape and size, 0 for unrelated, -1 for upside down. */
export function likeness(wave, other) {
  const {length} = wave;
  let total = 0;
  let otherTotal = 0;
  let products = 0;
  let squares = 0;
  for (let at = 0; at < length; at += 1) {
    const a = wave[at];
    const b = other[at];
    total += a;
    otherTotal += b;
    products += a * b;
    squares += a * a + b * b;
  }
  return ratio(2 * (length * products - total * otherTotal), length * squares - total ** 2 - otherTotal ** 2);
}

/** A wave cut from a trace and tilted so that both of its ends are at 0. */
export function cutWave(trace, from, to) {
  const wave = excerpt(trace, from, to + 1);
  return wave.map((value, at) => value - wave[0] - ((wave[wave.length - 1] - wave[0]) * at) / (wave.length - 1));
}

/** Adds `gain` times a wave to the trace, in place, starting at `from`. */
export function addWave(trace, wave, from, gain) {
  const end = Math.min(trace.length, from + wave.length);
  for (let at = Math.max(0, from); at < end; at += 1) {
    trace[at] += gain * wave[at - from];
  }
}
