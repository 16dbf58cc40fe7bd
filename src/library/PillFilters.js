import {useTranslation} from 'react-i18next';
import {Chips} from '../components/Chips.js';
import {Column} from '../components/Layout.js';
import {PILL_COLORS, SHAPE_GROUPS} from './pillLooks.js';

export function PillFilters({value, onChange}) {
  const {t} = useTranslation();
  return (
    <Column>
      <Chips
        label={t('library.pill.color')}
        anyLabel={t('library.pill.anyColor')}
        values={Object.keys(PILL_COLORS)}
        labelOf={(color) => t(`library.colors.${color}`)}
        value={value.color}
        onChange={(color) => onChange({...value, color})}
      />
      <Chips
        label={t('library.pill.shape')}
        anyLabel={t('library.pill.anyShape')}
        values={SHAPE_GROUPS}
        labelOf={(group) => t(`library.shapeGroups.${group}`)}
        value={value.shapeGroup}
        onChange={(shapeGroup) => onChange({...value, shapeGroup})}
      />
    </Column>
  );
}
