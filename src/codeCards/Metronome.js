import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';
import {Icon} from '../components/Icon.js';
import {Touchable} from '../components/Touchable.js';
import {useServices} from '../services/useServices.js';

// The middle of the 100–120 that the guidelines ask for.
const COMPRESSIONS_PER_MINUTE = 110;

/** A switch for the compression beat, which stops when the switch leaves the screen. */
export function Metronome() {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {metronome} = useServices();
  const [isOn, setIsOn] = useState(false);

  useEffect(() => {
    if (!isOn) {
      return undefined;
    }
    metronome.start(COMPRESSIONS_PER_MINUTE);
    return () => metronome.stop();
  }, [isOn, metronome]);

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
