import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Card} from '../components/Card.js';
import {IconButton} from '../components/IconButton.js';
import {Column, Row} from '../components/Layout.js';
import {ListRow} from '../components/ListRow.js';
import {useRecord, useStores} from '../storage/useStores.js';
import {expiryStatus, LAST_ALERT_DAYS} from './expiry.js';
import {useCredentials, useToday} from './useCredentials.js';
import {credentialName, daysLeftText} from './wording.js';

const HIDDEN_ID = 'hiddenCredentialAlerts';

function CredentialAlert({credential}) {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {thisPhone} = useStores();
  const hidden = useRecord('thisPhone', HIDDEN_ID);
  const {daysLeft, alertDays} = expiryStatus(credential, useToday());
  const thisAlert = `${credential.expiresOn}:${alertDays}`;
  const name = credentialName(credential, t);

  if (alertDays === null || hidden?.[credential.id] === thisAlert) {
    return null;
  }
  return (
    <Card flush tone="caution">
      <Row gap={0}>
        <Column fill>
          <ListRow
            icon="calendar-alert"
            title={daysLeft < 0 ? name : t('credentials.alertNamed', {name, days: alertDays})}
            detail={daysLeftText(daysLeft, t)}
            end={false}
            onPress={() => navigate('Credentials')}
          />
        </Column>
        {alertDays !== LAST_ALERT_DAYS && (
          <IconButton
            icon="close"
            tone="muted"
            label={t('credentials.hideAlert', {name})}
            onPress={() => thisPhone.merge(HIDDEN_ID, {[credential.id]: thisAlert})}
          />
        )}
      </Row>
    </Card>
  );
}

/** Home's renewal alerts. She can hide one until its next window, but not in the last week or once it has expired. */
export function CredentialAlerts() {
  return useCredentials().map((credential) => <CredentialAlert key={credential.id} credential={credential} />);
}
