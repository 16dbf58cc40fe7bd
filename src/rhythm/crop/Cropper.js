import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button.js';
import {Field} from '../../components/Field.js';
import {Column} from '../../components/Layout.js';
import {SegmentedControl} from '../../components/SegmentedControl.js';
import {ButtonPair} from '../ButtonPair.js';
import {EDGES, trimEdge} from './cropBox.js';
import {CropFrame} from './CropFrame.js';

const STEP = 0.05;

export function Cropper({photo, box, onChange}) {
  const {t} = useTranslation();
  const [edge, setEdge] = useState(EDGES[0]);
  const edges = EDGES.map((value) => ({value, label: t(`rhythm.crop.edges.${value}`)}));

  return (
    <Column>
      <CropFrame photo={photo} box={box} onChange={onChange} />
      <Field label={t('rhythm.crop.how')}>
        <SegmentedControl label={t('rhythm.crop.edge')} options={edges} value={edge} onChange={setEdge} />
      </Field>
      <ButtonPair>
        <Button kind="outlined" label={t('rhythm.crop.in')} onPress={() => onChange(trimEdge(box, edge, STEP))} />
        <Button kind="outlined" label={t('rhythm.crop.out')} onPress={() => onChange(trimEdge(box, edge, -STEP))} />
      </ButtonPair>
    </Column>
  );
}
