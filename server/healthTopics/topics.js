import bloodAndCancer from './topics/bloodAndCancer.json' with {type: 'json'};
import brain from './topics/brain.json' with {type: 'json'};
import digestion from './topics/digestion.json' with {type: 'json'};
import heart from './topics/heart.json' with {type: 'json'};
import infections from './topics/infections.json' with {type: 'json'};
import kidneys from './topics/kidneys.json' with {type: 'json'};
import lifeStages from './topics/lifeStages.json' with {type: 'json'};
import lungs from './topics/lungs.json' with {type: 'json'};
import mentalHealth from './topics/mentalHealth.json' with {type: 'json'};
import metabolism from './topics/metabolism.json' with {type: 'json'};
import skinAndBones from './topics/skinAndBones.json' with {type: 'json'};

/** Each of a topic's `codes` is the start of a code ("I50", "E11.64") or a range of such starts ("J12-J18"). */
export const TOPICS = [
  bloodAndCancer,
  brain,
  digestion,
  heart,
  infections,
  kidneys,
  lifeStages,
  lungs,
  mentalHealth,
  metabolism,
  skinAndBones,
].flat();

/** Narrowest first, so that E11.64 gets low blood sugar and not diabetes. */
export const RANGES = TOPICS.flatMap(({codes, ...topic}) =>
  codes.map((range) => {
    const [first, last = first] = range.replaceAll('.', '').split('-');
    return {first, last, topic};
  }),
).sort((a, b) => b.first.length - a.first.length);

/** The topic for an upper-case code with no dot, or null. */
export function topicFor(code) {
  const range = RANGES.find(({first, last}) => {
    const start = code.slice(0, first.length);
    return start.length === first.length && first <= start && start <= last;
  });
  return range?.topic ?? null;
}
