import {useTranslation} from 'react-i18next';
import {Field} from './Field.js';
import {Row} from './Layout.js';
import {NumberField} from './NumberField.js';
import {Tile} from './Tile.js';

/** A number with a tile beside it for each of its two or three `units`. */
export function NumberWithUnitField({label, hint, error, units, unit, onChangeUnit, ...props}) {
  const {t} = useTranslation();
  return (
    <Field label={label} hint={hint} error={error}>
      <Row>
        <NumberField fill aria-label={label} invalid={Boolean(error)} {...props} />
        <Row role="radiogroup" aria-label={t('calculators.unit')}>
          {units.map((choice) => (
            <Tile key={choice} label={choice} checked={choice === unit} onPress={() => onChangeUnit(choice)} />
          ))}
        </Row>
      </Row>
    </Field>
  );
}
