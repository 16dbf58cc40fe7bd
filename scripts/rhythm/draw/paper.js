// A drawing is `{width, height, svg}`, measured in millimetres.
const PAPERS = ['#ffffff', '#fffdf6', '#fdeeee', '#fbe6df', '#f4f0e4', '#eef6ea'];
const GRID_INKS = ['#d8232a', '#e8505b', '#f08aa0', '#ee7f33', '#3d9a52', '#4a90d0', '#8a8a8a'];
const PENS = ['#000000', '#151515', '#2c2a30', '#484848', '#14206a', '#3a2a22'];
const FONTS = ['sans-serif', 'monospace', 'serif'];
const HEADINGS = [
  'TEST PATIENT   BED 12   07 JAN 14:32:05   HR 88   SpO2 97%   NIBP 118/76 (90)   RESP 16',
  'Lead II   25 mm/s   10 mm/mV   0.5-40 Hz',
  'ALARM REVIEW   MONITOR   x1.0   PVC 0   ST-II 0.2',
];

export function text(words, x, y, size, chance, colour = '#111111') {
  const font = `font-family="${chance.oneOf(FONTS)}" font-weight="${chance.oneOf(['normal', 'bold'])}"`;
  return `<text x="${x}" y="${y}" font-size="${size}" ${font} fill="${colour}" xml:space="preserve">${words}</text>`;
}

export function line(points, colour, width, more = '') {
  const path = points.map(([x, y]) => `${x.toFixed(3)},${y.toFixed(3)}`).join(' ');
  return `<polyline points="${path}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-linejoin="round" ${more}/>`;
}

function ruling({width, top, bottom}, step, colour, thickness, more) {
  const lines = [];
  for (let x = 0; x <= width; x += step) {
    lines.push(`M${x} ${top}V${bottom}`);
  }
  for (let y = top; y <= bottom; y += step) {
    lines.push(`M0 ${y}H${width}`);
  }
  return `<path d="${lines.join('')}" stroke="${colour}" stroke-width="${thickness}" ${more}/>`;
}

/** Empty ECG paper: lined, dotted, or with big boxes only. */
export function gridPaper(width, height, chance) {
  const {between, oneOf, sometimes} = chance;
  const isPhotocopy = sometimes(0.18);
  const style = oneOf(['lined', 'lined', 'lined', 'lined', 'dotted', 'dotted', 'bigOnly']);
  const colour = isPhotocopy ? '#111111' : oneOf(GRID_INKS);
  const margin = oneOf([0, 2, 6]);
  const area = {width, top: margin, bottom: height - margin};
  const strength = between(0.45, 1);
  const dots = (gap) => `stroke-dasharray="0 ${gap}" stroke-linecap="round"`;
  const small = {
    lined: ruling(area, 1, colour, between(0.07, 0.16), `opacity="${strength * between(0.4, 0.9)}"`),
    dotted: ruling(area, 1, colour, between(0.18, 0.3), `opacity="${strength}" ${dots(1)}`),
    bigOnly: '',
  };
  const bigDots = style === 'dotted' && sometimes(0.5) ? dots(0.25) : '';
  const big = ruling(area, 5, colour, between(0.15, 0.32), `opacity="${strength}" ${bigDots}`);
  const sheet = `<rect width="${width}" height="${height}" fill="${isPhotocopy ? '#fafafa' : oneOf(PAPERS)}"/>`;
  return {width, height, svg: sheet + small[style] + big, isPhotocopy, style};
}

/** A heated stylus leaves less ink where it moves fast. */
function stylusLine(points, colour, width) {
  const dabs = points.map(([x, y]) => `M${x.toFixed(3)} ${y.toFixed(3)}h0.1`).join('');
  const slow = `<path d="${dabs}" stroke="${colour}" stroke-width="${1.4 * width}"/>`;
  return line(points, colour, width, 'opacity="0.35"') + slow;
}

function calibrationPulse(left, baseline) {
  return [0, 1.5, 1.5, 6.5, 6.5, 9].map((x, corner) => [left + x, baseline - (corner === 2 || corner === 3 ? 10 : 0)]);
}

/** A signal printed at 25 mm/s, starting `left` millimetres in. */
export function drawStrip({millivolts, hz}, chance) {
  const {between, oneOf, sometimes} = chance;
  const [low, high] = [Math.min(...millivolts), Math.max(...millivolts)];
  const gain = high - low > 4.5 ? 5 : 10;
  const height = Math.max(between(32, 70), gain * (high - low) + 10);
  const baseline = height / 2 + (gain * (high + low)) / 2 + between(-3, 3);
  const pulse = oneOf(['joined', 'apart', 'last', 'none']);
  const left = between(1, 6) + (pulse === 'joined' || pulse === 'apart' ? 12 : 0);
  const points = Array.from(millivolts, (value, index) => [left + (25 * index) / hz, baseline - gain * value]);
  const right = points.at(-1)[0];
  const paper = gridPaper(right + between(1, 8) + (pulse === 'last' ? 10 : 0), height, chance);

  const pen = paper.isPhotocopy ? '#0a0a0a' : oneOf(PENS);
  const penWidth = between(paper.isPhotocopy ? 0.25 : 0.17, 0.55);
  const isStylus = !paper.isPhotocopy && sometimes(0.15);
  const pulses = {
    joined: calibrationPulse(left - 9, points[0][1]),
    apart: calibrationPulse(left - 12, baseline),
    last: calibrationPulse(right, points.at(-1)[1]),
    none: [],
  };
  const marks = [
    (isStylus ? stylusLine : line)(points, pen, penWidth),
    line(pulses[pulse], pen, penWidth),
    sometimes(0.7) ? text(oneOf(HEADINGS), between(2, 30), between(4, 7), between(2.4, 4), chance, pen) : '',
    sometimes(0.5) ? text(oneOf(HEADINGS), between(2, 60), height - between(1, 4), between(2.2, 3.5), chance, pen) : '',
    sometimes(0.6) ? text(oneOf(['II', 'MLII', 'V1']), left + 1, baseline - between(2, 12), 4, chance, pen) : '',
  ];
  return {...paper, svg: paper.svg + marks.join(''), left, baseline, gain, penWidth, isStylus};
}
