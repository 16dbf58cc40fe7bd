import {useMemo} from 'react';
import allTiles from '../../json/tiles.json' with {type: 'json'};
import {findRole} from '../onboarding/roles.js';
import {useSettings} from '../storage/useSettings.js';
import {useRecord, useStores} from '../storage/useStores.js';
import {arrangeTiles} from './tileLayout.js';

const LAYOUT_ID = 'tiles';
const NO_LAYOUT = [];

/** Her arranged `tiles`, hidden ones too, and the saved `layout` behind them. */
export function useTiles() {
  const stores = useStores();
  const layout = useRecord('tiles', LAYOUT_ID)?.tiles ?? NO_LAYOUT;
  const group = findRole(useSettings().role)?.group ?? 'clinician';
  const tiles = useMemo(() => arrangeTiles(allTiles, layout, group), [layout, group]);

  return {tiles, layout, saveLayout: (newLayout) => stores.tiles.merge(LAYOUT_ID, {tiles: newLayout})};
}
