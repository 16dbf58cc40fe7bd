import {best} from '../numbers.js';
import {isFlat} from './lineKinds.js';

// Three or six rows of short leads, with one or two long rhythm strips below them.
const ROWS_WITH_A_RHYTHM_STRIP = [4, 5, 7];

/**
 * The `{source, trace}` to read, with no source on a page that lacks a rhythm strip. Of two leads the upper is read.
 * A flat line may be the paper's edge, so it counts only where nothing has waves.
 */
export function chooseLead(traces) {
  const withWaves = traces.filter((trace) => !isFlat(trace));
  const heaviest = best(withWaves.length > 0 ? withWaves : traces, ({weight}) => weight);
  const leads = withWaves.filter(({weight}) => weight > 0.5 * heaviest.weight);
  if (leads.length <= 2) {
    return {source: 'paper', trace: leads.find(({weight}) => weight > 0.85 * heaviest.weight) ?? heaviest};
  }
  return {source: ROWS_WITH_A_RHYTHM_STRIP.includes(leads.length) ? 'page' : null, trace: leads.at(-1)};
}
