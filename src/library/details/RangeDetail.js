import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button.js';
import {Card} from '../../components/Card.js';
import {Column} from '../../components/Layout.js';
import {Notice} from '../../components/Notice.js';
import {Section} from '../../components/Section.js';
import {Text} from '../../components/Text.js';
import {LimitsCard} from '../../labs/LimitsCard.js';
import {useLab} from '../useLab.js';
import {Source} from './Source.js';

function LabRange({entry}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const lab = useLab(entry);
  return (
    <>
      <Section title={t('library.lab.forAdults')}>
        <LimitsCard {...lab} />
      </Section>
      <Button
        kind="outlined"
        label={t('library.lab.open')}
        onPress={() => navigation.navigate('LabAnalyte', {analyteId: entry.analyteId})}
      />
      <Notice text={t('labs.limits.yourLabFirst')} />
    </>
  );
}

function BedsideRange({entry}) {
  const {t} = useTranslation();
  const values = entry.values ?? [{label: t('library.range.value'), value: entry.body}];
  return (
    <>
      <Card>
        <Column gap={16}>
          {values.map(({label, value}) => (
            <Column key={label} gap={2}>
              <Text variant="label" tone="muted">
                {label}
              </Text>
              <Text variant="title">{value}</Text>
            </Column>
          ))}
        </Column>
      </Card>
      <Text>{entry.note}</Text>
      <Notice text={t('library.range.ordersFirst')} />
      <Source source={entry.source} />
    </>
  );
}

export function RangeDetail({entry}) {
  return (
    <>
      <Text variant="heading">{entry.key}</Text>
      {entry.analyteId ? <LabRange entry={entry} /> : <BedsideRange entry={entry} />}
    </>
  );
}
