import {mailedCode} from './mail.js';
import {control, expect, shown, tap, type} from './phone.js';

/** Goes through the Sign-in screen, which must be open, with the code from the real mail. */
export async function enterMailedCode(page, email) {
  await type(page, 'Email', email);
  await tap(page, 'Send code');
  await type(page, 'Code', await mailedCode(email));
  await expect(shown(page, `Signed in as ${email}`)).toBeVisible();
}

/** From Home, through Settings and Sign-in, and back to Home. */
export async function signIn(page, email) {
  await tap(page, 'Settings', 'Sign in');
  await enterMailedCode(page, email);
  await expect(control(page, 'Sign out')).toBeVisible();
  await tap(page, 'Go back');
  await expect(control(page, 'Edit Home')).toBeVisible();
}
