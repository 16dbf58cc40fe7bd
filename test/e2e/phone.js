import {test as base, expect} from '@playwright/test';

export {expect};

/** Collects what the page throws or logs as an error. */
export function watchForErrors(page) {
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
  return errors;
}

/** A journey starts on a new install, and fails on any error in the page. */
export const test = base.extend({
  page: async ({page}, runJourney) => {
    const errors = watchForErrors(page);
    await page.goto('/');
    await runJourney(page);
    expect(errors).toEqual([]);
  },
});

/** The control with this label, or with this text on it. A dialog's button is drawn last, and is the one in reach. */
export function control(page, name) {
  return ['button', 'radio', 'checkbox', 'tab', 'switch', 'link']
    .flatMap((role) => [
      page.getByRole(role, {name, exact: true}),
      page.getByRole(role).filter({has: page.getByText(name, {exact: true})}),
    ])
    .reduce((any, locator) => any.or(locator))
    .last()
    .describe(`the control ${name}`);
}

/** Text on the screen in front. The screens behind it stay in the page, hidden. */
export function shown(page, text) {
  return page.getByText(text, {exact: true}).and(page.locator(':not([aria-hidden="true"] *)')).first();
}

export function field(page, label) {
  return page.getByRole('textbox', {name: label, exact: true});
}

/** Taps each of the named controls in turn. */
export async function tap(page, ...names) {
  for (const name of names) {
    await control(page, name).click();
  }
}

export async function longPress(page, name) {
  await control(page, name).click({delay: 700});
}

export async function type(page, label, text) {
  await field(page, label).fill(text);
}
