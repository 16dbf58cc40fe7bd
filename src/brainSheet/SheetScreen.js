import {useTranslation} from 'react-i18next';
import {AlarmBanner} from '../alarms/AlarmBanner.js';
import {ActionMenu} from '../components/ActionMenu.js';
import {Button} from '../components/Button.js';
import {Screen} from '../components/Screen.js';
import {Section} from '../components/Section.js';
import {TitleBar} from '../components/TitleBar.js';
import {UnitNumbersNotice} from '../components/UnitNumbersNotice.js';
import {SheetDoses} from '../medTimer/SheetDoses.js';
import {PatientBanner} from '../patients/PatientBanner.js';
import {useSlot} from '../patients/useSlots.js';
import {DripCards} from './drips/DripCards.js';
import {memoWhileTyping} from './memoWhileTyping.js';
import {SheetRows} from './rows/SheetRows.js';
import {SheetBar} from './SheetBar.js';
import {SheetFlags} from './SheetFlags.js';
import {SheetLinks} from './SheetLinks.js';

const SteadyDripCards = memoWhileTyping(DripCards);

/** One patient: what she works with all shift, then the template's rows. `doseId` is a dose that she came to give. */
export function SheetScreen({navigation, route}) {
  const {t} = useTranslation();
  const {slotId, doseId} = route.params;
  const slot = useSlot(slotId);

  function actionFor(screen, labelKey, icon) {
    return {label: t(labelKey), icon, onPress: () => navigation.navigate(screen, {slotId})};
  }
  const toChart = actionFor('ToChart', 'toChart.title', 'format-list-checks');
  const giveReport = actionFor('Report', 'report.give', 'account-voice');
  const addRow = actionFor('RowSetup', 'brainSheet.rows.add', 'plus');
  const saveTemplate = actionFor('SaveTemplate', 'brainSheet.templates.saveAs', 'content-save-outline');

  return (
    <Screen header={<PatientBanner slot={slot} />} footer={<SheetBar slotId={slotId} rows={slot.rows} />}>
      <TitleBar>
        <ActionMenu label={t('brainSheet.sheetActions')} actions={[toChart, giveReport, addRow, saveTemplate]} />
      </TitleBar>
      <UnitNumbersNotice />
      <SheetFlags slot={slot} />
      <AlarmBanner />
      <SheetDoses slotId={slotId} doseId={doseId} />
      {slot.drips.length > 0 && (
        <Section title={t('brainSheet.runningDrips')}>
          <SteadyDripCards slot={slot} />
        </Section>
      )}
      <SheetLinks slot={slot} />
      <SheetRows slotId={slotId} rows={slot.rows} />
      <Button kind="outlined" {...addRow} />
      <Button kind="outlined" {...saveTemplate} />
    </Screen>
  );
}
