import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AMOUNT_UNITS} from '../../../common/units.js';
import {Column, Row} from '../../components/Layout.js';
import {TileChoice} from '../../components/TileChoice.js';
import {AmountField} from './AmountField.js';

const UNIT_OPTIONS = AMOUNT_UNITS.map((unit) => ({value: unit, label: unit}));

/** What a `container` holds, typed from its label. The container is 'bag' or 'vial'. */
export function ContentsFields({container, contents, optional, onChange}) {
  const {t} = useTranslation();
  const edit = (changes) => onChange({...contents, ...changes, isTyped: true});

  return (
    <Column>
      <Row style={styles.pair}>
        <AmountField
          fill
          optional={optional}
          label={t(`calculators.${container}.amount`)}
          value={contents.amount}
          onChangeText={(amount) => edit({amount})}
        />
        <AmountField
          fill
          optional={optional}
          label={t(`calculators.${container}.volume`)}
          unit="mL"
          value={contents.volumeMl}
          onChangeText={(volumeMl) => edit({volumeMl})}
        />
      </Row>
      <TileChoice
        label={t(`calculators.${container}.unit`)}
        hint={t(`calculators.${container}.hint`)}
        options={UNIT_OPTIONS}
        value={contents.amountUnit}
        onChange={(amountUnit) => edit({amountUnit})}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  pair: {alignItems: 'flex-start'},
});
