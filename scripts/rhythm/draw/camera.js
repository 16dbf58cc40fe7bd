const LONGEST_SIDE = 3000;

function frameAround(across, down, framing, {between}) {
  if (framing === 'cropped') {
    return [across * between(0.99, 1.04), down * between(1, 1.2)];
  }
  const width = across * (framing === 'far' ? between(1.3, 1.9) : between(1.04, 1.2));
  const shapes = {wide: 9 / 16, landscape: 3 / 4, far: 3 / 4, portrait: 4 / 3};
  return [width, Math.max(1.1 * down, width * shapes[framing])];
}

/** A view of a drawing: the photo's size, and `toPaper(x, y)`, the millimetres that a pixel shows. */
export function aimCamera(drawing, chance) {
  const {between, oneOf, sometimes} = chance;
  const isScan = sometimes(0.12);
  const hand = isScan ? 0 : 1;
  const tilt = (between(-15, 15) * (isScan ? oneOf([0, 0.1]) : oneOf([0.3, 1, 1])) * Math.PI) / 180;
  const [cos, sin] = [Math.cos(tilt), Math.sin(tilt)];
  const framing = isScan ? 'cropped' : oneOf(['cropped', 'wide', 'wide', 'landscape', 'far', 'portrait']);
  const across = drawing.width * cos + drawing.height * Math.abs(sin);
  const frame = frameAround(across, drawing.height * cos + drawing.width * Math.abs(sin), framing, chance);
  const pxPerMm = Math.min(3 * (14 / 3) ** between(), LONGEST_SIDE / Math.max(...frame));
  const turn = sometimes(0.1) ? oneOf([-1, 1]) : 0;
  const [width, height] = (turn ? frame.toReversed() : frame).map((side) => Math.round(side * pxPerMm));

  const [leanX, leanY] = [between(-0.22, 0.22), between(-0.4, 0.4)].map((lean) => (hand * lean) / drawing.width);
  const curl = (hand * oneOf([0, 0.5, 1]) * drawing.width) / 250;
  const [sag, squeeze, phase] = [curl * between(-3, 3), curl * between(-1, 1), between(0, 7)];
  const wave = (between(0.4, 1.4) * 2 * Math.PI) / drawing.width;

  function toPaper(pixelX, pixelY) {
    const fromMiddleX = (pixelX - width / 2) / pxPerMm;
    const fromMiddleY = (pixelY - height / 2) / pxPerMm;
    const x = turn ? turn * fromMiddleY : fromMiddleX;
    const y = turn ? -turn * fromMiddleX : fromMiddleY;
    const depth = 1 + leanX * x + leanY * y;
    const u = (x * cos + y * sin) / depth + (leanX * drawing.width ** 2) / 4;
    const v = (y * cos - x * sin) / depth;
    const lift = Math.sin(wave * u + phase);
    return {u: drawing.width / 2 + u + squeeze * lift, v: drawing.height / 2 + v + sag * lift};
  }
  return {width, height, pxPerMm, isScan, turn, framing, toPaper};
}
