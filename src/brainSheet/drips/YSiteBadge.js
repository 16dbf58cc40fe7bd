import {useTranslation} from 'react-i18next';
import {Badge} from '../../components/Badge.js';
import {Row} from '../../components/Layout.js';
import {ySiteVerdict} from './ySiteVerdict.js';

export function VerdictBadges({verdict: {title, tone, icon, ownLine}}) {
  const {t} = useTranslation();
  return (
    <Row wrap gap={4}>
      <Badge tone={tone} icon={icon} label={t('drips.ySite', {verdict: title})} />
      {ownLine.map(({id, drugName}) => (
        <Badge key={id} tone="critical" icon="alert-octagon" label={t('compatibility.ownLine', {name: drugName})} />
      ))}
    </Row>
  );
}

export function YSiteBadge({slot}) {
  const {t} = useTranslation();
  const verdict = ySiteVerdict(slot.drips, t);
  return verdict && <VerdictBadges verdict={verdict} />;
}
