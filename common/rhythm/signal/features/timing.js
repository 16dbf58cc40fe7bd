import {differences, mean, median, quantile, shareOf} from '../../numbers.js';
import {HZ, msIn} from '../filters.js';

/** How fast and how evenly the beats come. Changes are shares of the usual gap between beats. */
export function timingFeatures({trace, beats, gaps, gap}) {
  const changes = (values, lag) => differences(values, lag).map((change) => Math.abs(change) / gap);
  const ownGaps = gaps.filter((_, index) => beats[index].isTypical && beats[index + 1].isTypical);
  return {
    beatCount: beats.length,
    rateBpm: (60 * HZ) / mean(gaps),
    usualChange: median(changes(gaps)),
    meanChange: mean(changes(gaps)),
    leastChange: quantile(changes(gaps), 0.25),
    ownBeatsChange: mean(changes(ownGaps)),
    // Bigeminy and trigeminy are uneven, but repeat.
    patternChange: Math.min(median(changes(gaps, 2)), median(changes(gaps, 3))),
    evenShare: shareOf(gaps, (each) => Math.abs(each - gap) < 0.05 * gap),
    shortestGap: Math.min(...gaps) / gap,
    longestGap: Math.max(...gaps) / gap,
    ownGapRange: ownGaps.length === 0 ? 1 : Math.max(...ownGaps) / Math.min(...ownGaps),
    longestOwnGap: ownGaps.length === 0 ? 1 : Math.max(...ownGaps) / median(ownGaps),
    longestGapMs: msIn(Math.max(...gaps)),
    emptyEnd: Math.max(beats[0].at, trace.length - beats.at(-1).at) / Math.max(...gaps),
  };
}
