import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ListCard} from '../components/ListCard.js';
import {ListRow} from '../components/ListRow.js';
import {Section} from '../components/Section.js';

export function UnitNumbersSection() {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  return (
    <Section title={t('unitNumbers.section')}>
      <ListCard>
        <ListRow
          icon="hospital-building"
          title={t('unitNumbers.title')}
          detail={t('unitNumbers.summary')}
          onPress={() => navigate('UnitNumbers')}
        />
      </ListCard>
    </Section>
  );
}
