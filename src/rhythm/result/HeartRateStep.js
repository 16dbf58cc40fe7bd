import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button.js';
import {NumberField} from '../../components/NumberField.js';
import {Screen} from '../../components/Screen.js';
import {Text} from '../../components/Text.js';
import {PhotoView} from '../PhotoView.js';
import {readHeartRate} from './heartRate.js';

export function HeartRateStep({reading, onRescale}) {
  const {t} = useTranslation();
  const [text, setText] = useState('');
  const [hasTried, setHasTried] = useState(false);
  const entry = readHeartRate(text);

  function submit() {
    setHasTried(true);
    if (!entry.error) {
      onRescale(entry);
    }
  }

  return (
    <Screen footer={<Button label={t('rhythm.monitor.read')} onPress={submit} />}>
      <Text>{t('rhythm.monitor.why')}</Text>
      <NumberField
        label={t('rhythm.monitor.heartRate')}
        unit={t('rhythm.units.bpm')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submit}
        error={hasTried && entry.error ? t(entry.error, entry) : undefined}
      />
      <PhotoView photo={reading.photo} />
    </Screen>
  );
}
