import {useTranslation} from 'react-i18next';
import appConfig from '../../app.json' with {type: 'json'};
import {ListCard} from '../components/ListCard.js';
import {ListRow} from '../components/ListRow.js';
import {Screen} from '../components/Screen.js';
import {CopyRow} from './CopyRow.js';

const RULE_ICONS = {
  drugs: 'pill-off',
  patients: 'shield-lock-outline',
  respect: 'flag-outline',
  money: 'cash',
  roles: 'account-question-outline',
};

export function RulesScreen() {
  const {t} = useTranslation();
  return (
    <Screen>
      <ListCard>
        {Object.entries(RULE_ICONS).map(([rule, icon]) => (
          <ListRow key={rule} icon={icon} {...t(`community.rules.${rule}`, {returnObjects: true})} />
        ))}
      </ListCard>
      <ListCard>
        <CopyRow text={appConfig.supportEmail} detail={t('community.rules.contact')} />
      </ListCard>
    </Screen>
  );
}
