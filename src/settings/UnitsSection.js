import {useTranslation} from 'react-i18next';
import {Card} from '../components/Card.js';
import {Column} from '../components/Layout.js';
import {Section} from '../components/Section.js';
import {TileChoice} from '../components/TileChoice.js';
import {useSaveSettings, useSettings} from '../storage/useSettings.js';

const WEIGHT_UNITS = ['kg', 'lb'];
const LAB_UNITS = ['conventional', 'si'];

export function UnitsSection() {
  const {t} = useTranslation();
  const settings = useSettings();
  const saveSettings = useSaveSettings();
  const toOption = (value) => ({value, label: t(`settings.units.${value}`)});

  return (
    <Section title={t('settings.units.title')}>
      <Card>
        <Column gap={16}>
          <TileChoice
            label={t('settings.units.weight')}
            hint={t('settings.units.weightHint')}
            options={WEIGHT_UNITS.map(toOption)}
            value={settings.weightUnit}
            onChange={(weightUnit) => saveSettings({weightUnit})}
          />
          <TileChoice
            label={t('settings.units.labs')}
            hint={t(`settings.units.labsHint.${settings.labUnits}`)}
            options={LAB_UNITS.map(toOption)}
            value={settings.labUnits}
            onChange={(labUnits) => saveSettings({labUnits})}
          />
        </Column>
      </Card>
    </Section>
  );
}
