import fc from 'fast-check';
import {workOutDose} from './cardDose.js';
import {loadCard} from './loadCard.js';

const EPINEPHRINE = loadCard('childArrest').doses.epinephrine;

test.each([
  ['childArrest', 'epinephrine', 14, '0.14 mg', '1.4 mL'],
  ['childArrest', 'epinephrine', 3.2, '0.032 mg', '0.32 mL'],
  ['childArrest', 'epinephrine', 110, '1 mg', '10 mL'],
  ['childArrest', 'amiodarone', 14, '70 mg', '1.4 mL'],
  ['childArrest', 'amiodarone', 70, '300 mg', '6 mL'],
  ['childArrest', 'amiodaroneAgain', 40, '150 mg', '3 mL'],
  ['childArrest', 'lidocaine', 14, '14 mg', '0.7 mL'],
  ['childArrest', 'firstShock', 14, '28 J', undefined],
  ['childArrest', 'secondShock', 14, '56 J', undefined],
  ['childArrest', 'laterShock', 14, '56–140 J', undefined],
  ['childArrest', 'laterShock', 60, '200 J', undefined],
  ['childBradycardia', 'atropine', 3, '0.1 mg', '1 mL'],
  ['childBradycardia', 'atropine', 14, '0.28 mg', '2.8 mL'],
  ['childBradycardia', 'atropine', 40, '0.5 mg', '5 mL'],
  ['childTachycardia', 'adenosine', 14, '1.4 mg', '0.47 mL'],
  ['childTachycardia', 'adenosineAgain', 70, '12 mg', '4 mL'],
  ['childTachycardia', 'firstShock', 14, '7–14 J', undefined],
  ['childTachycardia', 'secondShock', 110, '200 J', undefined],
  ['adultArrest', 'epinephrine', undefined, '1 mg', '10 mL'],
  ['adultArrest', 'lidocaine', 80, '80–120 mg', '4–6 mL'],
  ['opioidOverdose', 'naloxone', undefined, '0.4–2 mg', '1–5 mL'],
  ['sepsis', 'adultFluid', 80, '2,400 mL', undefined],
  ['sepsis', 'childBolus', 14, '140–280 mL', undefined],
  ['stroke', 'tenecteplase', 48, '12 mg', '2.4 mL'],
  ['stroke', 'tenecteplase', 50, '15 mg', '3 mL'],
  ['stroke', 'tenecteplase', 59.9, '15 mg', '3 mL'],
  ['stroke', 'tenecteplase', 60, '17.5 mg', '3.5 mL'],
  ['stroke', 'tenecteplase', 70, '20 mg', '4 mL'],
  ['stroke', 'tenecteplase', 80, '22.5 mg', '4.5 mL'],
  ['stroke', 'tenecteplase', 90, '25 mg', '5 mL'],
  ['stroke', 'alteplase', 120, '90 mg', '90 mL'],
  ['stroke', 'alteplaseBolus', 80, '7.2 mg', '7.2 mL'],
  ['stroke', 'alteplaseRest', 80, '64.8 mg', '64.8 mL'],
])('%s: %s at %s kg is %s', (cardId, doseId, weightKg, total, volume) => {
  expect(workOutDose(loadCard(cardId).doses[doseId], weightKg)).toMatchObject({total, volume});
});

test.each([undefined, 0, 800, NaN])('a weight of %s leaves only the dose per kg', (weightKg) => {
  expect(workOutDose(EPINEPHRINE, weightKg)).toEqual({ordered: '0.01 mg/kg', max: '1 mg', strength: '0.1 mg/mL'});
});

test('a capped dose says so', () => {
  expect(workOutDose(EPINEPHRINE, 110).heldAt).toBe('max');
});

test('no weight takes a dose past its cap', () => {
  const capped = ['childArrest', 'childBradycardia', 'childTachycardia', 'stroke']
    .flatMap((cardId) => Object.values(loadCard(cardId).doses))
    .filter((dose) => dose.max);
  fc.assert(
    fc.property(fc.constantFrom(...capped), fc.integer({min: 2, max: 5000}), (dose, tenthsOfKg) => {
      const highest = parseFloat(
        workOutDose(dose, tenthsOfKg / 10)
          .total.split('–')
          .at(-1),
      );
      expect(highest).toBeLessThanOrEqual(dose.max);
    }),
  );
});
