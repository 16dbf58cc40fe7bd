import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Animated, {useAnimatedRef} from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import {moveItem} from '../../common/lists.js';
import {Button} from '../components/Button.js';
import {ScreenFrame, useScrollProps} from '../components/ScreenFrame.js';
import {useSnackbar} from '../components/Snackbar.js';
import {Text} from '../components/Text.js';
import {EditableTile} from './EditableTile.js';
import {toLayout} from './tileLayout.js';
import {useTiles} from './useTiles.js';

export function EditHomeScreen({navigation}) {
  const {t} = useTranslation();
  const {tiles, layout, saveLayout} = useTiles();
  const showSnackbar = useSnackbar();
  const scrollRef = useAnimatedRef();
  const scrollProps = useScrollProps({hasFooter: true, gap: 16});
  // The grid keeps a dropped tile where it fell. If that wasn't saved, a new key puts it back.
  const [gridKey, setGridKey] = useState(0);

  async function save(arranged) {
    if (!(await saveLayout(toLayout(arranged, layout)))) {
      setGridKey((key) => key + 1);
    }
  }

  async function reset() {
    if (await saveLayout([])) {
      showSnackbar(t('home.edit.wasReset'), {onUndo: () => saveLayout(layout)});
    }
  }

  function renderTile({item: tile, index}) {
    return (
      <EditableTile
        tile={tile}
        isFirst={index === 0}
        isLast={index === tiles.length - 1}
        onShow={(visible) => save(tiles.toSpliced(index, 1, {...tile, visible}))}
        onMove={(places) => save(moveItem(tiles, index, index + places))}
      />
    );
  }

  return (
    <ScreenFrame footer={<Button label={t('common.done')} onPress={navigation.goBack} />}>
      <Animated.ScrollView ref={scrollRef} {...scrollProps}>
        <Text tone="muted">{t('home.edit.hint')}</Text>
        <Sortable.Grid
          key={gridKey}
          data={tiles}
          renderItem={renderTile}
          rowGap={8}
          customHandle
          dragActivationDelay={0}
          activeItemScale={1.03}
          overDrag="vertical"
          scrollableRef={scrollRef}
          onDragEnd={({data}) => save(data)}
        />
        {layout.length > 0 && <Button kind="text" icon="restore" label={t('home.edit.reset')} onPress={reset} />}
      </Animated.ScrollView>
    </ScreenFrame>
  );
}
