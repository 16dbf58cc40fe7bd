import {useTranslation} from 'react-i18next';
import {Badge} from '../components/Badge.js';
import {Row} from '../components/Layout.js';

export function WarningBadges({cautions}) {
  const {t} = useTranslation();
  const warnings = cautions.filter((caution) => caution.isWarning);
  if (warnings.length === 0) {
    return null;
  }
  return (
    <Row wrap gap={4}>
      {warnings.map(({message}) => (
        <Badge key={message} icon="alert-outline" tone="caution" label={t(`${message}.badge`)} />
      ))}
    </Row>
  );
}
