import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {MINUTE_MS} from '../../common/time.js';
import {useAccount} from '../account/useAccount.js';
import {useApi} from '../api/useApi.js';
import {useSession} from '../api/useSession.js';
import {useHasAccess} from '../billing/useAccess.js';
import {Button} from '../components/Button.js';
import {Card} from '../components/Card.js';
import {CheckRow} from '../components/CheckRow.js';
import {dayAndTime} from '../components/dayAndTime.js';
import {Column, Row} from '../components/Layout.js';
import {Notice} from '../components/Notice.js';
import {Section} from '../components/Section.js';
import {Text} from '../components/Text.js';
import {useNow} from '../services/useNow.js';
import {useSyncStatus, useSyncSwitch} from './useSync.js';

function Progress({canSync}) {
  const {t} = useTranslation();
  const {sync} = useAccount();
  const api = useApi();
  const now = useNow(MINUTE_MS);
  const {syncedAt, unsentCount, isRunning} = useSyncStatus();

  return (
    <Row wrap spread>
      <Column gap={0}>
        <Text variant="label">{t('sync.waiting', {count: unsentCount})}</Text>
        <Text variant="small" tone="muted">
          {syncedAt ? t('sync.lastSynced', {time: dayAndTime(syncedAt, now, t)}) : t('sync.neverSynced')}
        </Text>
      </Column>
      {canSync && <Button kind="outlined" label={t('sync.now')} loading={isRunning} onPress={() => sync.run(api)} />}
    </Row>
  );
}

function Trouble({isExpired, hasAccess}) {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {error, refusedCount, hasSkipped} = useSyncStatus();

  if (isExpired) {
    return <Notice text={t('sync.pausedSignedOut')} />;
  }
  if (!hasAccess || error === 'api.needsSubscription') {
    return (
      <Notice
        text={t('sync.pausedUnpaid')}
        action={{label: t('billing.locked.seePlans'), onPress: () => navigate('Paywall')}}
      />
    );
  }
  return (
    <>
      {error && <Notice tone="caution" title={t(error)} text={t('sync.willRetry')} />}
      {refusedCount > 0 && <Notice tone="caution" text={t('sync.refused', {count: refusedCount})} />}
      {hasSkipped && <Notice text={t('sync.needsUpdate')} />}
    </>
  );
}

export function SyncSection() {
  const {t} = useTranslation();
  const {isSignedIn, isExpired} = useSession();
  const hasAccess = useHasAccess();
  const [isOn, setIsOn] = useSyncSwitch();

  return (
    (isSignedIn || isExpired) && (
      <Section title={t('sync.title')}>
        <Card>
          <CheckRow label={t('sync.switch')} detail={t('sync.whatSyncs')} checked={isOn} onChange={setIsOn} />
          <Progress canSync={isOn && isSignedIn && hasAccess} />
          {isOn && <Trouble isExpired={isExpired} hasAccess={hasAccess} />}
        </Card>
      </Section>
    )
  );
}
