import samples from '../../dev/server/devAiLessons.json' with {type: 'json'};
import {newEmail} from './mail.js';
import {expect, shown, tap, test, type} from './phone.js';
import {signIn} from './signIn.js';
import {onboard, startTrial} from './steps.js';

async function openStudySignedIn(page) {
  await onboard(page, 'Student RN');
  await signIn(page, newEmail());
  await startTrial(page);
  await tap(page, 'Study');
}

test('she takes an AI quiz on her own topic, and no name or number leaves the phone', async ({page}) => {
  await openStudySignedIn(page);
  await tap(page, 'Quiz me');
  await type(page, 'Your own topic', 'mrs brown in 412 has chf');
  await expect(shown(page, 'Left out: mrs, brown, 412')).toBeVisible();
  const sent = page.waitForRequest('**/api/study');
  await tap(page, 'Start quiz');
  expect((await sent).postDataJSON()).toEqual({kind: 'quiz', role: 'studentRn', topic: 'in has chf'});

  const [first, ...rest] = samples.quiz.questions;
  await tap(page, first.wrongAnswers[0]);
  await expect(shown(page, 'Not quite')).toBeVisible();
  for (const {correctAnswer} of rest) {
    await tap(page, 'Next', correctAnswer);
  }
  await tap(page, 'See score');
  await expect(shown(page, '4 of 5')).toBeVisible();
});

test('after a reply is cut off, she gets an explanation and reports it', async ({page}) => {
  await openStudySignedIn(page);
  await tap(page, 'Explain a topic');
  await type(page, 'Your own topic', 'cut off');
  await tap(page, 'Explain');
  await expect(shown(page, 'The reply was cut off')).toBeVisible();

  await tap(page, 'Change topic', 'Heart failure', 'Explain');
  await expect(shown(page, 'What to look for')).toBeVisible();
  await expect(shown(page, 'AI-written')).toBeVisible();
  await tap(page, 'Report', 'Send report');
  await expect(shown(page, 'Reported')).toBeVisible();
});

test('with no signal she drills doses and flashcards, and what she missed comes back', async ({page, context}) => {
  await onboard(page, 'Student RN');
  await startTrial(page);
  await context.setOffline(true);

  await tap(page, 'Study', 'Dose problems');
  await type(page, 'Your answer', '9999');
  await tap(page, 'Check');
  await expect(shown(page, 'Not quite')).toBeVisible();
  await tap(page, 'Go back', '1 to review');
  await expect(shown(page, 'Missed before')).toBeVisible();

  await tap(page, 'Go back', 'Abbreviation flashcards', 'Show answer', 'Missed it');
  for (let card = 0; card < 10; card++) {
    await tap(page, 'Show answer', 'Knew it');
  }
  await expect(shown(page, '9 of 10')).toBeVisible();
});

test('with no account she reads the health topic for an ICD-10 code', async ({page}) => {
  await onboard(page, 'Student RN');
  await startTrial(page);
  await tap(page, 'Library');
  await type(page, 'Search the Library', 'i509');
  await tap(page, 'I50.9');
  await expect(shown(page, 'When to get help')).toBeVisible();
});
