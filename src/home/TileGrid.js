import {useNavigation} from '@react-navigation/native';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useStore} from 'zustand';
import {useEntitlement, useHasAccess} from '../billing/useAccess.js';
import {isSheet} from '../patients/isSheet.js';
import {useStores} from '../storage/useStores.js';
import {HomeTile} from './HomeTile.js';
import {isTileLocked} from './tileLayout.js';

const GAP = 12;
// With less room than this at normal text size, two columns would break a title in the middle of a word.
const TWO_COLUMN_WIDTH = 300;

// Sheets that couldn't be read may still be there, and she needs the reason, not a paywall.
function mayHoldPatients({status, records}, entitlement) {
  return status !== 'ready' || Object.values(records).some((slot) => isSheet(slot, entitlement));
}

export function TileGrid({tiles}) {
  const navigation = useNavigation();
  const hasAccess = useHasAccess();
  const entitlement = useEntitlement();
  const hasPatients = useStore(useStores().slots, (slots) => mayHoldPatients(slots, entitlement));
  const {width, fontScale} = useWindowDimensions();
  const hasTwoColumns = width / fontScale >= TWO_COLUMN_WIDTH;

  return (
    <View style={styles.grid}>
      {tiles.map((tile) => {
        const isLocked = isTileLocked(tile, {hasAccess, hasPatients});
        return (
          <View key={tile.id} style={[styles.cell, hasTwoColumns && styles.half]}>
            <HomeTile
              tile={tile}
              isLocked={isLocked}
              onPress={() => navigation.navigate(isLocked ? 'Paywall' : tile.screen)}
            />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -GAP / 2},
  cell: {width: '100%', padding: GAP / 2},
  half: {width: '50%'},
});
