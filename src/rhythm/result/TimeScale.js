import {useTranslation} from 'react-i18next';
import {PAPER_SPEEDS} from '../../../common/rhythm/analyze.js';
import {Notice} from '../../components/Notice.js';
import {TileChoice} from '../../components/TileChoice.js';

/** What the times rest on, and the way to change it: the paper's speed, or the rate entered for a monitor. */
export function TimeScale({result, onRescale}) {
  const {t} = useTranslation();
  if (result.strip.source === 'monitor') {
    const askAgain = {label: t('rhythm.monitor.change'), onPress: () => onRescale({heartRate: null})};
    return <Notice text={t('rhythm.monitor.scaled')} action={askAgain} />;
  }
  return (
    <TileChoice
      label={t('rhythm.paperSpeed.label')}
      hint={t('rhythm.paperSpeed.hint')}
      options={PAPER_SPEEDS.map((speed) => ({value: speed, label: t('rhythm.paperSpeed.value', {speed})}))}
      value={result.paperSpeed}
      onChange={(paperSpeed) => onRescale({paperSpeed})}
    />
  );
}
