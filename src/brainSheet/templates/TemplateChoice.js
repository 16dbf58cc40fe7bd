import {useTranslation} from 'react-i18next';
import {SHIFT_TYPES} from '../../../common/templateLimits.js';
import {TileChoice} from '../../components/TileChoice.js';
import {builtInTemplate} from './templates.js';

/** Picks a shift type, and one of its `templates`. */
export function TemplateChoice({templates, value, onChange}) {
  const {t} = useTranslation();
  const options = templates
    .filter((template) => template.shiftType === value.shiftType)
    .map(({id, name, builtIn}) => ({value: id, label: builtIn ? t('brainSheet.templates.standard') : name}));

  return (
    <>
      <TileChoice
        label={t('brainSheet.shiftType')}
        options={SHIFT_TYPES.map((type) => ({value: type, label: t(`brainSheet.shiftTypes.${type}`)}))}
        value={value.shiftType}
        onChange={(type) => onChange(builtInTemplate(type))}
      />
      <TileChoice
        label={t('brainSheet.templates.choose')}
        options={options}
        value={value.id}
        onChange={(id) => onChange(templates.find((template) => template.id === id))}
      />
    </>
  );
}
