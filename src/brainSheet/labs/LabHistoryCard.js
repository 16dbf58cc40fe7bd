import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card} from '../../components/Card.js';
import {IconButton} from '../../components/IconButton.js';
import {Column, Row} from '../../components/Layout.js';
import {useSnackbar} from '../../components/Snackbar.js';
import {formatNamedResult} from '../../labs/formatLab.js';
import {useUpdateSlot} from '../../patients/useSlots.js';
import {LabLine} from './LabLine.js';

export function LabHistoryCard({slot, line, now}) {
  const {t} = useTranslation();
  const updateSlot = useUpdateSlot(slot.id);
  const showSnackbar = useSnackbar();
  const {analyte, lab} = line;
  const name = formatNamedResult(analyte, lab);

  async function remove() {
    const others = (labs) => labs.filter((other) => other.id !== lab.id);
    // Undo puts it back in its place, which decides the latest of two results with one time.
    const place = slot.labs.indexOf(lab);
    if (await updateSlot(({labs}) => ({labs: others(labs)}))) {
      showSnackbar(t('common.deleted', {name}), {
        onUndo: () => updateSlot(({labs}) => ({labs: others(labs).toSpliced(place, 0, lab)})),
      });
    }
  }

  return (
    <Card flush>
      <Row gap={0} style={styles.row}>
        <Column fill>
          <LabLine line={line} now={now} />
        </Column>
        <IconButton icon="delete-outline" label={t('common.deleteNamed', {name})} onPress={remove} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {paddingLeft: 16, paddingVertical: 8},
});
