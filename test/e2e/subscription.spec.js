import {newEmail} from './mail.js';
import {control, expect, shown, tap, test} from './phone.js';
import {signIn} from './signIn.js';
import {onboard, startTrial} from './steps.js';

test('a trial started without an account follows her to a second phone', async ({page, openPhone}) => {
  const email = newEmail();
  await onboard(page);
  await startTrial(page);
  await signIn(page, email);

  const second = await openPhone();
  await onboard(second);
  await signIn(second, email);
  await tap(second, 'Settings');
  await expect(shown(second, 'Penlight Pro')).toBeVisible();
  await tap(second, 'Go back', 'Calculators');
  await expect(control(second, 'Reverse')).toBeVisible();
});
