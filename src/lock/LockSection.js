import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../components/Card.js';
import {Section} from '../components/Section.js';
import {TileChoice} from '../components/TileChoice.js';
import {useServices} from '../services/useServices.js';
import {useLock} from './useLock.js';

const WAITS_IN_MINUTES = [1, 5, 15];

export function LockSection() {
  const {t} = useTranslation();
  const {deviceLock} = useServices();
  const {afterMinutes, setAfterMinutes} = useLock();
  const [lacksPasscode, setLacksPasscode] = useState(false);
  const waits = WAITS_IN_MINUTES.map((minutes) => ({value: minutes, label: t('lock.minutes', {minutes})}));

  async function choose(minutes) {
    const isPossible = minutes === null || (await deviceLock.isAvailable());
    setLacksPasscode(!isPossible);
    if (isPossible) {
      await setAfterMinutes(minutes);
    }
  }

  return (
    <Section title={t('lock.title')}>
      <Card>
        <TileChoice
          label={t('lock.after')}
          hint={t('lock.hint')}
          error={lacksPasscode && t('lock.needsPasscode')}
          options={[{value: null, label: t('lock.off')}, ...waits]}
          value={afterMinutes}
          onChange={choose}
        />
      </Card>
    </Section>
  );
}
