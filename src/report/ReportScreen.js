import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {patientSummary} from '../brainSheet/patientDetails.js';
import {Button} from '../components/Button.js';
import {Column, Row} from '../components/Layout.js';
import {MessageScreen} from '../components/MessageScreen.js';
import {Screen} from '../components/Screen.js';
import {Text} from '../components/Text.js';
import {TitleBar} from '../components/TitleBar.js';
import {UnitNumbersNotice} from '../components/UnitNumbersNotice.js';
import {useScrollToTop} from '../components/useScrollToTop.js';
import {patientLabel} from '../patients/patientLabel.js';
import {useSheets} from '../patients/useSheets.js';
import {PatientReport} from './PatientReport.js';

// The heading is pinned, and has to leave room for the report under it.
const MOST_HEADING_SCALE = 1.5;

function Who({slot}) {
  const {t} = useTranslation();
  return (
    <Column gap={0} aria-live="polite">
      <Text role="heading" variant="title" tone="action" maxFontSizeMultiplier={MOST_HEADING_SCALE}>
        {patientLabel(slot, t)}
      </Text>
      <Text variant="small" tone="muted">
        {patientSummary(slot, t)}
      </Text>
    </Column>
  );
}

function Pages({slots, firstId, onDone}) {
  const {t} = useTranslation();
  const [slotId, setSlotId] = useState(firstId);
  const scroller = useScrollToTop(slotId);
  const slot = slots.find(({id}) => id === slotId) ?? slots[0];
  const place = slots.indexOf(slot);
  const [previous, next] = [slots[place - 1], slots[place + 1]];

  const footer = (
    <Row wrap>
      {slots.length > 1 && (
        <Button
          kind="outlined"
          label={t('report.previous')}
          disabled={!previous}
          onPress={() => setSlotId(previous.id)}
        />
      )}
      <Button
        label={next ? t('report.next') : t('common.done')}
        onPress={next ? () => setSlotId(next.id) : onDone}
        style={styles.onward}
      />
    </Row>
  );

  return (
    <Screen ref={scroller} header={<Who slot={slot} />} footer={footer}>
      <TitleBar title={t('report.place', {place: place + 1, total: slots.length})} />
      <UnitNumbersNotice />
      <PatientReport key={slot.id} slot={slot} />
    </Screen>
  );
}

/** Her patients one after another, read-only, starting with `slotId` if there is one. */
export function ReportScreen({navigation, route}) {
  const {t} = useTranslation();
  const slots = useSheets();
  if (slots.length === 0) {
    return <MessageScreen icon="account-voice" text={t('brainSheet.empty')} />;
  }
  return <Pages slots={slots} firstId={route.params?.slotId} onDone={navigation.goBack} />;
}

const styles = StyleSheet.create({
  onward: {flexGrow: 1},
});
