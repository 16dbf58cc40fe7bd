import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {Button} from '../components/Button.js';
import {Notice} from '../components/Notice.js';
import {Screen} from '../components/Screen.js';
import {SearchField} from '../components/SearchField.js';
import {Text} from '../components/Text.js';
import {TitleBar} from '../components/TitleBar.js';
import {useScrollToTop} from '../components/useScrollToTop.js';
import {useRecents} from '../storage/useRecents.js';
import {DrugMatches} from './DrugMatches.js';
import {LineCheck} from './LineCheck.js';
import {SuggestedDrugs} from './SuggestedDrugs.js';

const MOST_DRUGS = 6;

/** The route's optional `drips` fill the check in. They may be more than she could pick. */
export function CompatibilityScreen({route}) {
  const {t} = useTranslation();
  const [recentIds, remember] = useRecents('ySite');
  const [drips, setDrips] = useState(route.params?.drips ?? []);
  const [query, setQuery] = useState('');
  const text = query.trim();
  const pickedIds = drips.map((drip) => drip.drugId);
  const hasRoom = drips.length < MOST_DRUGS;
  const scroller = useScrollToTop(`${drips.length}:${text}`);

  function pick(drug) {
    if (!pickedIds.includes(drug.id)) {
      setDrips([...drips, {drugId: drug.id, drugName: drug.name}]);
      remember(drug.id);
    }
    setQuery('');
    // From the second drug there is a verdict, which the keyboard would hide.
    if (drips.length > 0) {
      Keyboard.dismiss();
    }
  }

  const header = hasRoom ? (
    <SearchField label={t('compatibility.search')} value={query} onChangeText={setQuery} />
  ) : (
    <Text variant="small" tone="muted">
      {t('compatibility.full', {most: MOST_DRUGS})}
    </Text>
  );

  return (
    <Screen ref={scroller} header={header}>
      <TitleBar>
        {drips.length > 0 && <Button kind="text" label={t('compatibility.clear')} onPress={() => setDrips([])} />}
      </TitleBar>
      {text === '' ? (
        <>
          {drips.length < 2 && (
            <Notice
              text={
                drips.length === 0 ? t('compatibility.pickFirst', {most: MOST_DRUGS}) : t('compatibility.pickSecond')
              }
            />
          )}
          <LineCheck
            drips={drips}
            onRemove={(drip) => setDrips(drips.filter((other) => other !== drip))}
            suggestions={hasRoom && <SuggestedDrugs recentIds={recentIds} pickedIds={pickedIds} onPick={pick} />}
          />
          <Text variant="small" tone="muted">
            {t('compatibility.reminder')}
          </Text>
        </>
      ) : (
        <DrugMatches text={text} pickedIds={pickedIds} onPick={pick} />
      )}
    </Screen>
  );
}
