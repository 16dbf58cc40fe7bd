import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Row} from '../components/Layout.js';
import {Section} from '../components/Section.js';
import {Tile} from '../components/Tile.js';
import {findYSiteDrug} from './ySiteDrugs.js';

const MOST_SHOWN = 8;
// These stand in for recent drugs until she has some.
const COMMON_DRUG_IDS = [
  'norepinephrine',
  'vasopressin',
  'propofol',
  'fentanyl',
  'heparin',
  'insulin regular',
  'amiodarone',
  'potassium chloride',
];

export function SuggestedDrugs({recentIds, pickedIds, onPick}) {
  const {t} = useTranslation();
  // The order is kept, so that no tile moves under her thumb as she picks.
  const [drugs] = useState(() =>
    [...new Set([...recentIds, ...COMMON_DRUG_IDS])].map(findYSiteDrug).filter(Boolean).slice(0, MOST_SHOWN),
  );

  return (
    <Section title={t('compatibility.suggested')}>
      <Row wrap>
        {drugs.map((drug) => (
          <Tile
            key={drug.id}
            role="button"
            aria-label={t('compatibility.add', {name: drug.name})}
            label={drug.name}
            disabled={pickedIds.includes(drug.id)}
            onPress={() => onPick(drug)}
          />
        ))}
      </Row>
    </Section>
  );
}
