import {lineAcross} from './levelView.js';

export const INTERVALS = [
  {name: 'pr', from: 'pStart', to: 'qrsStart'},
  {name: 'qrs', from: 'qrsStart', to: 'qrsEnd'},
  {name: 'qt', from: 'qrsStart', to: 'tEnd'},
];

/** Each interval that was found in each beat, with the lines of the view where it starts and ends. */
export function placeIntervals(result, view) {
  return result.beats.flatMap((beat) =>
    INTERVALS.filter(({from, to}) => beat[from] !== null && beat[to] !== null).map((interval) => ({
      key: `${interval.name} ${beat.at}`,
      name: interval.name,
      lane: INTERVALS.indexOf(interval),
      start: lineAcross(view, result, beat[interval.from]),
      end: lineAcross(view, result, beat[interval.to]),
    })),
  );
}
