// A plane is one byte a pixel: `data[x * xStep + y * yStep]`.
import {inSteps} from './steps.js';

/** No pixel of a picture is this dark, so the value can mark what lies outside it. */
export const OUTSIDE = 0;

const MAX_WORKING_PIXELS = 7_000_000;

export function createPlane(width, height) {
  return {data: new Uint8ClampedArray(width * height), width, height, xStep: 1, yStep: width};
}

/** The same pixels, with rows as columns. */
export function transposed({data, width, height, xStep, yStep}) {
  return {data, width: height, height: width, xStep: yStep, yStep: xStep};
}

function splitRow(pixels, firstColour, grey, pen, from, to) {
  for (let i = from, at = 4 * from + firstColour; i < to; i++, at += 4) {
    const red = pixels[at];
    const green = pixels[at + 1];
    const blue = pixels[at + 2];
    const total = red + green + green + blue + 4;
    const brighter = red > green ? red : green;
    grey[i] = total / 4;
    pen[i] = (12 * (blue > brighter ? blue : brighter) + total + 12) / 16;
  }
}

function halveRow({data, width}, half, y) {
  const out = half.data;
  for (let i = y * half.width, end = i + half.width, at = 2 * y * width; i < end; i++, at += 2) {
    out[i] = (data[at] + data[at + 1] + data[at + width] + data[at + width + 1]) / 4;
  }
}

function* halve(plane) {
  const half = createPlane(Math.floor(plane.width / 2), Math.floor(plane.height / 2));
  yield* inSteps(half.height, half.width, (y) => halveRow(plane, half, y));
  return half;
}

function* halvePlanes({grey, pen, shrink}) {
  return {grey: yield* halve(grey), pen: yield* halve(pen), shrink: 2 * shrink};
}

/**
 * Two views of a picture, `shrink` times smaller than it. `grey` shows the grid. `pen` is mostly each pixel's
 * brightest colour, in which a coloured grid fades and black ink doesn't. Red and blue may come in either order.
 */
export function* toPlanes({pixels, width, height, pixelFormat = 'RGBA'}) {
  const firstColour = /^[AX]/.test(pixelFormat) ? 1 : 0;
  const grey = createPlane(width, height);
  const pen = createPlane(width, height);
  yield* inSteps(height, width, (y) => splitRow(pixels, firstColour, grey.data, pen.data, y * width, (y + 1) * width));

  let planes = {grey, pen, shrink: 1};
  while (planes.grey.data.length > MAX_WORKING_PIXELS) {
    planes = yield* halvePlanes(planes);
  }
  return planes;
}
