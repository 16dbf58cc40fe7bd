import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {MINUTE_MS} from '../../common/time.js';
import {Card} from '../components/Card.js';
import {dayAndTime} from '../components/dayAndTime.js';
import {Icon} from '../components/Icon.js';
import {Column, Row} from '../components/Layout.js';
import {Text} from '../components/Text.js';
import {useNow} from '../services/useNow.js';
import {useRunningCodes} from './useCodes.js';

function StartTime({startedAt}) {
  const {t} = useTranslation();
  const now = useNow(MINUTE_MS);
  return <Text>{t('codeCards.startedAt', {time: dayAndTime(startedAt, now, t)})}</Text>;
}

/** The way back to each code that is still running. */
export function RunningCodeBanner() {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return useRunningCodes().map(({id, cardId, title, startedAt}) => (
    <Card
      key={id}
      tone="critical"
      aria-label={t('codeCards.return', {title})}
      onPress={() => navigation.navigate('CodeCard', {cardId})}
    >
      <Row gap={12}>
        <Icon name="heart-flash" tone="critical" />
        <Column fill gap={0}>
          <Text variant="strong" tone="critical">
            {t('codeCards.running', {title})}
          </Text>
          <StartTime startedAt={startedAt} />
        </Column>
        <Icon name="chevron-right" tone="critical" />
      </Row>
    </Card>
  ));
}
