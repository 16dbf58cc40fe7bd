import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {formatDate} from '../../common/time.js';
import {Badge} from '../components/Badge.js';
import {Button} from '../components/Button.js';
import {Row} from '../components/Layout.js';
import {RecordCard} from '../components/RecordCard.js';
import {Text} from '../components/Text.js';
import {CeProgress} from './CeProgress.js';
import {expiryStatus, isLicense} from './expiry.js';
import {storedKindOf, useToday} from './useCredentials.js';
import {credentialName, daysLeftText} from './wording.js';

export function CredentialCard({credential}) {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {daysLeft, alertDays} = expiryStatus(credential, useToday());
  const {id, numberSuffix, expiresOn} = credential;
  const name = credentialName(credential, t);
  const kind = storedKindOf(credential);
  const alert = daysLeft < 0 ? t('credentials.lapsed') : alertDays && t('credentials.alert', {days: alertDays});
  const edit = () => navigate(isLicense(credential) ? 'License' : 'Certification', {id});

  return (
    <RecordCard
      kind={kind}
      record={credential}
      name={name}
      onPress={edit}
      actions={[{label: t('common.edit'), icon: 'pencil-outline', onPress: edit}]}
      footer={
        <Row wrap spread style={styles.footer}>
          <Text variant="strong" tone={alert ? 'caution' : 'muted'}>
            {daysLeftText(daysLeft, t)}
          </Text>
          <Button
            kind="outlined"
            label={t('credentials.renewed')}
            aria-label={t('credentials.renewedNamed', {name})}
            onPress={() => navigate('Renewal', {kind, id})}
          />
        </Row>
      }
    >
      <Row wrap>
        <Text variant="title">{name}</Text>
        {alert && <Badge tone="caution" icon="alert-outline" label={alert} />}
      </Row>
      <Text>{t('credentials.expiry', {date: formatDate(expiresOn)})}</Text>
      {Boolean(numberSuffix) && (
        <Text variant="small" tone="muted">
          {t('credentials.numberEnds', {numberSuffix})}
        </Text>
      )}
      {isLicense(credential) && <CeProgress license={credential} />}
    </RecordCard>
  );
}

const styles = StyleSheet.create({
  footer: {paddingHorizontal: 16, paddingBottom: 12},
});
