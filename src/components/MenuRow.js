import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ActionMenu} from './ActionMenu.js';
import {Touchable} from './Touchable.js';

/** Something that a tap opens, with a menu of further `actions` beside it. It goes on a flush card. */
export function MenuRow({name, actions, ...props}) {
  const {t} = useTranslation();
  return (
    <View style={styles.row}>
      <Touchable style={styles.body} {...props} />
      <ActionMenu label={t('common.actionsFor', {name})} actions={actions} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'flex-start', paddingVertical: 4},
  body: {flex: 1, gap: 4, paddingLeft: 16, paddingVertical: 8},
});
