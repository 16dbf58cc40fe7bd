import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {Row} from '../components/Layout.js';
import {Tile} from '../components/Tile.js';
import {logEvent} from './code.js';

// Tiles share one width, so that none moves under her thumb when a count appears.
const TILE_WIDTH = 132;

/** One tap logs an event. Each tile keeps count, so she can see that the tap landed. */
export function EventTiles({events, code, change}) {
  const {t} = useTranslation();
  const flexBasis = TILE_WIDTH * useWindowDimensions().fontScale;
  return (
    <Row wrap>
      {events.map((event) => {
        const name = t(`codeCards.events.${event}`);
        const number = code.log.filter((entry) => entry.event === event).length;
        return (
          <Tile
            key={event}
            role="button"
            aria-label={t('codeCards.log.event', {event: name})}
            label={number === 0 ? name : t('codeCards.log.tally', {event: name, number})}
            onPress={() => change((before, now) => logEvent(before, event, now))}
            style={[styles.tile, {flexBasis}]}
          />
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {flexGrow: 1, paddingHorizontal: 4},
});
