import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {useTheme} from 'react-native-paper';
import {AmountField} from '../../calculators/fields/AmountField.js';
import {Button} from '../../components/Button.js';
import {Column, Row} from '../../components/Layout.js';
import {Text} from '../../components/Text.js';
import {useLeaveGuard} from '../../components/useLeaveGuard.js';
import {resultText} from './drips.js';
import {DripWarnings} from './DripWarnings.js';
import {useScrollIntoView} from './useScrollIntoView.js';

// Under large text the two fields stack, so that neither cuts off a digit.
const FIELD_WIDTH = 100;

/** A new dose and rate that she hasn't confirmed. `proposed` is the drip that they would make, if they can be read. */
export function Proposal({drip, slot, proposal, answer, proposed, onChange, onConfirm}) {
  const {t} = useTranslation();
  const {tones} = useTheme();
  const {fontScale} = useWindowDimensions();
  const units = {dose: drip.doseUnit, rate: 'mL/h'};
  const isBlank = answer.error === 'number.empty';
  const workedOut = proposed ? resultText(answer) : '';
  const box = useScrollIntoView(proposal);
  useLeaveGuard(!isBlank);

  return (
    <Column ref={box} style={[styles.box, {borderColor: tones.caution.ink}]}>
      <Text role="alert" variant="label" tone="caution">
        {t('drips.proposal.title', {drug: drip.drugName})}
      </Text>
      <Row wrap style={styles.pair}>
        {Object.entries(units).map(([field, unit]) => (
          <Column key={field} style={[styles.field, {flexBasis: FIELD_WIDTH * fontScale}]}>
            <AmountField
              optional
              autoFocus={isBlank && field === 'dose'}
              label={t(`drips.proposal.${field}`)}
              hint={unit}
              value={proposal[field] ?? workedOut}
              onChangeText={(text) => onChange({[field]: text})}
            />
          </Column>
        ))}
      </Row>
      {answer.error === 'number.zero' && <Text variant="small">{t('drips.proposal.toStop')}</Text>}
      {proposed && <DripWarnings drip={proposed} slot={slot} />}
      <Row wrap>
        <Button kind="text" label={t('common.cancel')} onPress={() => onChange(null)} />
        <Button
          label={t('drips.proposal.confirm')}
          aria-label={t('drips.proposal.confirmFor', {drug: drip.drugName})}
          disabled={!proposed}
          style={styles.confirm}
          onPress={onConfirm}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  box: {borderRadius: 12, borderWidth: 2, borderStyle: 'dashed', padding: 10},
  pair: {alignItems: 'flex-start'},
  field: {flexGrow: 1, flexShrink: 1},
  confirm: {flexGrow: 1},
});
