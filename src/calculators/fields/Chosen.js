import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card.js';
import {ListRow} from '../../components/ListRow.js';
import {Text} from '../../components/Text.js';

/** A choice from a long list, folded into one row once it is made. With no `onChange`, it stands. */
export function Chosen({icon, name, changeLabel, onChange}) {
  const {t} = useTranslation();
  const change = (
    <Text variant="label" tone="action">
      {t('calculators.change')}
    </Text>
  );
  return (
    <Card flush>
      {onChange ? (
        <ListRow icon={icon} title={name} end={change} aria-label={`${name}. ${changeLabel}`} onPress={onChange} />
      ) : (
        <ListRow icon={icon} title={name} />
      )}
    </Card>
  );
}
