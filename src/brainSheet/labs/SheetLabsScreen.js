import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {MINUTE_MS} from '../../../common/time.js';
import {Button} from '../../components/Button.js';
import {Column} from '../../components/Layout.js';
import {ListScreen} from '../../components/ListScreen.js';
import {Notice} from '../../components/Notice.js';
import {Section} from '../../components/Section.js';
import {Text} from '../../components/Text.js';
import {TitleBar} from '../../components/TitleBar.js';
import {flagLook} from '../../labs/flagLook.js';
import {formatNamedResult} from '../../labs/formatLab.js';
import {useAnalytes} from '../../labs/useAnalytes.js';
import {PatientBanner} from '../../patients/PatientBanner.js';
import {useSlot} from '../../patients/useSlots.js';
import {useNow} from '../../services/useNow.js';
import {AddLabForm} from './AddLabForm.js';
import {DRAWN_NOW} from './drawTime.js';
import {labHistory} from './labHistory.js';
import {LabHistoryCard} from './LabHistoryCard.js';
import {LabPicker} from './LabPicker.js';

function JustAdded({analyte, lab, flag}) {
  const {t} = useTranslation();
  const {label, tone, icon} = flagLook(flag, analyte, t);
  return (
    <Notice
      tone={tone}
      icon={icon}
      text={t('labs.sheet.added', {name: formatNamedResult(analyte, lab), flag: label})}
    />
  );
}

function PickerAndHistory({slot, addedId, onPick}) {
  const {t} = useTranslation();
  const now = useNow(MINUTE_MS);
  const history = labHistory(slot, useAnalytes());
  const added = history.find(({lab}) => lab.id === addedId);

  return (
    <ListScreen
      header={<PatientBanner slot={slot} />}
      footer={added && <JustAdded {...added} />}
      gap={8}
      data={history}
      keyExtractor={({lab}) => lab.id}
      renderItem={({item}) => <LabHistoryCard slot={slot} line={item} now={now} />}
      ListHeaderComponent={
        <Column gap={20}>
          <LabPicker slot={slot} onPick={onPick} />
          <Section title={t('labs.sheet.history')} />
        </Column>
      }
      ListEmptyComponent={<Text tone="muted">{t('labs.sheet.empty')}</Text>}
    />
  );
}

/** The form takes the list's place, with no slide between them, because she adds a whole draw at a time. */
export function SheetLabsScreen({navigation, route}) {
  const {t} = useTranslation();
  const slot = useSlot(route.params.slotId);
  const analytes = useAnalytes();
  const [analyteId, setAnalyteId] = useState(null);
  const [addedId, setAddedId] = useState(null);
  // Kept here, so that she sets the time once for all the labs of one draw.
  const [drawn, setDrawn] = useState(DRAWN_NOW);

  function finishAdding(labId) {
    setAddedId(labId);
    setAnalyteId(null);
  }

  return (
    <>
      <TitleBar>{!analyteId && <Button kind="text" label={t('common.done')} onPress={navigation.goBack} />}</TitleBar>
      {analyteId ? (
        <AddLabForm
          slot={slot}
          analyte={analytes[analyteId]}
          drawn={drawn}
          onChangeDrawn={setDrawn}
          onAdded={finishAdding}
          onCancel={() => setAnalyteId(null)}
        />
      ) : (
        <PickerAndHistory slot={slot} addedId={addedId} onPick={setAnalyteId} />
      )}
    </>
  );
}
