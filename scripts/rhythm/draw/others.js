// Drawings of things that aren't paper strips.
import {gridPaper, line, text} from './paper.js';

const WORDS = 'the nurse checked each pump and gave report before noon while every chart was signed 0700 12.5'.split(
  ' ',
);

function page(svg, colour = '#fcfcf8') {
  return {width: 220, height: 150, svg: `<rect width="220" height="150" fill="${colour}"/>${svg}`};
}

function repeated(count, draw) {
  return Array.from({length: Math.floor(count)}, (_, index) => draw(index)).join('');
}

function prose(chance) {
  const size = chance.between(2.5, 6);
  const sentence = () => repeated(70 / size, () => `${chance.oneOf(WORDS)} `);
  return repeated(85 / size, (row) => text(sentence(), 10, 15 + 1.5 * size * row, size, chance));
}

function rules(count, pathOf, colour) {
  return `<path d="${repeated(count + 1, (index) => pathOf(index / count))}" stroke="${colour}" stroke-width="0.25"/>`;
}

function lineChart(chance) {
  const count = chance.oneOf([8, 12, 30, 60, 200]);
  let y = 75;
  const points = Array.from({length: count + 1}, (_, index) => {
    y = Math.min(128, Math.max(22, y + chance.between(-70, 70) / Math.sqrt(count)));
    return [20 + (180 * index) / count, y];
  });
  const [columns, rows] = chance.oneOf([
    [1, 1],
    [1, 6],
    [10, 6],
    [12, 8],
    [18, 11],
    [36, 22],
  ]);
  return page(
    rules(columns, (share) => `M${20 + 180 * share} 20V130`, '#aaaaaa') +
      rules(rows, (share) => `M20 ${20 + 110 * share}H200`, '#aaaaaa') +
      '<path d="M20 20V130H200" fill="none" stroke="black" stroke-width="0.5"/>' +
      line(points, chance.oneOf(['#1f77b4', '#111111', '#c0392b']), chance.between(0.4, 1)) +
      text('Admissions by month', 70, 13, 6, chance),
  );
}

export const NOT_STRIPS = {
  'blank page': () => page(''),
  'ruled page': () => page(rules(20, (share) => `M0 ${5 + 140 * share}H220`, '#445577')),
  'empty grid': (chance) => gridPaper(chance.between(120, 260), chance.between(40, 120), chance),
  text: (chance) => page(prose(chance)),
  'text on a grid': (chance) => page(gridPaper(220, 150, chance).svg + prose(chance)),
  'line chart': lineChart,
  desk: () => ({...page(''), svg: ''}),
  darkness: () => page('', '#060607'),
};

/** A bedside monitor: the ECG above a pleth wave, with numbers beside them. */
export function drawMonitor({millivolts, hz}, chance) {
  const [low, high] = [Math.min(...millivolts), Math.max(...millivolts)];
  const xOf = (index) => 8 + (165 * index) / millivolts.length;
  const size = chance.between(16, 32);
  const ecg = Array.from(millivolts, (value, index) => [xOf(index), 55 - (size * (value - low)) / (high - low)]);
  const pleth = ecg.map(([x], index) => [x, 90 - 8 * Math.sin((8 * index) / hz) - 3 * Math.sin((16 * index) / hz)]);
  const colour = chance.oneOf(['#22ee44', '#22ee44', '#eeee33', '#f0f0f0']);
  const thickness = chance.between(0.3, 0.6);
  const marks = [
    line(ecg, colour, thickness),
    chance.sometimes(0.7) ? line(pleth, '#33ddee', thickness) : '',
    text('II   x1   MONITOR', 8, 14, 4, chance, colour),
    text('88', 180, 50, 22, chance, colour),
    text('97', 180, 98, 22, chance, '#33ddee'),
  ];
  return page(marks.join(''), chance.oneOf(['#000000', '#0c1016', '#1a2028']));
}
