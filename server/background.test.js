import assert from 'node:assert/strict';
import {EventEmitter, once} from 'node:events';
import {test} from 'node:test';
import {setImmediate} from 'node:timers/promises';
import {createBackground} from './background.js';
import {createLogger} from './logger.js';

const logger = createLogger({level: 'silent'});

test('stopping waits for work under way', async () => {
  const background = createBackground(logger);
  const done = [];
  background.run('work', async () => done.push(await setImmediate('work')));
  await background.stop();
  assert.deepEqual(done, ['work']);
});

test('repeated work goes on after a failure', async (context) => {
  const background = createBackground(logger);
  context.after(background.stop);
  const runs = new EventEmitter();
  background.every('work', 1, () => {
    runs.emit('run');
    throw new Error('failed');
  });
  await once(runs, 'run');
  await assert.doesNotReject(once(runs, 'run'));
});
