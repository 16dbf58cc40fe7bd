import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ListCard} from '../components/ListCard.js';
import {ListRow} from '../components/ListRow.js';
import {Section} from '../components/Section.js';

export function AboutSection() {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  return (
    <Section title={t('brand.name')}>
      <ListCard>
        <ListRow icon="information-outline" title={t('about.title')} onPress={() => navigate('About')} />
        <ListRow icon="file-document-outline" title={t('legal.terms.title')} onPress={() => navigate('Terms')} />
        <ListRow icon="shield-lock-outline" title={t('legal.privacy.title')} onPress={() => navigate('Privacy')} />
      </ListCard>
    </Section>
  );
}
