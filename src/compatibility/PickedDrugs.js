import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';
import {Icon} from '../components/Icon.js';
import {Row} from '../components/Layout.js';
import {Text} from '../components/Text.js';
import {Touchable} from '../components/Touchable.js';

/** The drugs being checked, numbered as in the matrix. A tap takes one out. */
export function PickedDrugs({drips, onRemove}) {
  const {t} = useTranslation();
  const {tones} = useTheme();
  return (
    <Row wrap gap={6}>
      {drips.map((drip, index) => (
        <Touchable
          key={drip.id ?? drip.drugId}
          aria-label={t('compatibility.remove', {name: drip.drugName})}
          onPress={() => onRemove(drip)}
          style={[styles.chip, {backgroundColor: tones.muted.ground}]}
        >
          <Text variant="label" style={styles.name}>
            {t('compatibility.numbered', {number: index + 1, name: drip.drugName})}
          </Text>
          <Icon name="close" size={16} tone="muted" />
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {flexDirection: 'row', alignItems: 'center', gap: 4, maxWidth: '100%', borderRadius: 12, paddingHorizontal: 8},
  name: {flexShrink: 1},
});
