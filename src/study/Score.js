import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../components/Button.js';
import {Icon} from '../components/Icon.js';
import {Column} from '../components/Layout.js';
import {Screen} from '../components/Screen.js';
import {Text} from '../components/Text.js';

/** The end of a quiz or a round. `again` is the {label, onPress} of a way to go on. */
export function Score({right, total, note, again}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const buttons = (
    <>
      {again && <Button {...again} />}
      <Button kind={again ? 'outlined' : 'filled'} label={t('common.done')} onPress={navigation.goBack} />
    </>
  );

  return (
    <Screen footer={buttons}>
      <Column style={styles.centred}>
        <Icon name="school-outline" size={56} tone="action" />
        <Text variant="result">{t('study.score', {right, total})}</Text>
        <Text variant="strong" align="center">
          {t('study.rightFirstTime')}
        </Text>
        {note && (
          <Text tone="muted" align="center">
            {note}
          </Text>
        )}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  centred: {flexGrow: 1, alignItems: 'center', justifyContent: 'center'},
});
