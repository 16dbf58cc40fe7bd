import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Column} from '../../components/Layout.js';
import {ListScreen} from '../../components/ListScreen.js';
import {Section} from '../../components/Section.js';
import {AnswerBar} from '../AnswerBar.js';
import {AnswerDetails} from '../AnswerDetails.js';
import {DrugGuidance} from '../DrugGuidance.js';
import {AmountField} from '../fields/AmountField.js';
import {InfusionFields} from '../fields/InfusionFields.js';
import {titrationAnswer} from '../infusionAnswers.js';
import {titrationEntry} from '../infusionEntry.js';
import {useDosing} from '../useDosing.js';
import {TitrationRow} from './TitrationRow.js';

function RangeFields({infusion, dosing, answer, onChange}) {
  const {t} = useTranslation();
  const typed = infusion.titration;
  return Object.entries(titrationEntry(infusion, dosing)).map(([field, text]) => (
    <AmountField
      key={field}
      label={t(`calculators.titration.${field}`)}
      hint={text !== '' && !(field in typed) ? t('calculators.titration.prefilled') : undefined}
      unit={infusion.doseUnit}
      value={text}
      refusal={answer.field === field ? answer : undefined}
      onChangeText={(newText) => onChange({...infusion, titration: {...typed, [field]: newText}})}
    />
  ));
}

export function TitrationTab({form, slot, top, onChange}) {
  const {t} = useTranslation();
  const {drugId, doseUnit} = form.infusion;
  const dosing = useDosing(drugId, slot?.age);
  const answer = titrationAnswer(form.infusion, form.weight, dosing);
  const doses = answer.doses ?? [];

  return (
    <ListScreen
      gap={0}
      data={doses}
      keyExtractor={(dose, index) => String(index)}
      renderItem={({item, index}) => (
        <TitrationRow row={answer.rowFor(item)} doseUnit={doseUnit} isShaded={index % 2 === 0} />
      )}
      // Clipping on Android would take the focus from a field in the header.
      removeClippedSubviews={false}
      windowSize={3}
      ListHeaderComponent={
        <Column gap={16} style={styles.aboveTable}>
          {top}
          <InfusionFields form={form} slot={slot} onChange={onChange} />
          <RangeFields
            infusion={form.infusion}
            dosing={dosing}
            answer={answer}
            onChange={(infusion) => onChange({infusion})}
          />
          {doses.length > 0 && <Section title={t('calculators.titration.table')} />}
        </Column>
      }
      ListFooterComponent={
        <Column gap={16} style={styles.belowTable}>
          <AnswerDetails answer={answer} />
          <DrugGuidance dosing={dosing} />
        </Column>
      }
      footer={
        <AnswerBar answer={answer} slot={slot} caption={t('calculators.titration.caption', {rows: doses.length})} />
      }
    />
  );
}

const styles = StyleSheet.create({
  aboveTable: {marginBottom: 8},
  belowTable: {marginTop: 16},
});
