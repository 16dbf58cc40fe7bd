import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {AMOUNT_UNITS, joinDoseUnit, splitDoseUnit} from '../../../common/units.js';
import {Dialog} from '../../components/Dialog.js';
import {Tile} from '../../components/Tile.js';
import {TileChoice} from '../../components/TileChoice.js';
import {checkUnitsMatch} from '../formulas.js';
import {isEmptyBag} from '../infusionEntry.js';

function unitOptions(units) {
  return units.map((unit) => ({value: unit, label: unit}));
}

function OtherUnitDialog({doseUnit, onChoose, onCancel}) {
  const {t} = useTranslation();
  const [parts, setParts] = useState(splitDoseUnit(doseUnit));
  const unit = joinDoseUnit(parts);

  return (
    <Dialog
      title={t('calculators.doseUnit.other')}
      confirmLabel={t('calculators.doseUnit.use', {unit})}
      onConfirm={() => onChoose(unit)}
      onCancel={onCancel}
    >
      <TileChoice
        label={t('calculators.doseUnit.amount')}
        options={unitOptions(AMOUNT_UNITS)}
        value={parts.amountUnit}
        onChange={(amountUnit) => setParts({...parts, amountUnit})}
      />
      <TileChoice
        label={t('calculators.doseUnit.byWeight')}
        options={[
          {value: true, label: t('calculators.doseUnit.perKg')},
          {value: false, label: t('calculators.doseUnit.notPerKg')},
        ]}
        value={parts.perKg}
        onChange={(perKg) => setParts({...parts, perKg})}
      />
      {parts.time && (
        <TileChoice
          label={t('calculators.doseUnit.time')}
          options={[
            {value: 'min', label: t('calculators.doseUnit.perMinute')},
            {value: 'h', label: t('calculators.doseUnit.perHour')},
          ]}
          value={parts.time}
          onChange={(time) => setParts({...parts, time})}
        />
      )}
    </Dialog>
  );
}

/** The usual units as tiles, and any other from its parts. `contents` is the bag or vial that it must convert to. */
export function DoseUnitField({usualUnits, doseUnit, contents, onChange}) {
  const {t} = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const mismatch = isEmptyBag(contents) ? null : checkUnitsMatch(doseUnit, contents.amountUnit);

  function open() {
    Keyboard.dismiss();
    setIsChoosing(true);
  }

  function choose(unit) {
    setIsChoosing(false);
    onChange(unit);
  }

  return (
    <>
      <TileChoice
        label={t('calculators.doseUnit.label')}
        error={mismatch && t(mismatch.error, mismatch)}
        options={unitOptions([...new Set([...usualUnits, doseUnit])])}
        value={doseUnit}
        onChange={onChange}
      >
        <Tile role="button" label={t('common.other')} aria-label={t('calculators.doseUnit.other')} onPress={open} />
      </TileChoice>
      {isChoosing && <OtherUnitDialog doseUnit={doseUnit} onChoose={choose} onCancel={() => setIsChoosing(false)} />}
    </>
  );
}
