import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AGE_UNITS, parseAge} from '../../common/age.js';
import {Field} from './Field.js';
import {Column, Row} from './Layout.js';
import {NumberField} from './NumberField.js';
import {TileChoice} from './TileChoice.js';

/** `entry` is the {text, unit} that `parseAge` reads. */
export function AgeField({entry, onChange}) {
  const {t} = useTranslation();
  const reading = parseAge(entry.text, entry.unit);

  return (
    <Field label={t('labs.age.label')} error={reading.error && t(reading.error, reading)}>
      <Row wrap>
        <Column style={styles.number}>
          <NumberField
            aria-label={t('labs.age.label')}
            invalid={Boolean(reading.error)}
            value={entry.text}
            onChangeText={(text) => onChange({...entry, text})}
          />
        </Column>
        <Column style={styles.units}>
          <TileChoice
            options={AGE_UNITS.map((unit) => ({value: unit, label: t(`labs.age.unit.${unit}`)}))}
            value={entry.unit}
            onChange={(unit) => onChange({...entry, unit})}
          />
        </Column>
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  number: {flexGrow: 1, flexBasis: 80, minWidth: 80},
  units: {maxWidth: '100%'},
});
