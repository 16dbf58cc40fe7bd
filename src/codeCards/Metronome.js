import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';
import {useBeat} from '../alarms/sounds.js';
import {Icon} from '../components/Icon.js';
import {Touchable} from '../components/Touchable.js';

// The middle of the 100–120 that the guidelines ask for.
const COMPRESSIONS_PER_MINUTE = 110;

/** A switch for the compression beat, which stops when the switch leaves the screen. */
export function Metronome() {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const [isOn, setIsOn] = useState(false);
  useBeat(COMPRESSIONS_PER_MINUTE, isOn);

  return (
    <Touchable
      role="switch"
      aria-label={t('codeCards.metronome')}
      aria-checked={isOn}
      onPress={() => setIsOn(!isOn)}
      style={[styles.disc, {borderColor: colors.outline}, isOn && {backgroundColor: colors.primary}]}
    >
      <Icon name="metronome" color={isOn ? colors.onPrimary : colors.primary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  disc: {alignItems: 'center', borderRadius: 24, borderWidth: 1},
});
