// Small, clean pictures for tests and journeys, as the RGBA pixels that the analyser takes.
import {makeEcg} from './ecg.js';

const PAPER = [255, 246, 244];
const PINK = [236, 110, 120];
const BLACK = [20, 20, 24];
const GREEN = [40, 240, 80];
const PEN_MM = 0.35;
const MARGIN_MM = 3;
const LEAD_MM = 36;
const PULSE = [
  [0, 0],
  [2, 0],
  [2, -10],
  [7, -10],
  [7, 0],
];
const PULSE_MM = 10;

/** A picture measured in millimetres, with everything on it turned about its middle. */
function createCanvas(widthMm, heightMm, ground, {pxPerMm = 5, tiltDegrees = 0}) {
  const [cos, sin] = [Math.cos, Math.sin].map((of) => of((tiltDegrees * Math.PI) / 180));
  const width = Math.round((widthMm * Math.abs(cos) + heightMm * Math.abs(sin)) * pxPerMm);
  const height = Math.round((widthMm * Math.abs(sin) + heightMm * Math.abs(cos)) * pxPerMm);
  const opaque = [...ground, 255];
  const pixels = new Uint8Array(4 * width * height).map((_, index) => opaque[index % 4]);

  function toPixels([u, v]) {
    const [x, y] = [(u - widthMm / 2) * pxPerMm, (v - heightMm / 2) * pxPerMm];
    return [width / 2 + x * cos - y * sin, height / 2 + x * sin + y * cos];
  }

  function dab(cover, centreX, centreY, radius) {
    const {floor, hypot, max, min} = Math;
    for (let y = max(0, floor(centreY - radius - 1)); y < min(height, centreY + radius + 1); y++) {
      for (let x = max(0, floor(centreX - radius - 1)); x < min(width, centreX + radius + 1); x++) {
        const share = min(1, radius + 0.5 - hypot(x + 0.5 - centreX, y + 0.5 - centreY));
        if (share > (cover.get(y * width + x) ?? 0)) {
          cover.set(y * width + x, share);
        }
      }
    }
  }

  function line(points, colour, thicknessMm) {
    const cover = new Map();
    points.map(toPixels).forEach(([x, y], index, all) => {
      const [nextX, nextY] = all[index + 1] ?? [x, y];
      const dabs = Math.ceil(2 * Math.hypot(nextX - x, nextY - y));
      for (let i = 0; i < dabs; i++) {
        dab(cover, x + ((nextX - x) * i) / dabs, y + ((nextY - y) * i) / dabs, (thicknessMm * pxPerMm) / 2);
      }
    });
    cover.forEach((share, pixel) =>
      colour.forEach(
        (value, channel) => (pixels[4 * pixel + channel] += share * (value - pixels[4 * pixel + channel])),
      ),
    );
  }

  return {image: {pixels, width, height, pixelFormat: 'RGBA'}, line};
}

function gridCanvas(width, height, {gridColour = PINK, hasSmallBoxes = true, ...view}) {
  const canvas = createCanvas(width, height, PAPER, view);
  const step = hasSmallBoxes ? 1 : 5;
  const thicknessAt = (mm) => (mm % 5 === 0 ? 0.2 : 0.02);
  for (let x = 0; x <= width; x += step) {
    canvas.line(
      [
        [x + 0.1, 0],
        [x + 0.1, height],
      ],
      gridColour,
      thicknessAt(x),
    );
  }
  for (let y = 0; y <= height; y += step) {
    canvas.line(
      [
        [0, y + 0.1],
        [width, y + 0.1],
      ],
      gridColour,
      thicknessAt(y),
    );
  }
  return canvas;
}

function tracePath({rhythm = 'sinus', rateBpm, seconds, paperSpeed = 25, millivoltsAt}, left, baseline) {
  const {millivolts, hz} = makeEcg(rhythm, {seconds, rateBpm: rateBpm ?? (rhythm === 'sinus' ? 75 : undefined)});
  return Array.from(millivolts, (value, index) => [
    left + (paperSpeed * index) / hz,
    baseline - 10 * (millivoltsAt ? millivoltsAt(index / hz) : value),
  ]);
}

/** Rows of the same rhythm on one sheet: sinus at 75 unless `rhythm`, `rateBpm` or `millivoltsAt(seconds)` say not. */
export function leadsPicture({leads = 3, seconds = 6, paperSpeed = 25, hasPulse = false, ...options} = {}) {
  const left = MARGIN_MM + (hasPulse ? PULSE_MM : 0);
  const canvas = gridCanvas(left + seconds * paperSpeed + MARGIN_MM, leads * LEAD_MM, options);
  for (let lead = 0; lead < leads; lead++) {
    const baseline = (lead + 0.62) * LEAD_MM;
    const pulse = hasPulse ? PULSE.map(([x, y]) => [MARGIN_MM + x, baseline + y]) : [];
    canvas.line([...pulse, ...tracePath({...options, seconds, paperSpeed}, left, baseline)], BLACK, PEN_MM);
  }
  return canvas.image;
}

export function stripPicture(options) {
  return leadsPicture({...options, leads: 1});
}

export function emptyGridPicture(options = {}) {
  return gridCanvas(150, LEAD_MM, options).image;
}

export function monitorPicture({seconds = 6, ...options} = {}) {
  const canvas = createCanvas(25 * seconds + 2 * MARGIN_MM, 2 * LEAD_MM, BLACK, options);
  canvas.line(tracePath({...options, seconds}, MARGIN_MM, LEAD_MM), GREEN, PEN_MM);
  return canvas.image;
}

export function blankPicture(colour = PAPER) {
  return createCanvas(120, 90, colour, {}).image;
}
