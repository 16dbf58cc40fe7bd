import {shareOf, span} from '../numbers.js';
import {smooth} from './filters.js';
import {runNetwork} from './network.js';
import {mayReassure, REASSURING} from './reassurance.js';
import {textbookRhythm} from './textbookRules.js';

const RULE_WEIGHT = 0.6;
const UNCERTAIN = 0.49;
const MOST_CONFIDENCE = 0.99;
const LEAST_ALTERNATE = 0.01;
const MOST_ALTERNATES = 3;
const RATE_ERROR_BPM = 0.5;
const FLAT_MV = 0.2;

/** The network knows one sinus rhythm. The rate alone tells slow from normal from fast, as it does for a nurse. */
function splitSinusByRate(chances, rateBpm) {
  const chanceOver = (limit) => 1 / (1 + Math.exp((limit - rateBpm) / RATE_ERROR_BPM));
  const slow = 1 - chanceOver(60);
  const fast = chanceOver(100);
  const {sinus} = chances;
  return {...chances, 'sinus-brady': sinus * slow, sinus: sinus * (1 - slow - fast), 'sinus-tachy': sinus * fast};
}

function favour(choices, favourite) {
  return choices.map(({label, confidence}) => ({
    label,
    confidence: (1 - RULE_WEIGHT) * confidence + (label === favourite ? RULE_WEIGHT : 0),
  }));
}

/** The likeliest rhythm as `{label, confidence, alternates}`. */
export function nameRhythm(network, features) {
  const chances = splitSinusByRate(runNetwork(network, features), features.rateBpm);
  const learned = Object.entries(chances).map(([label, confidence]) => ({label, confidence}));
  const byRule = textbookRhythm(features);
  const [first, ...others] = (byRule ? favour(learned, byRule) : learned).sort((a, b) => b.confidence - a.confidence);
  const limit = REASSURING.includes(first.label) && !mayReassure(first.label, features) ? UNCERTAIN : MOST_CONFIDENCE;
  const limited = ({label, confidence}) => ({label, confidence: Math.min(limit, Math.round(100 * confidence) / 100)});
  const alternates = others.filter((other) => other.confidence >= LEAST_ALTERNATE).slice(0, MOST_ALTERNATES);
  return {...limited(first), alternates: alternates.map(limited)};
}

/** Nothing on the trace is as tall as the smallest QRS. */
export function isFlat(trace) {
  return span(smooth(trace, 8)) < FLAT_MV;
}

/** Fine VF can look flat. A lone beat may be a very slow rhythm, and tiny ones a poor lead, so both are uncertain. */
export function nameWithoutBeats({trace, beats}) {
  return isFlat(trace) && shareOf(beats, (beat) => beat.isTypical) < 0.7
    ? {label: 'asystole', confidence: 0.9, alternates: [{label: 'vf', confidence: 0.1}]}
    : {label: 'asystole', confidence: 0.4, alternates: [{label: 'avb3', confidence: 0.2}]};
}
