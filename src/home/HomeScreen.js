import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AccountBanner} from '../account/AccountBanner.js';
import {AlarmBanner} from '../alarms/AlarmBanner.js';
import {useEntitlementRefresh} from '../billing/useAccess.js';
import {RunningCodeBanner} from '../codeCards/RunningCodeBanner.js';
import {EmptyState} from '../components/EmptyState.js';
import {Screen} from '../components/Screen.js';
import {Text} from '../components/Text.js';
import {CredentialAlerts} from '../credentials/CredentialAlerts.js';
import {PatientData} from '../lock/PatientData.js';
import {useSlotIds} from '../patients/useSlots.js';
import {CrashBoundary} from '../telemetry/CrashBoundary.js';
import {HomeHeader} from './HomeHeader.js';
import {ShiftBar} from './ShiftBar.js';
import {TileGrid} from './TileGrid.js';
import {useTiles} from './useTiles.js';

// The glance brings the lab ranges with it, so it loads only once she has a patient.
function Glance() {
  const {ShiftGlance} = require('./glance/ShiftGlance.js');
  return (
    <PatientData>
      <ShiftGlance />
    </PatientData>
  );
}

/** A fault above the tiles mustn't take them with it: they are her way to Code Cards. */
function Part({name, children}) {
  const {t} = useTranslation();
  return (
    <CrashBoundary screen="Home" notice={t(`home.crashed.${name}`)}>
      {children}
    </CrashBoundary>
  );
}

export function HomeScreen({navigation}) {
  const {t} = useTranslation();
  const shownTiles = useTiles().tiles.filter((tile) => tile.visible);
  const hasPatients = useSlotIds().length > 0;
  // Home stays mounted under every tool, so this covers the whole app.
  useEntitlementRefresh();

  return (
    <Screen header={<HomeHeader />} footer={hasPatients && <ShiftBar />}>
      <Part name="code">
        <RunningCodeBanner />
      </Part>
      <Part name="alarms">
        <AlarmBanner />
      </Part>
      {hasPatients && (
        <Part name="glance">
          <Glance />
        </Part>
      )}
      <Part name="credentials">
        <CredentialAlerts />
      </Part>
      <Part name="account">
        <AccountBanner />
      </Part>
      {shownTiles.length > 0 ? (
        <TileGrid tiles={shownTiles} />
      ) : (
        <EmptyState
          icon="eye-off-outline"
          text={t('home.allHidden')}
          action={{label: t('home.chooseTools'), onPress: () => navigation.navigate('EditHome')}}
        />
      )}
      <Text variant="small" tone="muted" align="center" style={styles.reminder}>
        {t('home.reminder')}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  reminder: {marginTop: 'auto'},
});
