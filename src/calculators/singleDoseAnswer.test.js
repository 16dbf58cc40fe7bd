import {weightEntry} from '../../common/weight.js';
import {i18n} from '../app/i18n.js';
import {EMPTY_SINGLE_DOSE, singleDoseAnswer} from './singleDoseAnswer.js';

test('a single dose says that it isn’t checked against a maximum', () => {
  const {cautions} = singleDoseAnswer({...EMPTY_SINGLE_DOSE, dose: '15'}, weightEntry(90, 'kg'));
  expect(i18n.t(`${cautions[0].message}.text`)).toMatch(/isn’t checked against a maximum/);
});
