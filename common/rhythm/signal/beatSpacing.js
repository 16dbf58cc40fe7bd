import {best, differences, mean, median, ratio, span} from '../numbers.js';
import {cleanTrace} from './cleanTrace.js';
import {HZ} from './filters.js';
import {findBeats} from './findBeats.js';

/** The lengths of time that a monitor's trace might cover, likeliest first. */
const GUESSED_SECONDS = [6.3, 5, 8, 4, 10, 3.2, 12.5, 2.5];
const LEAST_AGREEING = 3;

function spacingIfLasting(seconds, millivolts) {
  const hz = millivolts.length / seconds;
  const places = findBeats(cleanTrace({millivolts, hz})).map((beat) => beat.at);
  return (mean(differences(places)) * hz) / HZ;
}

/**
 * The mean number of samples between the beats of a trace with no known scale, or null if it has no clear beats.
 * Real beats are found alike under several guesses at the scale. T waves and noise are not.
 */
export function beatSpacing(samples) {
  const height = span(samples);
  const millivolts = Float32Array.from(samples, (value) => ratio(value, height));
  const spacings = GUESSED_SECONDS.map((seconds) => spacingIfLasting(seconds, millivolts));
  const groups = spacings.map((spacing) => spacings.filter((other) => Math.abs(other - spacing) < 0.02 * spacing));
  const agreeing = best(groups, (group) => group.length);
  return agreeing.length >= LEAST_AGREEING ? median(agreeing) : null;
}
