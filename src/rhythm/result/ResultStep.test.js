import {screen} from '@testing-library/react-native';
import {FINDINGS} from '../../../common/rhythm/signal/findings.js';
import {rhythmResultSchema} from '../../../common/sync/schemas.js';
import {tap} from '../../../test/app.js';
import {savedReadings, showResult} from '../../../test/rhythm.js';
import strings from '../../app/strings/rhythm.json' with {type: 'json'};

const UNCERTAIN = 'Uncertain — review manually';

test('a result shows its rhythm, confidence and alternates under the educational banner', async () => {
  await showResult({label: 'afib', confidence: 0.57, alternates: [{label: 'aflutter', confidence: 0.3}]});
  expect(screen.getByRole('heading', {name: 'Atrial fibrillation'})).toBeOnTheScreen();
  for (const text of ['57% confidence', 'Atrial flutter', '30%', /^Educational only/]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('each of the five measurements is shown, or said to be not measured', async () => {
  await showResult({rateBpm: 110, prMs: null, qrsMs: 90, qtMs: 330, qtcMs: 447});
  for (const label of ['Rate: 110 bpm', 'PR: Not measured', 'QRS: 90 ms', 'QT: 330 ms', 'QTc (Bazett): 447 ms']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test('a confidence just under a half is uncertain, and is not rounded up to 50%', async () => {
  await showResult({confidence: 0.499});
  expect(screen.getByText(UNCERTAIN)).toBeOnTheScreen();
  expect(screen.getByText('49% confidence')).toBeOnTheScreen();
});

test('a confidence of a half is not uncertain', async () => {
  await showResult({confidence: 0.5});
  expect(screen.getByText('50% confidence')).toBeOnTheScreen();
  expect(screen.queryByText(UNCERTAIN)).toBeNull();
});

test('the findings are in a nurse’s words', async () => {
  await showResult({findings: ['irregular', 'noPWaves', 'narrowQrs']});
  expect(screen.getByText('Seen: irregular, no clear P waves, narrow QRS.')).toBeOnTheScreen();
});

test('every rhythm and finding has its words', () => {
  expect(Object.keys(strings.rhythm.names).sort()).toEqual([...rhythmResultSchema.shape.label.options].sort());
  expect(Object.keys(strings.rhythm.findings).sort()).toEqual([...FINDINGS].sort());
});

test('a life-threatening rhythm sends her to the patient', async () => {
  await showResult({label: 'vf', beats: []});
  expect(screen.getByText(/check the patient and call for help/)).toBeOnTheScreen();
});

test('50 mm/s doubles the rate, and corrects the saved reading', async () => {
  const phone = await showResult();
  await tap('50 mm/s');
  expect(screen.getByLabelText('Rate: 150 bpm')).toBeOnTheScreen();
  expect(await savedReadings(phone)).toMatchObject([{rateBpm: 150}]);
});

test('the calipers’ buttons move a leg without a drag', async () => {
  await showResult({beats: []});
  await tap('Calipers', 'Leg 1: 100 ms later', 'Leg 2: 100 ms earlier', 'Leg 2: 10 ms later');
  expect(screen.getByText('810 ms apart')).toBeOnTheScreen();
  expect(screen.getByText('74 bpm if R to R')).toBeOnTheScreen();
});

test.each([
  [0.3, 1],
  [0.05, 0],
])('a dangerous alternate is warned of only if it is a real possibility: %s', async (confidence, warnings) => {
  await showResult({label: 'svt', confidence: 0.6, alternates: [{label: 'vt', confidence}]});
  expect(screen.queryAllByText("Ventricular tachycardia isn't ruled out")).toHaveLength(warnings);
});
