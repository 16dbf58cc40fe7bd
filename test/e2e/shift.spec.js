import {control, expect, field, shown, tap, test, type, watchForErrors} from './phone.js';
import {pickTime} from './pickers.js';
import {addPatient, onboard, startTrial} from './steps.js';

let page;

/** The jobs of one shift share a phone, and run in order. */
function shift(name, defineJobs) {
  test.describe.serial(name, () => {
    let errors;
    test.beforeAll(async ({browser}) => {
      page = await browser.newPage();
      errors = watchForErrors(page);
      await openHomeAt('06:50');
      await onboard(page);
      await startTrial(page);
    });
    test.afterEach(() => expect(errors).toEqual([]));
    test.afterAll(() => page.close());
    defineJobs();
  });
}

/** Each job starts the app afresh, so its taps count from Home. */
async function openHomeAt(time) {
  await page.clock.setSystemTime(new Date(`2027-01-07T${time}`));
  await page.goto('/');
}

async function addDrip(drug, bag, dose) {
  await tap(page, 'Add drip', drug, bag);
  await type(page, 'Dose', dose);
  await tap(page, 'Save');
}

async function addDose(drug, time) {
  await tap(page, 'Add dose');
  await type(page, 'Drug', drug);
  await pickTime(page, 'Time', time);
  await tap(page, 'Save');
}

async function expectShown(...texts) {
  for (const text of texts) {
    await expect(shown(page, text)).toBeVisible();
  }
}

shift('an ICU shift with two patients', () => {
  const [FIRST, SECOND] = ['Bed 1 · Patient A', 'Bed 2 · Patient B'];
  const STEPPED_UP = /^Propofol changed from 20.mcg\/kg\/min \(9\.6.mL\/h\) to 25.mcg\/kg\/min \(12.mL\/h\)$/;

  test('take report', async () => {
    await openHomeAt('07:00');
    await tap(page, 'Brain Sheets');
    await addPatient(page, {room: 'Bed 1', weightKg: 80});
    await tap(page, 'Code status', 'Full code', 'Done');
    await addDrip('Norepinephrine', /4 mg in 250 mL/, '0.1');
    await addDrip('Propofol', /1,000 mg in 100 mL/, '20');
    await tap(page, 'Go back');
    await addPatient(page, {room: 'Bed 2'});
    await addDose('cefepime', '09:00');
    await tap(page, 'Go back');
    await expect(control(page, FIRST)).toContainText('Y-site');
    await expect(control(page, SECOND)).toContainText('cefepime · Due Today 09:00');
  });

  test('see what is due next, and for whom, in 0 taps', async () => {
    await openHomeAt('08:30');
    await expect(control(page, 'Due next')).toContainText(`cefepime${SECOND}`);
    await expect(control(page, 'Due next')).toBeInViewport({ratio: 1});
  });

  test('mark that dose given in 2 taps', async () => {
    await openHomeAt('09:00');
    await tap(page, 'cefepime', 'Mark given: cefepime');
    await expectShown('Given Today 09:00');
  });

  test('read the Y-site verdicts in 3 taps', async () => {
    await openHomeAt('09:30');
    await tap(page, 'Brain Sheets', FIRST, /Y-site/);
    await expectShown('Compatibility', /Norepinephrine.*Propofol/);
  });

  test('step a drip up, read the new mL/h and confirm in 4 taps', async () => {
    await openHomeAt('10:00');
    await tap(page, 'Brain Sheets', FIRST, 'Step Propofol up');
    await expect(field(page, 'New rate')).toHaveValue('12');
    await tap(page, 'Confirm Propofol');
    await expectShown('12 mL/h', 'Running · Today 10:00');
  });

  test('on a small phone, see Confirm come into view after a step', async () => {
    const usualSize = page.viewportSize();
    await page.setViewportSize({width: 320, height: 568});
    await openHomeAt('10:30');
    await tap(page, 'Brain Sheets', FIRST);
    await control(page, 'Step Propofol up').evaluate((button) => button.scrollIntoView({block: 'end'}));
    await tap(page, 'Step Propofol up');
    await expect(control(page, 'Confirm Propofol')).toBeInViewport({ratio: 1});
    await page.setViewportSize(usualSize);
  });

  test('find no weight from the first bed in the second’s calculator', async () => {
    await openHomeAt('11:00');
    await tap(page, 'Brain Sheets', FIRST, 'Open calculator');
    await expect(field(page, 'Weight')).toHaveValue('80');
    await tap(page, 'Go back', 'Go back', SECOND, 'Open calculator');
    await expect(field(page, 'Weight')).toHaveValue('');
  });

  test('see a critical lab on Home', async () => {
    await openHomeAt('12:00');
    await tap(page, 'Brain Sheets', FIRST, 'Add lab', 'Potassium');
    await type(page, 'Result', '6.8');
    await tap(page, 'Save', 'Done', 'Go back', 'Go back');
    await expect(control(page, 'Critical high')).toContainText(`K 6.8 mEq/L${FIRST}`);
  });

  test('write a note from what is left to chart', async () => {
    await openHomeAt('15:00');
    await tap(page, 'To chart', FIRST, 'Note Writer');
    await expect(field(page, 'What happened')).toHaveValue(
      /^10:00: Propofol changed .*\n12:00: K 6\.8 mEq\/L \(Critical high\)$/,
    );
  });

  test('start giving report in 1 tap, with what changed', async () => {
    await openHomeAt('19:00');
    await tap(page, 'Give report');
    await expectShown(FIRST, 'Full code', '80 kg', STEPPED_UP);
  });

  test('be told at End shift what is left to chart', async () => {
    await openHomeAt('19:20');
    await tap(page, 'Brain Sheets', 'End shift');
    await expectShown(/^3 items are still left to chart/);
  });

  test('end the shift, and the glance with it', async () => {
    await openHomeAt('19:30');
    await tap(page, 'Brain Sheets', 'End shift', 'End shift', 'Go back');
    await expect(control(page, 'Edit Home')).toBeVisible();
    await expect(shown(page, 'At a glance')).toBeHidden();
  });
});

