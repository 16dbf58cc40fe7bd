import {act, screen} from '@testing-library/react-native';
import {openSignedIn} from '../../../test/account.js';
import {findControl, openApp, tap} from '../../../test/app.js';
import {createPhone} from '../../../test/phone.js';
import {chooseFromGallery, finishReading, testResult} from '../../../test/rhythm.js';
import {reply} from '../../../test/server/testServer.js';
import {createTestRhythmModel} from '../../../test/standIns/rhythmModel.js';

const NAMELESS = 'Nothing in the frame identifies a patient';
const PICTURE = {width: 200, height: 100, pixels: new Uint8Array(4 * 200 * 100)};

async function pickOnSmallPhone(open = openSignedIn) {
  const phone = createPhone({rhythmModel: createTestRhythmModel({canRun: false})});
  phone.network.server.route('POST /rhythm/analyze', () => reply(202, {jobId: 'job'}));
  phone.network.server.route('GET /rhythm/analyze/job', () => testResult());
  await open({phone});
  await tap('Rhythm Reader');
  await chooseFromGallery(phone, PICTURE);
  return phone;
}

async function agreeAndSend() {
  await tap(NAMELESS, 'Send for reading', 'Agree and send');
  await finishReading();
}

function uploadsFrom(phone) {
  return phone.network.server.requestsTo('POST /rhythm/analyze').map(({body}) => body);
}

test('nothing is sent if she does not agree', async () => {
  const phone = await pickOnSmallPhone();
  await tap(NAMELESS, 'Send for reading', "Don't send");
  expect(uploadsFrom(phone)).toEqual([]);
});

test('only her crop is sent', async () => {
  const phone = await pickOnSmallPhone();
  await tap('Top', 'Move in', 'Move in', 'Right', 'Move in');
  await agreeAndSend();
  expect(uploadsFrom(phone)).toEqual(['JPEG of 190 by 90']);
});

test('moving the frame takes back her word that it names nobody', async () => {
  await pickOnSmallPhone();
  await tap('Move in', NAMELESS, 'Move out');
  expect(await findControl('Send for reading')).toBeDisabled();
});

test('a second crop needs her consent again', async () => {
  await pickOnSmallPhone();
  await agreeAndSend();
  await tap('Crop');
  expect(await findControl('Send for reading')).toBeDisabled();
});

test('history says that the server read it', async () => {
  await pickOnSmallPhone();
  await agreeAndSend();
  await tap('History', 'Normal sinus rhythm');
  expect(screen.getByText(/^Read by Penlight's server/)).toBeOnTheScreen();
});

test('offline, her crop is kept for another try', async () => {
  const phone = await pickOnSmallPhone();
  phone.network.setConnection('offline');
  await tap('Move in');
  await agreeAndSend();
  expect(screen.getByText('Offline — try later')).toBeOnTheScreen();
  await act(async () => phone.network.setConnection('online'));
  await tap('Try again');
  await finishReading();
  expect(uploadsFrom(phone)).toEqual(['JPEG of 200 by 95']);
});

test('signed out, she is led to sign in before anything can be sent', async () => {
  await pickOnSmallPhone(openApp);
  await tap(NAMELESS);
  expect(await findControl('Send for reading')).toBeDisabled();
  expect(await findControl('Sign in')).toBeEnabled();
});
