import {AccountSection} from '../account/AccountSection.js';
import {SubscriptionSection} from '../billing/SubscriptionSection.js';
import {Screen} from '../components/Screen.js';
import {CeExportSection} from '../credentials/CeExportSection.js';
import {LockSection} from '../lock/LockSection.js';
import {SyncSection} from '../sync/SyncSection.js';
import {TelemetrySection} from '../telemetry/TelemetrySection.js';
import {UnitNumbersSection} from '../unitNumbers/UnitNumbersSection.js';
import {AboutSection} from './AboutSection.js';
import {ProfileSection} from './ProfileSection.js';
import {UnitsSection} from './UnitsSection.js';

/** Each section reads and saves its own settings, so a tool adds its own with one line here. */
export function SettingsScreen() {
  return (
    <Screen>
      <ProfileSection />
      <UnitsSection />
      <UnitNumbersSection />
      <LockSection />
      <AccountSection />
      <SubscriptionSection />
      <SyncSection />
      <CeExportSection />
      <TelemetrySection />
      <AboutSection />
    </Screen>
  );
}
