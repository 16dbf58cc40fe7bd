import {createInstance} from 'i18next';
import billing from './strings/billing.json' with {type: 'json'};
import brainSheet from './strings/brainSheet.json' with {type: 'json'};
import calculators from './strings/calculators.json' with {type: 'json'};
import common from './strings/common.json' with {type: 'json'};
import home from './strings/home.json' with {type: 'json'};
import labs from './strings/labs.json' with {type: 'json'};
import onboarding from './strings/onboarding.json' with {type: 'json'};
import settings from './strings/settings.json' with {type: 'json'};

// One catalogue, kept as a file for each tool. No two files share a top-level key.
const catalogue = {
  ...billing,
  ...brainSheet,
  ...calculators,
  ...common,
  ...home,
  ...labs,
  ...onboarding,
  ...settings,
};

export const i18n = createInstance();

i18n.init({
  lng: 'en',
  resources: {en: {translation: catalogue}},
  initAsync: false,
  // React Native draws text as text, so there is no HTML to escape.
  interpolation: {escapeValue: false},
});
