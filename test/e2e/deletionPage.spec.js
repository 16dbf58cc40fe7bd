import {mailedCode, newEmail} from './mail.js';
import {expect, tap, test, type} from './phone.js';

test('a nurse without the app deletes her account on the web page', async ({page, request}) => {
  const email = newEmail();
  await request.post('/api/auth/code/request', {data: {email}});
  const signedIn = await request.post('/api/auth/code/verify', {data: {email, code: await mailedCode(email)}});
  const {token} = await signedIn.json();

  await page.goto('/api/delete-account');
  await type(page, 'Email', email);
  await tap(page, 'Email me a code');
  await type(page, 'Code', await mailedCode(email));
  await tap(page, 'Delete my account');

  await expect(page.getByRole('heading', {name: 'Account deleted'})).toBeVisible();
  const account = await request.get('/api/account', {headers: {authorization: `Bearer ${token}`}});
  expect(account.status()).toBe(401);
});
