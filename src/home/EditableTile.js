import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Sortable from 'react-native-sortables';
import {Card} from '../components/Card.js';
import {CheckRow} from '../components/CheckRow.js';
import {Icon} from '../components/Icon.js';
import {IconButton} from '../components/IconButton.js';
import {Row} from '../components/Layout.js';
import {TOUCH_TARGET} from '../components/Touchable.js';

// Under large text the arrows wrap onto a second line, to leave the title this much room.
const TITLE_WIDTH = 115;

export function EditableTile({tile, isFirst, isLast, onShow, onMove}) {
  const {t} = useTranslation();
  const {fontScale} = useWindowDimensions();
  const {title} = tile;

  return (
    <Card flush>
      <Row wrap gap={0}>
        <Sortable.Handle>
          <View style={styles.handle}>
            <Icon name="drag" tone="muted" label={t('home.edit.drag', {title})} />
          </View>
        </Sortable.Handle>
        <CheckRow
          label={title}
          checked={tile.visible}
          onChange={onShow}
          style={[styles.title, {flexBasis: TITLE_WIDTH * fontScale}]}
        />
        <Row gap={0} style={styles.arrows}>
          <IconButton
            icon="arrow-up"
            label={t('home.edit.moveUp', {title})}
            disabled={isFirst}
            onPress={() => onMove(-1)}
          />
          <IconButton
            icon="arrow-down"
            label={t('home.edit.moveDown', {title})}
            disabled={isLast}
            onPress={() => onMove(1)}
          />
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  handle: {minHeight: 60, minWidth: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center'},
  title: {flexGrow: 1},
  arrows: {marginLeft: 'auto'},
});
