import {setTimeout as sleep} from 'node:timers/promises';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {MenuProvider} from 'react-native-popup-menu';
import {App} from '../src/app/App.js';
import {setUpPhone} from './phone.js';

const CONTROLS = /^(button|radio|checkbox|tab|switch|link)$/;

/** Lets the saves and loads that are under way finish. */
export function settle() {
  return act(() => new Promise(setImmediate));
}

// Under Jest a transition starts two frames after a tap, and ends 16 ms later.
async function finishTransition() {
  await settle();
  await act(async () => {
    for (const ms of [0, 0, 17, 0]) {
      await sleep(ms);
    }
  });
}

/** Starts the phone's own App. */
export async function launch(phone) {
  render(<App services={phone} />);
  await finishTransition();
}

/** Opens Home on a phone that `setUpPhone` has prepared, and returns the phone. */
export async function openApp(options) {
  const phone = await setUpPhone(options);
  await launch(phone);
  return phone;
}

/** Kills the app and starts it again. */
export async function relaunch(phone) {
  screen.unmount();
  await launch(phone);
}

/** Moves the app to 'background', 'inactive' or 'active'. */
export async function setAppState(state) {
  const {calls, results} = AppState.addEventListener.mock;
  const listening = calls.filter(([event], index) => event === 'change' && !results[index].value.remove.mock.lastCall);
  act(() => listening.forEach(([, listener]) => listener(state)));
  await settle();
}

/** The control with this label, or with this text on it. A dialog's button is drawn last, and is the one in reach. */
export async function findControl(name) {
  return (await screen.findAllByRole(CONTROLS, {name})).at(-1);
}

/** Taps each of the named controls in turn. */
export async function tap(...names) {
  for (const name of names) {
    fireEvent.press(await findControl(name));
    await finishTransition();
  }
}

export async function longPress(name) {
  fireEvent(await findControl(name), 'longPress');
  await finishTransition();
}

/** Replaces the text of the field with this label. */
export async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await settle();
}

export async function chooseFromMenu(menuLabel, actionLabel) {
  // Nothing is laid out under Jest, and the menu waits to learn the size of the screen.
  const [menuHost] = screen.UNSAFE_getByType(MenuProvider).findAll((node) => node.props.onLayout);
  fireEvent(menuHost, 'layout', {nativeEvent: {layout: {x: 0, y: 0, width: 390, height: 844}}});
  await tap(menuLabel, actionLabel);
}
