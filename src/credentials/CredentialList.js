import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {AlarmBanner} from '../alarms/AlarmBanner.js';
import {SetUntilNote} from '../alarms/SetUntilNote.js';
import {Button} from '../components/Button.js';
import {DamagedNotice} from '../components/DamagedNotice.js';
import {EmptyState} from '../components/EmptyState.js';
import {Column} from '../components/Layout.js';
import {ListScreen} from '../components/ListScreen.js';
import {CredentialCard} from './CredentialCard.js';
import {useCredentials} from './useCredentials.js';

function renderCard({item: credential}) {
  return <CredentialCard credential={credential} />;
}

export function CredentialList({header}) {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const credentials = useCredentials();

  return (
    <ListScreen
      header={header}
      data={credentials}
      renderItem={renderCard}
      ListHeaderComponent={
        <Column>
          <AlarmBanner />
          <DamagedNotice kind="licenses" />
          <DamagedNotice kind="certifications" />
        </Column>
      }
      ListEmptyComponent={<EmptyState icon="card-account-details-outline" text={t('credentials.empty')} />}
      ListFooterComponent={
        <Column>
          <SetUntilNote kind="credential" />
          <Button icon="plus" label={t('credentials.addLicense')} onPress={() => navigate('License')} />
          <Button
            kind="outlined"
            icon="plus"
            label={t('credentials.addCertification')}
            onPress={() => navigate('Certification')}
          />
        </Column>
      }
    />
  );
}
