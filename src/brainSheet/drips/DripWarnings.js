import {useTranslation} from 'react-i18next';
import {keepUnitsAttached} from '../../../common/formatDose.js';
import {useDosing} from '../../calculators/useDosing.js';
import {Notice} from '../../components/Notice.js';
import {dripWarnings} from './drips.js';

export function DripWarnings({drip, slot}) {
  const {t} = useTranslation();
  return dripWarnings(drip, slot, useDosing(drip.drugId, slot.age)).map((warning) => (
    <Notice
      key={warning.message}
      tone="caution"
      title={t(`${warning.message}.badge`)}
      text={keepUnitsAttached(t(`${warning.message}.text`, warning))}
    />
  ));
}
