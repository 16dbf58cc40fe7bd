import {useTranslation} from 'react-i18next';
import {parseNumber} from '../../../common/typedNumber.js';
import {NumberWithUnitField} from '../../components/NumberWithUnitField.js';
import {Screen} from '../../components/Screen.js';
import {TileChoice} from '../../components/TileChoice.js';
import {useNumberError} from '../../components/useNumberError.js';
import {AnswerBar} from '../AnswerBar.js';
import {AnswerDetails} from '../AnswerDetails.js';
import {AmountField} from '../fields/AmountField.js';
import {dripAnswer} from '../fluidAnswers.js';
import {DROP_FACTORS} from '../formulas.js';

const TIME_UNITS = ['h', 'min'];
const DROP_FACTOR_OPTIONS = DROP_FACTORS.map((value) => ({value, label: String(value), detail: 'gtt/mL'}));

export function DripRateTab({form, slot, top, onChange}) {
  const {t} = useTranslation();
  const drip = form.dripRate;
  const answer = dripAnswer(drip);
  const timeErrorProps = useNumberError(drip.time, parseNumber(drip.time), true);
  const edit = (changes) => onChange({dripRate: {...drip, ...changes}});

  return (
    <Screen footer={<AnswerBar answer={answer} slot={slot} />}>
      {top}
      <AmountField
        label={t('calculators.dripRate.volume')}
        unit="mL"
        value={drip.volumeMl}
        onChangeText={(volumeMl) => edit({volumeMl})}
      />
      <NumberWithUnitField
        label={t('calculators.dripRate.time')}
        value={drip.time}
        onChangeText={(time) => edit({time})}
        units={TIME_UNITS}
        unit={drip.timeUnit}
        onChangeUnit={(timeUnit) => edit({timeUnit})}
        {...timeErrorProps}
      />
      <TileChoice
        label={t('calculators.dripRate.dropFactor')}
        hint={t('calculators.dripRate.dropFactorHint')}
        options={DROP_FACTOR_OPTIONS}
        value={drip.dropFactorGttPerMl}
        onChange={(dropFactorGttPerMl) => edit({dropFactorGttPerMl})}
      />
      <AnswerDetails answer={answer} />
    </Screen>
  );
}
