import {createInstance} from 'i18next';
import account from './strings/account.json' with {type: 'json'};
import alarms from './strings/alarms.json' with {type: 'json'};
import billing from './strings/billing.json' with {type: 'json'};
import brainSheet from './strings/brainSheet.json' with {type: 'json'};
import calculators from './strings/calculators.json' with {type: 'json'};
import carePlans from './strings/carePlans.json' with {type: 'json'};
import codeCards from './strings/codeCards.json' with {type: 'json'};
import common from './strings/common.json' with {type: 'json'};
import community from './strings/community.json' with {type: 'json'};
import compatibility from './strings/compatibility.json' with {type: 'json'};
import credentials from './strings/credentials.json' with {type: 'json'};
import home from './strings/home.json' with {type: 'json'};
import labs from './strings/labs.json' with {type: 'json'};
import library from './strings/library.json' with {type: 'json'};
import lock from './strings/lock.json' with {type: 'json'};
import medTimer from './strings/medTimer.json' with {type: 'json'};
import notes from './strings/notes.json' with {type: 'json'};
import onboarding from './strings/onboarding.json' with {type: 'json'};
import report from './strings/report.json' with {type: 'json'};
import rhythm from './strings/rhythm.json' with {type: 'json'};
import rights from './strings/rights.json' with {type: 'json'};
import settings from './strings/settings.json' with {type: 'json'};
import study from './strings/study.json' with {type: 'json'};
import toChart from './strings/toChart.json' with {type: 'json'};
import unitNumbers from './strings/unitNumbers.json' with {type: 'json'};

// One catalogue, kept as a file for each tool. No two files share a top-level key.
const catalogue = {
  ...account,
  ...alarms,
  ...billing,
  ...brainSheet,
  ...calculators,
  ...carePlans,
  ...codeCards,
  ...common,
  ...community,
  ...compatibility,
  ...credentials,
  ...home,
  ...labs,
  ...library,
  ...lock,
  ...medTimer,
  ...notes,
  ...onboarding,
  ...report,
  ...rhythm,
  ...rights,
  ...settings,
  ...study,
  ...toChart,
  ...unitNumbers,
};

export const i18n = createInstance();

i18n.init({
  lng: 'en',
  resources: {en: {translation: catalogue}},
  initAsync: false,
  // React Native draws text as text, so there is no HTML to escape.
  interpolation: {escapeValue: false},
});
