import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ListCard} from '../components/ListCard.js';
import {ListRow} from '../components/ListRow.js';
import {Section} from '../components/Section.js';
import {findRole} from '../onboarding/roles.js';
import {useSettings} from '../storage/useSettings.js';

export function ProfileSection() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const role = findRole(useSettings().role);

  return (
    <Section title={t('settings.profile')}>
      <ListCard>
        <ListRow
          icon="badge-account-outline"
          title={t('settings.role.title')}
          detail={role?.name}
          onPress={() => navigation.navigate('Role')}
        />
      </ListCard>
    </Section>
  );
}
