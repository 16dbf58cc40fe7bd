import {Children} from 'react';
import {StyleSheet, View} from 'react-native';
import {Row} from '../components/Layout.js';

/** Two buttons that share a line, or take one each under large text. */
export function ButtonPair({children}) {
  return (
    <Row wrap>
      {Children.map(children, (button) => (
        <View style={styles.share}>{button}</View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  share: {flexGrow: 1, maxWidth: '100%'},
});
