import {billingScreens} from '../billing/screens.js';
import {sheetDripsScreens} from '../brainSheet/drips/screens.js';
import {sheetLabsScreens} from '../brainSheet/labs/screens.js';
import {brainSheetScreens} from '../brainSheet/screens.js';
import {calculatorsScreens} from '../calculators/screens.js';
import {homeScreens} from '../home/screens.js';
import {labsScreens} from '../labs/screens.js';
import {onboardingScreens} from '../onboarding/screens.js';
import {settingsScreens} from '../settings/screens.js';

/**
 * Each tool lists its screens as {name, title, load, needs?, paid?, options?}:
 * - `title` is a key in the catalogue.
 * - `load` requires the component, so that a tool and its JSON load when it opens, not at launch.
 * - `needs` lists the stored kinds that must be open before it shows.
 * - `paid` keeps it for subscribers.
 */
export const SCREENS = [
  ...homeScreens,
  ...onboardingScreens,
  ...billingScreens,
  ...brainSheetScreens,
  ...sheetDripsScreens,
  ...sheetLabsScreens,
  ...calculatorsScreens,
  ...labsScreens,
  ...settingsScreens,
];