shift('a med-surg shift with five patients', () => {
  const MORNING_DOSES = {401: 'metoprolol', 402: 'enoxaparin', 403: 'furosemide', 404: 'pantoprazole', 405: 'cefepime'};
  const PATIENTS = Object.keys(MORNING_DOSES).map((room, place) => `Room ${room} · Patient ${'ABCDE'[place]}`);

  test('take report', async () => {
    await openHomeAt('07:00');
    await tap(page, 'Brain Sheets');
    for (const [room, drug] of Object.entries(MORNING_DOSES)) {
      await addPatient(page, {shiftType: 'Med-surg', room});
      await addDose(drug, '09:00');
      await expectShown('Due Today 09:00');
      await tap(page, 'Go back');
    }
    await tap(page, PATIENTS[1], 'Allergies', 'Codeine', 'Done');
    await expectShown('Allergies: Codeine');
  });

  test('reach Code Cards past a full glance in 1 tap', async () => {
    await openHomeAt('09:00');
    await expectShown(...PATIENTS);
    await expect(control(page, 'Code Cards')).toBeInViewport({ratio: 1});
    await tap(page, 'Code Cards');
    await expect(control(page, /cardiac arrest/i)).toBeVisible();
  });

  test('pass the morning doses, and see the one that she missed', async () => {
    await openHomeAt('09:10');
    for (const drug of Object.values(MORNING_DOSES).slice(0, -1)) {
      await tap(page, drug, `Mark given: ${drug}`, 'Go back');
    }
    await openHomeAt('09:40');
    await expect(control(page, 'Overdue')).toContainText(`cefepime${PATIENTS[4]}`);
  });

  test('add and give a PRN with the allergies in view', async () => {
    await openHomeAt('13:00');
    await tap(page, 'Brain Sheets', PATIENTS[1], 'Add dose');
    await type(page, 'Drug', 'morphine');
    await expectShown('Allergies: Codeine');
    await tap(page, 'PRN', '4 h', '30 min', 'Save', 'Mark given: morphine');
    await expectShown('PRN · Not before Today 17:00');
  });

  test('reassess from Home', async () => {
    await openHomeAt('13:35');
    await tap(page, 'Reassess now', 'Done reassessing', 'To chart');
    await expect(control(page, 'Reassessed after morphine')).toContainText('Today 13:35');
  });

  test('jot a quick note with no typing', async () => {
    await openHomeAt('15:00');
    await tap(page, 'Brain Sheets', PATIENTS[1], 'Quick note', 'Ambulated', 'Done', 'To chart');
    await expect(control(page, 'Ambulated')).toContainText('Today 15:00');
  });

  test('check off what she has charted', async () => {
    await openHomeAt('17:30');
    await tap(page, 'To chart', PATIENTS[1], 'Gave enoxaparin', 'Gave morphine');
    await expectShown('2 left to chart');
  });

  test('give report on each patient in turn', async () => {
    await openHomeAt('19:00');
    await tap(page, 'Give report');
    for (const patient of PATIENTS.slice(0, -1)) {
      await expectShown(patient);
      await tap(page, 'Next patient');
    }
    await expectShown(PATIENTS[4], 'Overdue · Today 09:00');
  });

  test('end the shift', async () => {
    await openHomeAt('19:30');
    await tap(page, 'Brain Sheets', 'End shift');
    await expectShown(/^5 items are still left to chart/);
    await tap(page, 'End shift');
    await expectShown(/^No patients yet/);
  });
});
