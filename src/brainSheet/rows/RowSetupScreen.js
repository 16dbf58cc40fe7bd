import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as uuid} from 'uuid';
import {MOST_LABEL_LENGTH, SECTIONS} from '../../../common/templateLimits.js';
import {Button} from '../../components/Button.js';
import {Field} from '../../components/Field.js';
import {Row} from '../../components/Layout.js';
import {Screen} from '../../components/Screen.js';
import {TextField} from '../../components/TextField.js';
import {Tile} from '../../components/Tile.js';
import {TileChoice} from '../../components/TileChoice.js';
import {TitleBar} from '../../components/TitleBar.js';
import {useForm} from '../../components/useForm.js';
import {useSlot, useUpdateSlot} from '../../patients/useSlots.js';
import {missingStandardRows} from '../templates/templates.js';
import {placeRow, readRow} from './rows.js';

const KINDS_SHE_CAN_ADD = ['text', 'pick'];

function rowEntry(row = {key: uuid(), label: '', kind: 'text', section: 'assessment'}) {
  return {...row, optionsText: row.options?.join(', ') ?? ''};
}

function StandardRows({slot, onPick}) {
  const {t} = useTranslation();
  const rows = missingStandardRows(slot);
  return (
    rows.length > 0 && (
      <Field label={t('brainSheet.rows.bringBack')}>
        <Row wrap>
          {rows.map((row) => (
            <Tile key={row.key} role="button" label={row.label} onPress={() => onPick(row)} />
          ))}
        </Row>
      </Field>
    )
  );
}

/** Adds a row to one sheet, or renames the row `rowKey`. */
export function RowSetupScreen({route}) {
  const {t} = useTranslation();
  const {slotId, rowKey} = route.params;
  const slot = useSlot(slotId);
  const updateSlot = useUpdateSlot(slotId);
  const {entry, change, leave} = useForm(() => rowEntry(slot.rows.find((row) => row.key === rowKey)));
  const [refusal, setRefusal] = useState(null);
  const isNew = !rowKey;

  function errorFor(field) {
    return refusal?.field === field ? t(refusal.error, refusal) : null;
  }

  function edit(fields) {
    setRefusal(null);
    change(fields);
  }

  async function save(typed) {
    const result = readRow(typed, slot.rows);
    if (result.error) {
      setRefusal(result);
    } else if (await updateSlot(({rows}) => ({rows: placeRow(rows, result.row)}))) {
      leave();
    }
  }

  return (
    <Screen footer={<Button label={t('common.save')} onPress={() => save(entry)} />}>
      {!isNew && <TitleBar title={t('brainSheet.rows.rename')} />}
      <TextField
        label={t('brainSheet.rows.name')}
        value={entry.label}
        error={errorFor('label')}
        onChangeText={(label) => edit({label})}
        maxLength={MOST_LABEL_LENGTH}
      />
      {isNew && (
        <TileChoice
          label={t('brainSheet.rows.kind')}
          options={KINDS_SHE_CAN_ADD.map((kind) => ({value: kind, label: t(`brainSheet.rows.kinds.${kind}`)}))}
          value={entry.kind}
          onChange={(kind) => edit({kind})}
        />
      )}
      {entry.kind === 'pick' && !entry.pickList && (
        <TextField
          label={t('brainSheet.rows.options')}
          hint={t('brainSheet.rows.optionsHint')}
          value={entry.optionsText}
          error={errorFor('optionsText')}
          onChangeText={(optionsText) => edit({optionsText})}
          multiline
        />
      )}
      <TileChoice
        label={t('brainSheet.rows.section')}
        options={SECTIONS.map((section) => ({value: section, label: t(`brainSheet.sections.${section}`)}))}
        value={entry.section}
        onChange={(section) => edit({section})}
      />
      {isNew && <StandardRows slot={slot} onPick={(row) => save(rowEntry(row))} />}
    </Screen>
  );
}
