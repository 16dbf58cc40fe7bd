import {HZ} from './filters.js';
import {hasPWaves, hasVaryingPr} from './signs.js';
import {CENTRE} from './typicalBeat.js';

const WITH_PR = ['sinus', 'sinus-brady', 'sinus-tachy', 'avb1', 'avb2', 'pvc'];
// In these the T wave never returns to a baseline, so it has no end to measure to.
const WITHOUT_QT = ['vt', 'aflutter'];
const LEAST_T_MV = 0.03;

export const NOT_MEASURED = {rateBpm: null, prMs: null, qrsMs: null, qtMs: null, qtcMs: null};

export function bazettQtc(qtMs, rateBpm) {
  return qtMs / Math.sqrt(60 / rateBpm);
}

/** The five measurements, each null where this rhythm hasn't one or its wave can't be made out. */
export function measure(strip, features, label) {
  const rateBpm = Math.round(features.rateBpm);
  const hasPr = WITH_PR.includes(label) && hasPWaves(features) && !hasVaryingPr(features);
  const hasQt = !WITHOUT_QT.includes(label) && Math.abs(strip.waves.t.height) >= LEAST_T_MV;
  return {
    rateBpm,
    prMs: hasPr ? features.prMs : null,
    qrsMs: features.qrsMs,
    qtMs: hasQt ? features.qtMs : null,
    qtcMs: hasQt ? Math.round(bazettQtc(features.qtMs, rateBpm)) : null,
  };
}

/** Each beat with the edges that were measured, in seconds. A beat of another shape took no part, and has none. */
export function markBeats({trace, beats, waves, pWaves}, {prMs, qtMs}) {
  return beats.map((beat) => {
    function secondsOf(place) {
      const at = beat.at - CENTRE + place;
      return beat.isTypical && at >= 0 && at < trace.length ? at / HZ : null;
    }
    const hasP = prMs !== null && pWaves.checks.some((check) => check.beat === beat && check.isPresent);
    return {
      at: beat.at / HZ,
      isTypical: beat.isTypical,
      pStart: hasP ? secondsOf(waves.p.start) : null,
      qrsStart: secondsOf(waves.qrs.start),
      qrsEnd: secondsOf(waves.qrs.end),
      tEnd: qtMs === null ? null : secondsOf(waves.t.end),
    };
  });
}
