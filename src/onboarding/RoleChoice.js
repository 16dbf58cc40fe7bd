import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {Field} from '../components/Field.js';
import {Row} from '../components/Layout.js';
import {Tile} from '../components/Tile.js';
import {ROLE_GROUPS, rolesIn} from './roles.js';

// Three to a row on the smallest phone, and fewer as the text grows.
const TILE_WIDTH = 90;

export function RoleChoice({value, onChange}) {
  const {t} = useTranslation();
  const {fontScale} = useWindowDimensions();

  return ROLE_GROUPS.map((group) => (
    <Field key={group} label={t(`roleGroups.${group}`)}>
      <Row wrap role="radiogroup" aria-label={t(`roleGroups.${group}`)} style={styles.grid}>
        {rolesIn(group).map((role) => (
          <Tile
            key={role.id}
            label={role.label}
            checked={role.id === value}
            onPress={() => onChange(role.id)}
            style={[styles.tile, {flexBasis: TILE_WIDTH * fontScale}]}
          />
        ))}
      </Row>
    </Field>
  ));
}

const styles = StyleSheet.create({
  grid: {alignItems: 'stretch'},
  tile: {flexGrow: 1, minWidth: '30%', paddingHorizontal: 4},
});
