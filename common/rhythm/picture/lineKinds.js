import {median, quantile, spread} from '../numbers.js';
import {middleOf} from './strokes.js';

const THICKEST_PEN_MM = 2.6;
const TALLEST_WAVES_MM = 70;
const SPOT_CHECKS = 30;
const FAINTEST_INK = 38;
const LEAST_CONTRAST = 14;

/** No ECG is this thick and tall, so small boxes have been taken for big ones. */
export function isOversized({thicknessMm, heightMm}) {
  return thicknessMm / THICKEST_PEN_MM + heightMm / TALLEST_WAVES_MM > 1;
}

export function isFlat({swingMm, sharpness}) {
  return swingMm < 1.2 || (swingMm < 3 && sharpness < 1.5);
}

export function hasSharpWaves({sharpness, unbroken, swingMm, wanderMm}) {
  return sharpness > 2.5 && unbroken > 0.85 && swingMm > 2 + wanderMm;
}

/** Many seconds of waves over clear upright lines. Such a trace is read even if the level lines have faded. */
export function isPlainlyEcg(trace, {millimetres, clarity, hasBothBoxes}) {
  return millimetres.at(-1) > 200 && clarity > 4 && (hasBothBoxes ? !isFlat(trace) : hasSharpWaves(trace));
}

/**
 * An ECG has sharp waves or keeps to its baseline, while the line of a chart wanders farther than it swings.
 * A smooth line across a few bare squares is a chart, or its axis, however little it wanders.
 */
export function looksLikeChart({swingMm, wanderMm, sharpness}, {hasSmallBoxes, millimetres}) {
  const wanders = sharpness < 3.5 && wanderMm > Math.max(2.5, swingMm) * (hasSmallBoxes ? 2 : 0.9);
  return wanders || (sharpness < 4 && !hasSmallBoxes && millimetres.at(-1) < 125);
}

/** How the line's brightness compares with the paper above and below it, at spots along its way. */
function spotChecks({strokes}, {data, width}, pxPerMm) {
  return spread(0, strokes.length - 1, SPOT_CHECKS).map((index) => {
    const stroke = strokes[Math.round(index)];
    const lightFrom = (fromMm, toMm) =>
      new Uint8Array(Math.ceil((toMm - fromMm) * pxPerMm) + 1).map(
        (_, row) => data[Math.round(middleOf(stroke) + fromMm * pxPerMm + row) * width + stroke.x],
      );
    const line = Math.min(...lightFrom(-0.5, 0.5));
    const [above, below] = [lightFrom(-6, -1.2), lightFrom(1.2, 6)];
    const paper = Math.min(Math.max(...above), Math.max(...below));
    return {contrast: paper - line, leadOverGrid: (Math.min(...above, ...below) - line) / (paper || 1)};
  });
}

/** Whether a line on the flattened paper was drawn by a pen. Asystole is flat, but darker than any grid line. */
export function isPenLine(line, flat, pxPerMm) {
  if (line.ink < FAINTEST_INK) {
    return false;
  }
  const spots = spotChecks(line, flat, pxPerMm);
  const lead = quantile(
    spots.map(({leadOverGrid}) => leadOverGrid),
    0.4,
  );
  const isClearTrace = !isFlat(line) && line.unbroken > 0.8 && (line.swingMm > 6 || line.ink > 2 * FAINTEST_INK);
  return median(spots.map(({contrast}) => contrast)) >= LEAST_CONTRAST && (isClearTrace || lead > 0.06);
}
