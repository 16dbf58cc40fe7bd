import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../components/Button.js';
import {useConfirm} from '../components/Confirm.js';
import {Row} from '../components/Layout.js';
import {Section} from '../components/Section.js';
import {useServices} from '../services/useServices.js';
import {endCode, isRunning, undoLastEntry} from './code.js';
import {CopyLogButton, LogCard} from './LogCard.js';

// A double tap on Undo must not take a second entry with it.
const UNDO_PAUSE_MS = 700;

export function LiveLog({code, change}) {
  const {t} = useTranslation();
  const {clock} = useServices();
  const confirm = useConfirm();
  const undoneAt = useRef(0);

  function undo() {
    if (Math.abs(clock.now() - undoneAt.current) >= UNDO_PAUSE_MS) {
      undoneAt.current = clock.now();
      change(undoLastEntry);
    }
  }

  async function end() {
    if (await confirm(t('codeCards.endQuestion', {returnObjects: true}))) {
      change(endCode);
    }
  }

  return (
    <Section title={t('codeCards.log.heading')}>
      {isRunning(code) && (
        <Row wrap spread>
          <Button
            kind="text"
            icon="undo"
            label={t('codeCards.log.undo')}
            disabled={code.log.length === 0}
            onPress={undo}
          />
          <Button kind="outlined" label={t('codeCards.end')} onPress={end} />
        </Row>
      )}
      <LogCard code={code} />
      <CopyLogButton kind="text" code={code} />
    </Section>
  );
}
