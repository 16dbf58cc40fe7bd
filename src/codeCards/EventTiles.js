import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Row} from '../components/Layout.js';
import {Tile} from '../components/Tile.js';
import {logEvent} from './code.js';

/** One tap logs an event. Each tile keeps count, so she can see that the tap landed. */
export function EventTiles({events, code, change}) {
  const {t} = useTranslation();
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
            style={styles.tile}
          />
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {flexGrow: 1},
});
