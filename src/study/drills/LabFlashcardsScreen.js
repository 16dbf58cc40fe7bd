import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useAnalytes} from '../../labs/useAnalytes.js';
import {useSettings} from '../../storage/useSettings.js';
import {Drill} from './Drill.js';
import {Flashcard} from './Flashcard.js';
import {labCards} from './labCards.js';

export function LabFlashcardsScreen() {
  const {t} = useTranslation();
  const analytes = useAnalytes();
  const {labUnits} = useSettings();
  const cards = useMemo(() => labCards(analytes, labUnits, t), [analytes, labUnits, t]);
  return <Drill deck="labs" cards={cards} Question={Flashcard} />;
}
