import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {abbreviationCards} from './abbreviationCards.js';
import {Drill} from './Drill.js';
import {Flashcard} from './Flashcard.js';

export function AbbreviationFlashcardsScreen() {
  const {t} = useTranslation();
  const cards = useMemo(() => abbreviationCards(t), [t]);
  return <Drill deck="abbreviations" cards={cards} Question={Flashcard} />;
}
