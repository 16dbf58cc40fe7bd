import {screen, within} from '@testing-library/react-native';
import {openApp, tap, type} from './app.js';

export async function openCalculator(tab, options) {
  const phone = await openApp(options);
  await tap('Calculators', tab);
  return phone;
}

export async function chooseDrug(name, ...bag) {
  await type('Search or type a drug', name);
  await tap(name, ...bag);
}

export async function typeBag(amount, unit, volumeMl) {
  await type('Amount in bag', amount);
  await tap(unit);
  await type('Bag volume', volumeMl);
}

/** The bar that holds the result, or says what is wanted for one. */
export function answerBar() {
  return screen.getByRole('status');
}

/** The result as it reads, such as "30 mL/h", or null if there is none. */
export function result() {
  const shown = within(answerBar()).queryByText(/^[\d.,]+ \S+$/);
  return shown && textOf(shown);
}

function textOf(node) {
  return typeof node === 'string' ? node : node.children.map(textOf).join('');
}
