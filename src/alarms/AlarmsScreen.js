import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {SECOND_MS} from '../../common/time.js';
import {Button} from '../components/Button.js';
import {ListCard} from '../components/ListCard.js';
import {ListRow} from '../components/ListRow.js';
import {Notice} from '../components/Notice.js';
import {Screen} from '../components/Screen.js';
import {Section} from '../components/Section.js';
import {useServices} from '../services/useServices.js';
import {AlarmBanner} from './AlarmBanner.js';
import {toNotification} from './matchAlarms.js';
import {withId} from './planAlarms.js';
import {SetUntilNote} from './SetUntilNote.js';
import {useAlarmStatus} from './useAlarmStatus.js';

// Long enough to lock the phone, since that is how it will have to ring.
const TEST_SECONDS = 10;
const TIP_ICONS = {
  volume: 'volume-high',
  focus: 'moon-waning-crescent',
  restart: 'restart',
  privacy: 'shield-lock-outline',
};

export function AlarmsScreen() {
  const {t} = useTranslation();
  const {notifications, clock} = useServices();
  const {permission, alarms, hasFailed, areDosesUnread, refresh} = useAlarmStatus();
  const [outcome, setOutcome] = useState(null);
  const isWorking = permission === 'granted' && !hasFailed && !areDosesUnread;

  async function setTestAlarm() {
    await notifications.requestPermission();
    await refresh();
    if ((await notifications.readPermission()) === 'off') {
      return 'off';
    }
    const at = clock.now() + TEST_SECONDS * SECOND_MS;
    const alarm = withId('test', {key: 'test', at, wording: 'alarms.test.alarm', opens: {screen: 'Alarms'}});
    await notifications.set(toNotification(alarm, t));
    return 'sent';
  }

  async function sendTest() {
    setOutcome(await setTestAlarm().catch(() => 'failed'));
  }

  return (
    <Screen
      footer={
        <>
          {outcome && (
            <Notice
              tone={outcome === 'sent' ? 'action' : 'caution'}
              text={t(`alarms.test.${outcome}`, {seconds: TEST_SECONDS})}
            />
          )}
          <Button icon="bell-ring-outline" label={t('alarms.test.send')} onPress={sendTest} />
        </>
      }
    >
      <AlarmBanner always />
      {isWorking && <Notice tone="good" title={t('alarms.on')} text={t('alarms.count', {count: alarms.length})} />}
      <SetUntilNote kind="dose" />
      <SetUntilNote kind="credential" />
      <Section title={t('alarms.tipsTitle')}>
        <ListCard>
          {Object.entries(TIP_ICONS).map(([tip, icon]) => (
            <ListRow key={tip} icon={icon} {...t(`alarms.tips.${tip}`, {returnObjects: true})} />
          ))}
        </ListCard>
      </Section>
    </Screen>
  );
}
