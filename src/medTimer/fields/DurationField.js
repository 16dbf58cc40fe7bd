import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Column} from '../../components/Layout.js';
import {NumberWithUnitField} from '../../components/NumberWithUnitField.js';
import {Tile} from '../../components/Tile.js';
import {TileChoice} from '../../components/TileChoice.js';
import {useNumberError} from '../../components/useNumberError.js';
import {DURATION_UNITS, durationEntry, formatDuration, readDuration} from '../duration.js';

/** Edits an entry from `durationEntry`. `choices` are minutes, with null for "None". */
export function DurationField({label, choices, entry, onChange, error}) {
  const {t} = useTranslation();
  const [choseOther, setChoseOther] = useState(false);
  const reading = readDuration(entry);
  const errorProps = useNumberError(entry.text, reading);
  const minutes = entry.text === '' ? null : reading.value;
  const isTyping = choseOther || (minutes !== null && !choices.includes(minutes));
  const options = choices.map((value) => ({
    value,
    label: value === null ? t('medTimer.form.none') : formatDuration(value, t),
  }));

  function choose(choice) {
    setChoseOther(false);
    onChange(durationEntry(choice, entry.unit));
  }

  function type(fields) {
    setChoseOther(true);
    onChange({...entry, ...fields});
  }

  return (
    <Column>
      <TileChoice
        label={label}
        options={options}
        value={isTyping ? undefined : minutes}
        onChange={choose}
        error={!isTyping && error}
      >
        <Tile
          label={t('common.other')}
          aria-label={t('common.otherFor', {label})}
          checked={isTyping}
          onPress={() => type({text: ''})}
        />
      </TileChoice>
      {isTyping && (
        <NumberWithUnitField
          {...errorProps}
          error={error ?? errorProps.error}
          aria-label={t('medTimer.form.typed', {label})}
          value={entry.text}
          onChangeText={(text) => type({text})}
          units={DURATION_UNITS}
          unit={entry.unit}
          onChangeUnit={(unit) => type({unit})}
          autoFocus={choseOther}
        />
      )}
    </Column>
  );
}
