import {useTranslation} from 'react-i18next';
import {TileChoice} from './TileChoice.js';

/** The value is 'f', 'm' or null. */
export function SexChoice({value, onChange}) {
  const {t} = useTranslation();
  const options = [
    {value: 'f', label: t('patient.sex.f')},
    {value: 'm', label: t('patient.sex.m')},
    {value: null, label: t('common.notEntered')},
  ];
  return <TileChoice label={t('patient.sex.label')} options={options} value={value} onChange={onChange} />;
}
