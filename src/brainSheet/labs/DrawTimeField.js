import {useTranslation} from 'react-i18next';
import {MINUTE_MS} from '../../../common/time.js';
import {Column} from '../../components/Layout.js';
import {TileChoice} from '../../components/TileChoice.js';
import {TimeField} from '../../components/TimeField.js';
import {useNow} from '../../services/useNow.js';
import {drawTime} from './drawTime.js';

export function DrawTimeField({drawn, onChange}) {
  const {t} = useTranslation();
  const {takenAt, error} = drawTime(drawn, useNow(MINUTE_MS));
  const days = [
    {value: 0, label: t('labs.time.today')},
    {value: 1, label: t('labs.time.yesterday')},
  ];

  return (
    <Column>
      <TimeField
        label={t('labs.time.label')}
        error={error && t(error)}
        value={takenAt}
        onChange={(timeOfDay) => onChange({...drawn, timeOfDay})}
      />
      <TileChoice options={days} value={drawn.daysAgo} onChange={(daysAgo) => onChange({...drawn, daysAgo})} />
    </Column>
  );
}
