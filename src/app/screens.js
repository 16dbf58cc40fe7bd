import {accountScreens} from '../account/screens.js';
import {alarmsScreens} from '../alarms/screens.js';
import {billingScreens} from '../billing/screens.js';
import {sheetDripsScreens} from '../brainSheet/drips/screens.js';
import {sheetLabsScreens} from '../brainSheet/labs/screens.js';
import {brainSheetScreens} from '../brainSheet/screens.js';
import {calculatorsScreens} from '../calculators/screens.js';
import {carePlansScreens} from '../carePlans/screens.js';
import {codeCardsScreens} from '../codeCards/screens.js';
import {communityScreens} from '../community/screens.js';
import {compatibilityScreens} from '../compatibility/screens.js';
import {credentialsScreens} from '../credentials/screens.js';
import {homeScreens} from '../home/screens.js';
import {labsScreens} from '../labs/screens.js';
import {libraryScreens} from '../library/screens.js';
import {medTimerScreens} from '../medTimer/screens.js';
import {notesScreens} from '../notes/screens.js';
import {onboardingScreens} from '../onboarding/screens.js';
import {reportScreens} from '../report/screens.js';
import {rhythmScreens} from '../rhythm/screens.js';
import {rightsScreens} from '../rights/screens.js';
import {settingsScreens} from '../settings/screens.js';
import {studyScreens} from '../study/screens.js';
import {toChartScreens} from '../toChart/screens.js';
import {unitNumbersScreens} from '../unitNumbers/screens.js';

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
  ...accountScreens,
  ...alarmsScreens,
  ...medTimerScreens,
  ...credentialsScreens,
  ...codeCardsScreens,
  ...compatibilityScreens,
  ...rhythmScreens,
  ...libraryScreens,
  ...carePlansScreens,
  ...notesScreens,
  ...studyScreens,
  ...communityScreens,
  ...rightsScreens,
  ...unitNumbersScreens,
  ...reportScreens,
  ...toChartScreens,
  ...settingsScreens,
];
