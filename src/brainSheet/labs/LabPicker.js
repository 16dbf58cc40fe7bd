import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {searchByName} from '../../../common/searchByName.js';
import {Row} from '../../components/Layout.js';
import {ListCard} from '../../components/ListCard.js';
import {ListRow} from '../../components/ListRow.js';
import {Notice} from '../../components/Notice.js';
import {SearchField} from '../../components/SearchField.js';
import {Section} from '../../components/Section.js';
import {Tile} from '../../components/Tile.js';
import {useAnalytes} from '../../labs/useAnalytes.js';

const ON_EVERY_UNIT = [
  'sodium',
  'potassium',
  'bun',
  'creatinine',
  'glucose',
  'magnesium',
  'wbc',
  'hemoglobin',
  'platelets',
];
const BY_SHIFT_TYPE = {
  tele: ['troponinI', 'bnp', 'inr', 'aptt'],
  medsurg: ['hematocrit', 'calcium', 'phosphorus', 'inr'],
  icu: ['lactate', 'ph', 'paco2', 'pao2', 'inr'],
  er: ['lactate', 'troponinI', 'lipase', 'inr'],
  ld: ['hematocrit', 'ast', 'alt', 'fibrinogen'],
};
const MOST_MATCHES = 12;

function CommonLabs({slot, onPick}) {
  const analytes = useAnalytes();
  // A lab that this patient has had is likely to be drawn again.
  const ids = new Set([...ON_EVERY_UNIT, ...BY_SHIFT_TYPE[slot.shiftType], ...slot.labs.map((lab) => lab.analyteId)]);
  return (
    <Row wrap>
      {[...ids].map((id) => (
        <Tile
          key={id}
          role="button"
          label={analytes[id].short}
          aria-label={analytes[id].name}
          onPress={() => onPick(id)}
        />
      ))}
    </Row>
  );
}

function Matches({query, onPick}) {
  const {t} = useTranslation();
  const matches = searchByName(Object.values(useAnalytes()), query).slice(0, MOST_MATCHES);
  if (matches.length === 0) {
    return <Notice text={t('labs.noMatch')} />;
  }
  return (
    <ListCard>
      {matches.map(({id, name, short}) => (
        <ListRow key={id} title={name} detail={short === name ? null : short} onPress={() => onPick(id)} />
      ))}
    </ListCard>
  );
}

export function LabPicker({slot, onPick}) {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  return (
    <Section title={t('labs.sheet.add')}>
      <SearchField label={t('labs.search')} value={query} onChangeText={setQuery} />
      {query.trim() ? <Matches query={query} onPick={onPick} /> : <CommonLabs slot={slot} onPick={onPick} />}
    </Section>
  );
}
