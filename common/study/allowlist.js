import allowedWords from '../../json/study/allowedWords.json' with {type: 'json'};

const WORDS = new Set([...allowedWords.ordinary, ...allowedWords.clinical, ...allowedWords.drugs]);
const ABBREVIATIONS = new Set(allowedWords.abbreviations);
// A shorter stem would let in names: Ted, King, Ames.
const SHORTEST_STEM = 3;
const ABBREVIATION_PLURAL = /(?<=...)s$/;
const ENDINGS = [
  [/(?<!s)s$/, ''],
  [/(s|x|ch|sh)es$/, '$1'],
  [/(ies|ied|ily)$/, 'y'],
  [/(ed|ing|ly)$/, ''],
  [/(ed|ing)$/, 'e'],
  [/(.)\1(ed|ing)$/, '$1'],
];

function isInflection(word) {
  return ENDINGS.map(([ending, replacement]) => word.replace(ending, replacement)).some(
    (stem) => stem.length >= SHORTEST_STEM && WORDS.has(stem),
  );
}

/** Whether a lower-case word is an ordinary or clinical one, or a simple inflection of one. */
export function isAllowedWord(word) {
  return (
    WORDS.has(word) ||
    ABBREVIATIONS.has(word) ||
    ABBREVIATIONS.has(word.replace(ABBREVIATION_PLURAL, '')) ||
    isInflection(word)
  );
}
