import sharp from 'sharp';

const DESKS = [
  [120, 82, 50],
  [190, 152, 108],
  [40, 42, 48],
  [226, 224, 218],
  [70, 104, 140],
  [140, 140, 136],
];
const DETAIL = 1.5;
const ALPHA = 3;
const GRAIN_REPEAT = 200_003;

function createDesk({between, oneOf}) {
  const colour = oneOf(DESKS);
  const [grain, angle, pitch] = [oneOf([0.02, 0.08, 0.16]), oneOf([0, 1.57, between(0, 3)]), between(0.1, 0.6)];
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  function shadeAt(x, y) {
    const across = pitch * (y * cos - x * sin) + 2 * Math.sin((x * cos + y * sin) / 170);
    return 1 + grain * Math.sin(across + 2 * Math.sin(0.37 * across));
  }
  return {colour, shadeAt};
}

/** Uneven light, the shadow of a hand, and a patch of glare. */
function createLight({width, height, isScan}, {between, sometimes}) {
  if (isScan) {
    return {tint: [1, 1, 1], brightnessAt: () => 1, glareAt: () => 0};
  }
  const size = Math.max(width, height);
  const somewhere = () => [width * between(0.15, 0.85), height * between(0.3, 0.7)];
  const [level, warmth] = [between(0.55, 1), between(-0.06, 0.2)];
  const [slopeX, slopeY] = [between(-0.4, 0.4) / size, between(-0.4, 0.4) / size];
  const [shadowX, shadowY] = somewhere();
  const [shadow, softness, angle] = [
    sometimes(0.55) ? between(0.2, 0.55) : 0,
    size * between(0.004, 0.06),
    between(0, 7),
  ];
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const [glareX, glareY] = somewhere();
  const [glare, glareSize] = [sometimes(0.35) ? between(0.3, 0.85) : 0, size * between(0.03, 0.12)];
  return {
    tint: [1, 1 - warmth / 2, 1 - warmth],
    brightnessAt(x, y) {
      const shade = shadow / (1 + Math.exp(((x - shadowX) * cos + (y - shadowY) * sin) / softness));
      return level * (1 + slopeX * (x - width / 2) + slopeY * (y - height / 2)) * (1 - shade);
    },
    glareAt: (x, y) => glare && glare * Math.exp(-((x - glareX) ** 2 + (y - glareY) ** 2) / glareSize ** 2),
  };
}

function print({width, height, svg}, scale) {
  const [columns, rows] = [Math.floor(width * scale), Math.floor(height * scale)];
  const page = `<svg width="${columns}" height="${rows}"><g transform="scale(${scale})">${svg}</g></svg>`;
  return sharp(Buffer.from(page)).blur(0.6).raw().toBuffer({resolveWithObject: true});
}

function colourAt({data, info}, x, y, channel) {
  const at = 4 * (Math.floor(y) * info.width + Math.floor(x)) + channel;
  const below = at + 4 * info.width;
  const upper = data[at] + (data[at + 4] - data[at]) * (x - Math.floor(x));
  const lower = data[below] + (data[below + 4] - data[below]) * (x - Math.floor(x));
  return upper + (lower - upper) * (y - Math.floor(y));
}

function covers(paper, x, y) {
  return x >= 0 && y >= 0 && x < paper.info.width - 1 && y < paper.info.height - 1 && colourAt(paper, x, y, ALPHA) > 0;
}

function expose(paper, camera, desk, light) {
  const {width, height, pxPerMm} = camera;
  const pixels = new Uint8ClampedArray(3 * width * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const {u, v} = camera.toPaper(x + 0.5, y + 0.5);
      const paperX = u * DETAIL * pxPerMm - 0.5;
      const paperY = v * DETAIL * pxPerMm - 0.5;
      const isPaper = covers(paper, paperX, paperY);
      const brightness = light.brightnessAt(x, y) * (isPaper ? 1 : desk.shadeAt(x, y));
      const glare = light.glareAt(x, y);
      for (let channel = 0; channel < 3; channel++) {
        const colour = isPaper ? colourAt(paper, paperX, paperY, channel) : desk.colour[channel];
        pixels[3 * (y * width + x) + channel] = colour * brightness * light.tint[channel] * (1 - glare) + 255 * glare;
      }
    }
  }
  return pixels;
}

/** A JPEG of the drawing as the camera sees it, lying on a desk. */
export async function photograph(drawing, camera, chance) {
  const {width, height, pxPerMm} = camera;
  const paper = await print(drawing, DETAIL * pxPerMm);
  const pixels = expose(paper, camera, createDesk(chance), createLight(camera, chance));
  const raw = {width, height, channels: 3};
  const sigma = chance.between(0.35, 0.45 + 0.11 * pxPerMm);
  const blurred = await sharp(pixels, {raw}).blur({sigma, minAmplitude: 0.02}).raw().toBuffer();
  const noise = chance.between(1, 9);
  const grain = new Float32Array(GRAIN_REPEAT).map(() => chance.between(-noise, noise));
  for (let i = 0; i < pixels.length; i++) {
    pixels[i] = blurred[i] + grain[i % GRAIN_REPEAT];
  }
  return sharp(pixels, {raw})
    .jpeg({quality: Math.round(chance.between(45, 92))})
    .toBuffer();
}
