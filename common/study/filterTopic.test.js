import fc from 'fast-check';
import allowedWords from '../../json/study/allowedWords.json' with {type: 'json'};
import nameRules from '../../json/study/nameRules.json' with {type: 'json'};
import topicsByRole from '../../json/study/topics.json' with {type: 'json'};
import {filterTopic, MAX_TOPIC_LENGTH} from './filterTopic.js';

const SEEDED = {seed: 7, numRuns: 500};
const someText = fc
  .array(
    fc.oneof(
      fc.constantFrom(...Object.entries(nameRules.alsoNames).flat(2), ...Object.keys(nameRules.withoutDigits)),
      fc.constantFrom('a', 'the', 'mrs', 'type', '2', '412', 'urine', 'kidney', 'stone', 'x', 'ray', 'pain'),
      fc.string({unit: 'grapheme', maxLength: 4}),
    ),
    {maxLength: 8},
  )
  .map((words) => words.join(' '));

test.each([
  ['mrs brown in 412 has chf', 'in has chf'],
  ['MRS. BROWN (RM412) HAS CHF', 'has chf'],
  ['Brown in room four twelve has CHF', 'in has chf'],
  ['Brown’s urine is dark', 'urine is dark'],
  ['foley fell', 'fell'],
  ['Mr. J. Heart has a cough', 'has a cough'],
  ['mrs.heart’s potassium', 'potassium'],
  ['Mrs Brown-Foley stool', 'stool'],
  ['m\u200brs heart fell', 'fell'],
  ['José O’Testpatient, born ３/４/１９５１, fell', 'fell'],
  ['张伟 ٤١٢ sepsis', 'sepsis'],
])('%s loses its names and numbers', (text, topic) => {
  expect(filterTopic(text).topic).toBe(topic);
});

test.each([
  'foley',
  'foley catheter care',
  'how to insert a foley',
  'what causes brown urine',
  'cheyne stokes',
  'bundle branch block',
  'titrating drips and stopping clotted arteries safely',
])('"%s" is sent whole', (text) => {
  expect(filterTopic(text)).toEqual({topic: text, dropped: []});
});

test.each([
  ['Type 2 diabetes', 'type ii diabetes'],
  ['low SpO₂', 'low oxygen saturation'],
  ['3rd-degree block', 'third degree block'],
])('%s keeps its meaning without its digit', (text, topic) => {
  expect(filterTopic(text).topic).toBe(topic);
});

test('a patient’s name is dropped even where it reads as a clinical word', () => {
  expect(filterTopic('foley catheter', (word) => word === 'foley')).toEqual({topic: 'catheter', dropped: ['foley']});
});

test('a pasted page is refused', () => {
  expect(filterTopic('pain '.repeat(1000))).toEqual({error: 'study.topic.tooLong', most: MAX_TOPIC_LENGTH});
});

test('nothing but plain words is ever sent', () => {
  fc.assert(
    fc.property(someText, (text) => /^[a-z' ]*$/.test(filterTopic(text).topic)),
    SEEDED,
  );
});

test('the server’s second pass leaves what she was shown unchanged', () => {
  fc.assert(
    fc.property(someText, (text) => {
      const {topic} = filterTopic(text);
      return filterTopic(topic).topic === topic;
    }),
    SEEDED,
  );
});

test('no suggested topic loses a word', () => {
  expect(topicsByRole.flatMap(({topics}) => topics).flatMap((topic) => filterTopic(topic).dropped)).toEqual([]);
});

test('each clinical phrase that holds a name is sent whole', () => {
  expect(
    Object.values(nameRules.alsoNames)
      .flat()
      .filter((phrase) => filterTopic(phrase).topic !== phrase),
  ).toEqual([]);
});

test('the allowlist holds only lower-case words', () => {
  expect(
    Object.values(allowedWords)
      .flat()
      .filter((word) => !/^[a-z']+$/.test(word)),
  ).toEqual([]);
});
