import {useTranslation} from 'react-i18next';
import {Tile} from '../../components/Tile.js';
import {TileChoice} from '../../components/TileChoice.js';
import {bagLabel, standardStrength} from '../bagLabel.js';
import {bagEntry, isEmptyBag, isSameBag} from '../infusionEntry.js';
import {ContentsFields} from './ContentsFields.js';

export function BagField({dosing, bag, onChange}) {
  const {t} = useTranslation();
  const {bags: standardBags, doseUnits, areBagsUnitsOwn} = dosing;
  const chosen = standardBags.findIndex((standard) => isSameBag(bagEntry(standard), bag));
  const isOther = bag.isTyped || (chosen === -1 && !isEmptyBag(bag));
  const typedBag = <ContentsFields container="bag" contents={bag} onChange={onChange} />;
  if (standardBags.length === 0) {
    return typedBag;
  }
  const options = standardBags.map((standard, index) => ({
    value: index,
    label: bagLabel(standard, t),
    detail: standard.volumeMl !== 1 && standardStrength(standard, doseUnits[0]),
  }));

  return (
    <>
      <TileChoice
        label={t('calculators.bag.label')}
        hint={areBagsUnitsOwn && t('calculators.bag.unitsOwn')}
        options={options}
        value={isOther ? null : chosen}
        onChange={(index) => onChange(bagEntry(standardBags[index]))}
      >
        <Tile
          label={t('common.other')}
          detail={t('calculators.bag.typeIt')}
          aria-label={t('calculators.bag.other')}
          checked={isOther}
          onPress={() => onChange({...bag, isTyped: true})}
        />
      </TileChoice>
      {isOther && typedBag}
    </>
  );
}
