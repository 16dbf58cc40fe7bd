import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import {Icon} from './Icon.js';
import {Column} from './Layout.js';
import {Text} from './Text.js';
import {SwipingContext} from './Touchable.js';

const SWIPE_DISTANCE = 112;

function DeleteSign() {
  const {t} = useTranslation();
  return (
    <Column gap={4} aria-hidden style={styles.sign}>
      <Icon name="delete-outline" tone="caution" />
      <Text variant="label" tone="caution">
        {t('common.delete')}
      </Text>
    </Column>
  );
}

function renderDeleteSign() {
  return <DeleteSign />;
}

/** A swipe to the left deletes. `onDelete` has to offer Undo, and the card needs a visible Delete too. */
export function SwipeToDelete({onDelete, children}) {
  const swipeable = useRef(null);
  const [isSwiping, setIsSwiping] = useState(false);

  async function deleteCard() {
    await onDelete();
    // The card is still here only if the delete wasn't saved.
    swipeable.current?.close();
  }

  return (
    <Swipeable
      ref={swipeable}
      renderRightActions={renderDeleteSign}
      rightThreshold={SWIPE_DISTANCE}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableOpen={deleteCard}
      onSwipeableWillClose={() => setIsSwiping(false)}
      containerStyle={styles.showShadow}
    >
      <SwipingContext value={isSwiping}>{children}</SwipingContext>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  sign: {width: SWIPE_DISTANCE, alignItems: 'center', justifyContent: 'center'},
  showShadow: {overflow: 'visible'},
});
