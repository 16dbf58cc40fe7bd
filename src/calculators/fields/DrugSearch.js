import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {searchYSiteDrugs} from '../../compatibility/ySiteDrugs.js';
import {Field} from '../../components/Field.js';
import {Row} from '../../components/Layout.js';
import {SearchField} from '../../components/SearchField.js';
import {Tile} from '../../components/Tile.js';
import {useRecents} from '../../storage/useRecents.js';
import {isListedName, searchDrugs} from '../drugs.js';

const SHORT_LIST = 3;
// These stand in for recent drugs until she has some.
const COMMON_DRUG_IDS = ['norepinephrine', 'heparin', 'propofol'];

/** Picks a listed drug or one that the Y-site table knows, or takes any name that she types. */
export function DrugSearch({onPick}) {
  const {t} = useTranslation();
  const [recentIds, remember] = useRecents('infusions');
  const [query, setQuery] = useState('');
  const [wantsAll, setWantsAll] = useState(false);
  const typedName = query.trim();
  const isShortList = typedName === '' && !wantsAll;
  const drugs = isShortList
    ? searchDrugs('', [...recentIds, ...COMMON_DRUG_IDS]).slice(0, SHORT_LIST)
    : [...new Set([...searchDrugs(query, recentIds), ...searchYSiteDrugs(query)])];

  function pick(drug) {
    remember(drug.id);
    onPick({drugId: drug.id, drugName: drug.name});
  }

  return (
    <Field label={t('calculators.drug.label')}>
      <SearchField label={t('calculators.drug.search')} value={query} onChangeText={setQuery} />
      <Row wrap>
        {drugs.map((drug) => (
          <Tile
            key={drug.id}
            role="button"
            aria-label={drug.name}
            label={drug.name}
            detail={typedName === '' ? undefined : drug.aliases[0]}
            onPress={() => pick(drug)}
          />
        ))}
        {isShortList && <Tile role="button" label={t('calculators.drug.all')} onPress={() => setWantsAll(true)} />}
        {typedName !== '' && !isListedName(typedName) && (
          <Tile
            role="button"
            label={t('calculators.drug.useTyped', {name: typedName})}
            detail={t('calculators.drug.unlisted')}
            onPress={() => onPick({drugId: null, drugName: typedName})}
          />
        )}
      </Row>
    </Field>
  );
}
