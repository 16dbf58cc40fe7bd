import {useTranslation} from 'react-i18next';
import {keepUnitsAttached} from '../../common/formatDose.js';
import {Card} from '../components/Card.js';
import {Icon} from '../components/Icon.js';
import {Column, Row} from '../components/Layout.js';
import {Text} from '../components/Text.js';
import {summarize} from './wording.js';

export function WorstFinding({findings}) {
  const {t} = useTranslation();
  const {title, text, tone, icon} = summarize(findings, t);
  return (
    <Card tone={tone} role="alert">
      <Row>
        <Icon name={icon} tone={tone} />
        <Column fill>
          <Text variant="title" tone={tone}>
            {title}
          </Text>
        </Column>
      </Row>
      <Text variant="small">{keepUnitsAttached(text)}</Text>
    </Card>
  );
}
