import assert from 'node:assert/strict';
import {test} from 'node:test';
import commonCodes from '../../json/library/icd10.json' with {type: 'json'};
import {RANGES, topicFor, TOPICS} from './topics.js';

test('there are at least 60 topics, each with its own title', () => {
  assert.ok(TOPICS.length >= 60);
  assert.equal(new Set(TOPICS.map(({title}) => title)).size, TOPICS.length);
});

test('every topic says what it is, what helps and when to get help', () => {
  assert.deepEqual(
    TOPICS.filter(({summary, selfCare, getHelp}) => !summary || !selfCare || !getHelp),
    [],
  );
});

test('every range runs forward between codes of one length', () => {
  const isSound = ({first, last}) => /^[A-Z]\d\w{1,5}$/.test(first) && first.length === last.length && first <= last;
  assert.deepEqual(
    RANGES.filter((range) => !isSound(range)),
    [],
  );
});

test('no two equally narrow ranges claim the same code', () => {
  const overlap = (a, b) => a !== b && a.first.length === b.first.length && a.first <= b.last && b.first <= a.last;
  assert.deepEqual(
    RANGES.filter((a) => RANGES.some((b) => overlap(a, b))).map(({first}) => first),
    [],
  );
});

test('the narrowest range wins', () => {
  assert.equal(topicFor('E119').title, 'Type 2 diabetes');
  assert.equal(topicFor('E11649').title, 'Low blood sugar');
});

test('a range holds the codes under its last one', () => {
  assert.equal(topicFor('J189').title, 'Pneumonia');
});

test('sickle cell trait is not explained as the disease', () => {
  assert.equal(topicFor('D573'), null);
});

test('most of the Library’s common codes have a topic', () => {
  const covered = commonCodes.filter(({code}) => topicFor(code.replace('.', '')));
  assert.ok(covered.length > commonCodes.length / 2);
});
