import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button.js';
import {CheckRow} from '../../components/CheckRow.js';
import {Column, Row} from '../../components/Layout.js';
import {Notice} from '../../components/Notice.js';
import {useSnackbar} from '../../components/Snackbar.js';
import {Text} from '../../components/Text.js';
import {useCopy} from '../../components/useCopy.js';
import {useDayAndTime} from '../../components/useDayAndTime.js';
import {useServices} from '../../services/useServices.js';
import {useSelection, useStores} from '../../storage/useStores.js';
import {auditText, isTicked, startedAt, tickId} from '../audit.js';
import {Source} from './Source.js';

function useTicks(audit) {
  return useSelection('audits', (ticks) => audit.items.map((item) => ticks[tickId(audit, item)]).filter(Boolean));
}

export function AuditDetail({entry}) {
  const {t} = useTranslation();
  const {clock} = useServices();
  const {audits} = useStores();
  const ticks = useTicks(entry);

  function setTicked(item, isOn) {
    const id = tickId(entry, item);
    return isOn ? audits.put({id, tickedAt: clock.now()}) : audits.remove(id);
  }

  return (
    <>
      <Column gap={4}>
        <Text variant="heading">{entry.key}</Text>
        <Text tone="muted">{entry.body}</Text>
      </Column>
      <Column gap={0}>
        {entry.items.map((item) => (
          <CheckRow
            key={item.id}
            label={item.text}
            checked={isTicked(entry, item, ticks)}
            onChange={(isOn) => setTicked(item, isOn)}
          />
        ))}
      </Column>
      <Notice text={t('library.audit.policyFirst')} />
      <Source source={entry.source} />
    </>
  );
}

export function AuditFooter({entry}) {
  const {t} = useTranslation();
  const dayAndTime = useDayAndTime();
  const {audits} = useStores();
  const showSnackbar = useSnackbar();
  const copy = useCopy();
  const ticks = useTicks(entry);

  async function clear() {
    if (await audits.removeMany(ticks.map(({id}) => id))) {
      showSnackbar(t('library.audit.cleared'), {onUndo: () => audits.putMany(ticks)});
    }
  }

  return (
    <>
      <Row wrap spread>
        <Text variant="strong">{t('library.audit.progress', {ticked: ticks.length, total: entry.items.length})}</Text>
        {ticks.length > 0 && (
          <Text variant="small" tone="muted">
            {t('library.audit.started', {time: dayAndTime(startedAt(ticks))})}
          </Text>
        )}
      </Row>
      <Row>
        <Button kind="outlined" label={t('common.clear')} disabled={ticks.length === 0} onPress={clear} />
        <Column fill>
          <Button
            icon="content-copy"
            label={t('library.audit.copy')}
            onPress={() => copy(auditText(entry, ticks, t))}
          />
        </Column>
      </Row>
    </>
  );
}
