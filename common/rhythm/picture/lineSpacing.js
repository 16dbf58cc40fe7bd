import {median, spread, sum} from '../numbers.js';
import {spectrum} from './spectrum.js';

const HARMONIC_WEIGHTS = [1, 0.8, 0.65, 0.55, 0.5];

/** How well lines at each spacing explain a spectrum: strong at every harmonic, and weak between them. */
function combScores(strengths, spacings) {
  const {round} = Math;
  const last = strengths.length - 1;
  return spacings.map((spacing) => {
    const first = (2 * strengths.length) / spacing;
    let score = 0;
    for (let k = 0, at = first; k < HARMONIC_WEIGHTS.length && at < last - 1; k++, at += first) {
      const before = strengths[round(at - first / 2)];
      const after = strengths[round(at + first / 2)] ?? before;
      score += HARMONIC_WEIGHTS[k] * (strengthAt(strengths, at) - (before + after) / 2);
    }
    return score;
  });
}

// A parabola through three entries, because a straight line would put every peak on a whole entry.
function strengthAt(strengths, index) {
  const nearest = Math.round(index);
  const off = index - nearest;
  const before = strengths[nearest - 1];
  const after = strengths[nearest + 1];
  return strengths[nearest] * (1 - off * off) + (off * (after - before + off * (after + before))) / 2;
}

/** How many times stronger the windows are at the `on` multiples of their lines' frequency than at the `off` ones. */
export function prominence(windows, on, off) {
  const meanAt = (multiples) =>
    sum(
      windows.flatMap(({strengths, spacing}) =>
        multiples.map((multiple) => strengthAt(strengths, (2 * strengths.length * multiple) / spacing) || 0),
      ),
    ) / multiples.length;
  return meanAt(on) / (meanAt(off) || Infinity);
}

/** The best-scoring choice in each window, where neighbours differ by at most `maxMove` and each move has a cost. */
function steadiestChoices(scores, maxMove, moveCost) {
  const count = scores[0].length;
  let totals = scores[0];
  const origins = scores.slice(1).map((row) => {
    const before = totals;
    const origin = new Int16Array(count);
    totals = row.map((score, choice) => {
      let most = -Infinity;
      for (let from = Math.max(0, choice - maxMove); from <= choice + maxMove && from < count; from++) {
        const total = before[from] - moveCost * (from - choice) * (from - choice);
        if (total > most) {
          most = total;
          origin[choice] = from;
        }
      }
      return most + score;
    });
    return origin;
  });
  return origins.reduceRight((path, origin) => [origin[path[0]], ...path], [totals.indexOf(Math.max(...totals))]);
}

/**
 * The spacing of the lines in overlapping windows of a ripple: perspective and curl change it along the paper.
 * Tries spacings from `least` to `most`, each `step` times the last. Each window is `{x, spacing, strengths}`.
 */
export function* lineSpacing(ripple, {window, least, most, step}) {
  const count = Math.ceil(Math.log(most / least) / Math.log(step));
  const spacings = Array.from({length: count}, (_, index) => least * step ** index);
  const windows = [];
  for (const start of spread(0, ripple.length - window, Math.round((2 * ripple.length) / window) - 1).map(Math.round)) {
    const strengths = spectrum(ripple.subarray(start, start + window));
    windows.push({x: start + window / 2, strengths, scores: combScores(strengths, spacings)});
    yield;
  }
  const maxMove = Math.round(Math.log(1.09) / Math.log(step));
  const typical = median(windows.map(({scores}) => Math.max(...scores)));
  const choices = steadiestChoices(
    windows.map(({scores}) => scores),
    maxMove,
    (0.4 * typical) / maxMove ** 2,
  );
  return windows.map(({x, strengths}, index) => ({x, strengths, spacing: spacings[choices[index]]}));
}
