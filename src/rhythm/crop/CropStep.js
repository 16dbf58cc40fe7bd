import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button.js';
import {Screen} from '../../components/Screen.js';
import {Text} from '../../components/Text.js';
import {Cropper} from './Cropper.js';

export function CropStep({reading, onRead}) {
  const {t} = useTranslation();
  const [box, setBox] = useState(reading.box);
  return (
    <Screen footer={<Button label={t('rhythm.crop.read')} onPress={() => onRead(box)} />}>
      <Text>{t('rhythm.crop.toOneLead')}</Text>
      <Cropper photo={reading.original} box={box} onChange={setBox} />
    </Screen>
  );
}
