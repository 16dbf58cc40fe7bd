import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {weightEntry} from '../../common/weight.js';
import {SegmentedControl} from '../components/SegmentedControl.js';
import {useSlot} from '../patients/useSlots.js';
import {useSettings} from '../storage/useSettings.js';
import {PatientChoice} from './fields/PatientChoice.js';
import {EMPTY_DRIP_RATE} from './fluidAnswers.js';
import {EMPTY_INFUSION} from './infusionEntry.js';
import {EMPTY_SINGLE_DOSE} from './singleDoseAnswer.js';
import {DripRateTab} from './tabs/DripRateTab.js';
import {MaintenanceTab} from './tabs/MaintenanceTab.js';
import {ReverseTab} from './tabs/ReverseTab.js';
import {TitrationTab} from './tabs/TitrationTab.js';
import {WeightDoseTab} from './tabs/WeightDoseTab.js';

const TABS = {
  weightDose: WeightDoseTab,
  titration: TitrationTab,
  dripRate: DripRateTab,
  maintenance: MaintenanceTab,
  reverse: ReverseTab,
};

/** The tabs share one form, so the weight, drug and bag follow her from one to the next. */
function Calculator({Tab, slot, top}) {
  const {weightUnit} = useSettings();
  const [form, setForm] = useState(() => ({
    weight: weightEntry(slot?.weightKg ?? null, weightUnit),
    infusion: EMPTY_INFUSION,
    singleDose: EMPTY_SINGLE_DOSE,
    dripRate: EMPTY_DRIP_RATE,
    givenAs: 'infusion',
    solveFor: 'dose',
  }));
  const onChange = (changes) => setForm((current) => ({...current, ...changes}));
  return <Tab slot={slot} top={top} form={form} onChange={onChange} />;
}

export function CalculatorsScreen({route, navigation}) {
  const {t} = useTranslation();
  const slot = useSlot(route.params?.slotId);
  const [tab, setTab] = useState('weightDose');
  const tabs = Object.keys(TABS).map((value) => ({value, label: t(`calculators.tabs.${value}`)}));
  const top = (
    <>
      <SegmentedControl label={t('calculators.tabsLabel')} options={tabs} value={tab} onChange={setTab} />
      <PatientChoice slot={slot} onChange={(slotId) => navigation.setParams({slotId})} />
    </>
  );

  // The key starts a new form for each patient, so that no weight or dose carries over from another.
  return <Calculator key={slot?.id} Tab={TABS[tab]} slot={slot} top={top} />;
}
