import {useTranslation} from 'react-i18next';
import {Icon} from '../components/Icon.js';
import {ListCard} from '../components/ListCard.js';
import {ListRow} from '../components/ListRow.js';
import {Notice} from '../components/Notice.js';
import {searchYSiteDrugs} from './ySiteDrugs.js';

/** She always picks the generic name herself, even when only one drug matches. */
export function DrugMatches({text, pickedIds, onPick}) {
  const {t} = useTranslation();
  const drugs = searchYSiteDrugs(text);

  if (drugs.length === 0) {
    return (
      <Notice tone="caution" title={t('compatibility.unknown.title', {text})} text={t('compatibility.unknown.text')} />
    );
  }
  return (
    <ListCard>
      {drugs.map((drug) => (
        <ListRow
          key={drug.id}
          aria-label={t('compatibility.add', {name: drug.name})}
          title={drug.name}
          detail={drug.aliases.join(', ')}
          end={<Icon name={pickedIds.includes(drug.id) ? 'check' : 'plus'} tone="action" />}
          onPress={() => onPick(drug)}
        />
      ))}
    </ListCard>
  );
}
