import {useTranslation} from 'react-i18next';
import {ActionMenu} from '../components/ActionMenu.js';
import {Button} from '../components/Button.js';
import {Icon} from '../components/Icon.js';
import {ListCard} from '../components/ListCard.js';
import {ListRow} from '../components/ListRow.js';
import {Screen} from '../components/Screen.js';
import {TitleBar} from '../components/TitleBar.js';
import {PatientBanner} from '../patients/PatientBanner.js';
import {useSlot} from '../patients/useSlots.js';
import {patientSummary} from './patientDetails.js';
import {SheetRows} from './rows/SheetRows.js';

export function SheetScreen({navigation, route}) {
  const {t} = useTranslation();
  const {slotId} = route.params;
  const slot = useSlot(slotId);

  function actionFor(screen, labelKey, icon) {
    return {label: t(labelKey), icon, onPress: () => navigation.navigate(screen, {slotId})};
  }
  const editDetails = actionFor('PatientDetails', 'brainSheet.details.title', 'account-edit-outline');
  const addRow = actionFor('RowSetup', 'brainSheet.rows.add', 'plus');
  const saveTemplate = actionFor('SaveTemplate', 'brainSheet.templates.saveAs', 'content-save-outline');
  const openCalculator = actionFor('Calculators', 'brainSheet.openCalculator', 'calculator-variant-outline');

  return (
    <Screen header={<PatientBanner slot={slot} />} footer={<Button {...openCalculator} />}>
      <TitleBar>
        <ActionMenu label={t('brainSheet.sheetActions')} actions={[addRow, saveTemplate]} />
      </TitleBar>
      <ListCard>
        <ListRow
          title={editDetails.label}
          detail={patientSummary(slot, t)}
          end={<Icon name="pencil-outline" tone="action" />}
          onPress={editDetails.onPress}
        />
      </ListCard>
      <SheetRows slotId={slotId} rows={slot.rows} />
      <Button kind="outlined" {...addRow} />
      <Button kind="outlined" {...saveTemplate} />
    </Screen>
  );
}
