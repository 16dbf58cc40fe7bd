import {useTranslation} from 'react-i18next';
import {keepUnitsAttached} from '../../common/formatDose.js';
import {Badge} from '../components/Badge.js';
import {Dialog} from '../components/Dialog.js';
import {Column, Row} from '../components/Layout.js';
import {Notice} from '../components/Notice.js';
import {Text} from '../components/Text.js';
import {pairName, VERDICT_LOOKS, verdictAdvice, verdictName} from './wording.js';

function Source({evidence}) {
  const {t} = useTranslation();
  return (
    <Column gap={4}>
      <Text variant="strong">{evidence.source}</Text>
      <Row wrap gap={6}>
        <Badge {...VERDICT_LOOKS[evidence.result]} label={verdictName(evidence, t)} />
        {evidence.isSecondHand && <Badge label={t('compatibility.secondHand')} />}
      </Row>
      <Text variant="small">{keepUnitsAttached(evidence.conditions)}</Text>
    </Column>
  );
}

export function EvidenceDialog({finding, onClose}) {
  const {t} = useTranslation();
  return (
    <Dialog title={pairName(finding, t)} cancelLabel={t('common.done')} onCancel={onClose}>
      <Notice
        {...VERDICT_LOOKS[finding.result]}
        title={verdictAdvice(finding, t)}
        text={keepUnitsAttached(finding.note) || t('compatibility.noEvidence')}
      />
      {finding.evidence.map((evidence) => (
        <Source key={evidence.source} evidence={evidence} />
      ))}
      {finding.evidence.some((evidence) => evidence.isSecondHand) && (
        <Text variant="small" tone="muted">
          {t('compatibility.secondHandMeaning')}
        </Text>
      )}
    </Dialog>
  );
}
