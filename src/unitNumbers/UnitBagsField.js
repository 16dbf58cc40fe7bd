import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {bagLabel, standardStrength} from '../calculators/bagLabel.js';
import {ContentsFields} from '../calculators/fields/ContentsFields.js';
import {isSameBag} from '../calculators/infusionEntry.js';
import {Button} from '../components/Button.js';
import {Field} from '../components/Field.js';
import {Row} from '../components/Layout.js';
import {Tile} from '../components/Tile.js';
import {emptyBagOf, readBags} from './drugEntry.js';

function without(bags, others) {
  return bags.filter((bag) => !others.some((other) => isSameBag(bag, other)));
}

/** She ticks those of Penlight's bags that her unit stocks, and types any other. */
export function UnitBagsField({drug, entry, error, onChange}) {
  const {t} = useTranslation();
  const [refusal, setRefusal] = useState(null);
  const {bags, newBag} = entry;

  function addTyped() {
    const reading = readBags(entry, drug);
    setRefusal(reading.error && t(reading.error, reading));
    if (!reading.error) {
      onChange({bags: reading.value, newBag: emptyBagOf(drug)});
    }
  }

  return (
    <>
      <Field label={t('unitNumbers.drug.bags')} hint={t('unitNumbers.drug.bagsHint')} error={error ?? refusal}>
        <Row wrap>
          {[...drug.adult.bags, ...without(bags, drug.adult.bags)].map((bag) => {
            const isHers = bags.some((other) => isSameBag(bag, other));
            return (
              <Tile
                key={bagLabel(bag, t)}
                role="checkbox"
                label={bagLabel(bag, t)}
                detail={bag.volumeMl !== 1 && standardStrength(bag, drug.adult.doseUnits[0])}
                checked={isHers}
                onPress={() => onChange({bags: isHers ? without(bags, [bag]) : [...bags, bag]})}
              />
            );
          })}
          {!newBag.isTyped && (
            <Tile
              role="button"
              label={t('common.other')}
              aria-label={t('calculators.bag.other')}
              onPress={() => onChange({newBag: {...newBag, isTyped: true}})}
            />
          )}
        </Row>
      </Field>
      {newBag.isTyped && (
        <>
          <ContentsFields optional container="bag" contents={newBag} onChange={(typed) => onChange({newBag: typed})} />
          <Button kind="outlined" icon="plus" label={t('unitNumbers.drug.addBag')} onPress={addTyped} />
        </>
      )}
    </>
  );
}
