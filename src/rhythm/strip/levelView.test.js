import {analyze} from '../../../common/rhythm/analyze.js';
import {secondsAt, tracePoints} from '../../../common/rhythm/overlay.js';
import {stripPicture} from '../../../test/stripPicture.js';
import {levelView, lineAcross} from './levelView.js';

const tilted = analyze(stripPicture({tiltDegrees: 12}));
const view = levelView(tilted);

test('a tilted strip is shown level', () => {
  const {top, bottom} = lineAcross(view, tilted, 3);
  expect(Math.abs(top.x - bottom.x) / view.height).toBeLessThan(0.02);
});

test('a small box is at least life size', () => {
  const lifeSizeDp = 160 / 25.4;
  expect(lineAcross(view, tilted, 2.04).top.x - lineAcross(view, tilted, 2).top.x).toBeGreaterThan(lifeSizeDp);
});

test('the whole trace is in view', () => {
  const isOutside = ({x, y}) => x < 0 || y < 0 || x > view.width || y > view.height;
  expect(tracePoints(tilted).map(view.toView).filter(isOutside)).toEqual([]);
});

test('a caliper leg dropped where it is drawn keeps its time', () => {
  const {bottom} = lineAcross(view, tilted, 4.2);
  expect(secondsAt(tilted, view.toPhoto(bottom))).toBeCloseTo(4.2, 2);
});
