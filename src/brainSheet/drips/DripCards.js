import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {keepUnitsAttached} from '../../../common/formatDose.js';
import {Card} from '../../components/Card.js';
import {Icon} from '../../components/Icon.js';
import {Column, Row} from '../../components/Layout.js';
import {Text} from '../../components/Text.js';
import {DripCard} from './DripCard.js';
import {VerdictBadges} from './YSiteBadge.js';
import {ySiteVerdict} from './ySiteVerdict.js';

function YSiteCard({slot}) {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const verdict = ySiteVerdict(slot.drips, t);
  if (!verdict) {
    return null;
  }
  return (
    <Card onPress={() => navigate('Compatibility', {slotId: slot.id})}>
      <Row gap={4}>
        <Column fill gap={4}>
          <VerdictBadges verdict={verdict} />
          <Text variant="small">{keepUnitsAttached(verdict.text)}</Text>
        </Column>
        <Icon name="chevron-right" tone="muted" />
      </Row>
    </Card>
  );
}

/** A patient's live drips, under the verdict on running them together. */
export function DripCards({slot}) {
  return (
    <Column>
      <YSiteCard slot={slot} />
      {slot.drips.map((drip) => (
        <DripCard key={drip.id} drip={drip} slot={slot} />
      ))}
    </Column>
  );
}
