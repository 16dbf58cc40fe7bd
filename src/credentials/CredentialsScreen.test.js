import {screen} from '@testing-library/react-native';
import {chooseFromMenu, openApp, setAppState, tap, type} from '../../test/app.js';
import {testCertification, testCourse, testLicense} from '../../test/credentials.js';
import {pickDate} from '../../test/pickers.js';
import {inEachTimeZone} from '../../test/timeZones.js';

async function openCredentials(records) {
  const phone = await openApp({paid: false, ...records});
  await tap('Credentials');
  return phone;
}

async function addBls(expiresOn) {
  await tap('Add certification');
  await pickDate('Expires', expiresOn);
  await tap('Save');
}

inEachTimeZone(() => {
  test('an expiry of 31 March shows as 31 March', async () => {
    await openCredentials();
    await addBls('2027-03-31');
    expect(screen.getByText('Expiry: Mar 31, 2027')).toBeOnTheScreen();
  });
});

test('licenses and certifications share one list, soonest first', async () => {
  const certifications = [testCertification(), testCertification({kind: 'ACLS', expiresOn: '2027-05-01'})];
  await openCredentials({licenses: [testLicense()], certifications});
  const names = screen.getAllByText(/^(BLS|ACLS|TX RN license)$/).map((name) => name.props.children);
  expect(names).toEqual(['ACLS', 'TX RN license', 'BLS']);
});

test("a credential added inside a window shows that window's alert at once", async () => {
  await openCredentials();
  await addBls('2027-01-27');
  expect(screen.getByText('30-day alert')).toBeOnTheScreen();
});

test('an alert hidden from Home returns with the next window', async () => {
  const {clock} = await openApp({certifications: [testCertification({expiresOn: '2027-02-06'})]});
  await tap('Hide the alert for BLS');
  expect(screen.queryByText(/-day alert/)).toBeNull();
  clock.set('2027-01-30T07:00');
  await setAppState('active');
  expect(screen.getByText('BLS: 7-day alert')).toBeOnTheScreen();
});

test('a lapsed credential stays on Home', async () => {
  await openApp({certifications: [testCertification({expiresOn: '2027-01-04'})]});
  expect(screen.getByText('Expired 3 days ago')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Hide the alert for BLS')).toBeNull();
});

test('choosing a state suggests its cycle and hours, to confirm with her board', async () => {
  await openCredentials();
  await tap('Add license', 'Texas');
  expect(screen.getByText(/Confirm them.*with your board/)).toBeOnTheScreen();
  await pickDate('Expires', '2027-08-31');
  await tap('Save');
  expect(screen.getByText('0 of 20 CE hours')).toBeOnTheScreen();
  expect(screen.getByText('Since Sep 1, 2025')).toBeOnTheScreen();
});

test("one state's suggestion doesn't stay on under a state that has none", async () => {
  await openCredentials();
  await tap('Add license', 'Texas', 'Change', 'Tennessee');
  expect(screen.getByLabelText('CE hours required')).toHaveDisplayValue('');
});

test('she can edit the hours', async () => {
  await openCredentials({licenses: [testLicense()]});
  await tap('TX RN license');
  await type('CE hours required', '25');
  await tap('Save');
  expect(screen.getByText('0 of 25 CE hours')).toBeOnTheScreen();
});

test('only hours since the last renewal count, with a warning while short', async () => {
  await openCredentials({licenses: [testLicense()], ceEntries: [testCourse({date: '2025-08-31'})]});
  await tap('CE log', 'Add course');
  await type('Course', 'Wound care');
  await type('Contact hours', '7,5');
  await tap('Save');
  expect(screen.getByRole('progressbar', {name: '7.5 of 20 CE hours'})).toHaveAccessibilityValue({now: 37});
  expect(screen.getByText('12.5 hours short')).toBeOnTheScreen();
});

test('Renewed starts the next cycle and keeps the last', async () => {
  await openCredentials({licenses: [testLicense()], ceEntries: [testCourse({hours: 21})]});
  await tap('Renewed', 'Save');
  expect(screen.getByText('Expiry: Aug 31, 2029')).toBeOnTheScreen();
  expect(screen.getByText('0 of 20 CE hours')).toBeOnTheScreen();
  expect(screen.getByText('Sep 1, 2025 to Jan 7, 2027: 21 of 20 CE hours')).toBeOnTheScreen();
});

test('deleting a credential takes its alerts, and Undo brings them back', async () => {
  const {notifications} = await openCredentials({certifications: [testCertification()]});
  await chooseFromMenu('Actions for BLS', 'Delete');
  expect(notifications.pending()).toHaveLength(0);
  await tap('Undo');
  expect(notifications.pending()).toHaveLength(3);
});

test.each([[['Credentials', 'CE log']], [['Settings']]])('the CE log exports both ways from %j', async (path) => {
  const {sharing} = await openApp({paid: false, ceEntries: [testCourse()]});
  await tap(...path, 'Export CSV', 'Export PDF');
  expect(sharing.shared).toMatchObject([
    {name: 'CE-log-2027-01-07', text: expect.stringContaining('2026-06-01,Sepsis update,Test Provider,2')},
    {name: 'CE-log-2027-01-07', html: expect.stringContaining('<td>Sepsis update</td>')},
  ]);
});

test('a failed export says so', async () => {
  const {sharing} = await openCredentials({ceEntries: [testCourse()]});
  jest.spyOn(sharing, 'sharePdf').mockRejectedValue(new Error('The disk is full'));
  await tap('CE log', 'Export PDF');
  expect(screen.getByText(/couldn't be made or shared/)).toBeOnTheScreen();
});

test.each([
  ['rn', '30'],
  ['lpn', '24'],
  ['cna', ''],
])('a new Delaware license suggests the hours of her own role: %s', async (role, hours) => {
  await openCredentials({role});
  await tap('Add license', 'Delaware');
  expect(screen.getByLabelText('CE hours required')).toHaveDisplayValue(hours);
});
