// Each card is required when it opens, so that opening one loads no other.
const CARDS = {
  adultArrest: () => require('../../json/codeCards/adultArrest.json'),
  adultBradycardia: () => require('../../json/codeCards/adultBradycardia.json'),
  adultCpr: () => require('../../json/codeCards/adultCpr.json'),
  adultTachycardia: () => require('../../json/codeCards/adultTachycardia.json'),
  afterArrest: () => require('../../json/codeCards/afterArrest.json'),
  childArrest: () => require('../../json/codeCards/childArrest.json'),
  childBradycardia: () => require('../../json/codeCards/childBradycardia.json'),
  childCpr: () => require('../../json/codeCards/childCpr.json'),
  childTachycardia: () => require('../../json/codeCards/childTachycardia.json'),
  choking: () => require('../../json/codeCards/choking.json'),
  opioidOverdose: () => require('../../json/codeCards/opioidOverdose.json'),
  sepsis: () => require('../../json/codeCards/sepsis.json'),
  stemi: () => require('../../json/codeCards/stemi.json'),
  stroke: () => require('../../json/codeCards/stroke.json'),
};

export function loadCard(cardId) {
  return CARDS[cardId]();
}
