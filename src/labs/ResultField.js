import {useTranslation} from 'react-i18next';
import {Field} from '../components/Field.js';
import {Row} from '../components/Layout.js';
import {NumberField} from '../components/NumberField.js';
import {Tile} from '../components/Tile.js';
import {TileChoice} from '../components/TileChoice.js';
import {unitNamed} from './labUnits.js';
import {canBeNegative, splitComparator} from './typedResult.js';

// The number pad has neither key.
const COMPARATORS = {'<': 'labs.result.lessThan', '>': 'labs.result.moreThan'};
// A sign or a point alone is on the way to a result.
const UNFINISHED = /^[\s<>.,-]*$/;

/** `entry` is the {text, unit} that she typed, and `reading` is what `parseResult` made of it. */
export function ResultField({analyte, entry, reading, isRequired, onChange, ...props}) {
  const {t} = useTranslation();
  const {comparator, digits} = splitComparator(entry.text);
  const showsError = Boolean(reading.error) && (isRequired || !UNFINISHED.test(entry.text));

  return (
    <>
      <Field label={t('labs.result.label')} error={showsError && t(reading.error, reading)}>
        <Row>
          <NumberField
            fill
            aria-label={t('labs.result.label')}
            invalid={showsError}
            signed={canBeNegative(entry.unit)}
            value={entry.text}
            onChangeText={(text) => onChange({...entry, text})}
            {...props}
          />
          {Object.entries(COMPARATORS).map(([sign, name]) => (
            <Tile
              key={sign}
              role="checkbox"
              label={sign}
              aria-label={t(name)}
              checked={sign === comparator}
              onPress={() => onChange({...entry, text: sign === comparator ? digits : sign + digits})}
            />
          ))}
        </Row>
      </Field>
      {entry.unit.name !== '' && (
        <TileChoice
          label={t('labs.result.unit')}
          options={analyte.units.map(({name}) => ({value: name, label: name}))}
          value={entry.unit.name}
          onChange={(name) => onChange({...entry, unit: unitNamed(analyte, name)})}
        />
      )}
    </>
  );
}
