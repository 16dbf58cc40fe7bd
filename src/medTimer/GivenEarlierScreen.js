import {useTranslation} from 'react-i18next';
import {MINUTE_MS} from '../../common/time.js';
import {Button} from '../components/Button.js';
import {MessageScreen} from '../components/MessageScreen.js';
import {Screen} from '../components/Screen.js';
import {useForm} from '../components/useForm.js';
import {useRecord} from '../storage/useStores.js';
import {refusalToGive} from './doseEdits.js';
import {DoseHeading} from './DoseHeading.js';
import {formatDuration} from './duration.js';
import {DoseTimeField} from './fields/DoseTimeField.js';
import {useDoseActions} from './useDoseActions.js';
import {useMinute} from './useMinute.js';

const MINUTES_AGO = [5, 10, 15, 30, 45, 60];

function GivenEarlierForm({dose}) {
  const {t} = useTranslation();
  const now = useMinute();
  const actions = useDoseActions(dose);
  const {entry, change, leave} = useForm({givenAt: null, refusal: null});
  const {givenAt, refusal} = entry;
  const shortcuts = MINUTES_AGO.map((minutes) => ({
    value: now - minutes * MINUTE_MS,
    label: t('medTimer.countdown.ago', {time: formatDuration(minutes, t)}),
  }));

  async function save() {
    const result = await actions.give(givenAt);
    if (result.error) {
      change({refusal: result});
    } else if (result.isSaved) {
      leave();
    }
  }

  return (
    <Screen footer={<Button label={t('common.save')} disabled={givenAt === null || refusal !== null} onPress={save} />}>
      <DoseHeading dose={dose} />
      <DoseTimeField
        isPast
        label={t('medTimer.form.givenAt')}
        shortcuts={shortcuts}
        value={givenAt}
        onChange={(time) => change({givenAt: time, refusal: refusalToGive(dose, time, now)})}
        error={refusal && t(refusal.error)}
      />
    </Screen>
  );
}

export function GivenEarlierScreen({route}) {
  const {t} = useTranslation();
  const dose = useRecord('doses', route.params.doseId);
  return dose ? <GivenEarlierForm dose={dose} /> : <MessageScreen icon="alarm-off" text={t('medTimer.gone')} />;
}
