import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Column} from '../components/Layout.js';
import {Text} from '../components/Text.js';
import {PenlightMark} from './PenlightMark.js';

/** The mark and the name, with a line of text under them. */
export function Brand({caption}) {
  const {t} = useTranslation();
  return (
    <Column style={styles.centred}>
      <PenlightMark size={80} />
      <Text role="heading" variant="result" align="center">
        {t('brand.name')}
      </Text>
      <Text tone="muted" align="center">
        {caption}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  centred: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: 8},
});
