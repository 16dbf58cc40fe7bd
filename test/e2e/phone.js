import {test as base, expect} from '@playwright/test';

export {expect};

/** A browser logs each refused or unanswered call as an error. To the app they are ordinary. */
function isAboutApiCall(message) {
  const text = message.text();
  return (
    (text.startsWith('Failed to load resource') && message.location().url.includes('/api/')) ||
    /^WebSocket connection to '[^']*\/api\//.test(text)
  );
}

/** Collects what the page throws or logs as an error, and each call that crashes in the server. */
export function watchForErrors(page, errors = []) {
  page.on('pageerror', (error) => errors.push(error.message));
  page.on(
    'console',
    (message) => message.type() === 'error' && !isAboutApiCall(message) && errors.push(message.text()),
  );
  page.on('response', (response) => response.status() === 500 && errors.push(`500 from ${response.url()}`));
  return errors;
}

/** A journey starts on a new install, and fails on any error in the page. `openPhone()` gives another phone. */
export const test = base.extend({
  page: async ({page}, runJourney) => {
    const errors = watchForErrors(page);
    await page.goto('/');
    await runJourney(page);
    expect(errors).toEqual([]);
  },

  openPhone: async ({browser}, runJourney) => {
    const phones = [];
    const errors = [];
    await runJourney(async () => {
      const phone = await browser.newPage();
      phones.push(phone);
      watchForErrors(phone, errors);
      await phone.goto('/');
      return phone;
    });
    await Promise.all(phones.map((phone) => phone.close()));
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
