import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {isChild} from '../../common/age.js';
import {drugRecordId} from '../../common/unitNumbers.js';
import {PaidGate} from '../billing/PaidGate.js';
import {IconButton} from '../components/IconButton.js';
import {Notice} from '../components/Notice.js';
import {Screen} from '../components/Screen.js';
import {SearchField} from '../components/SearchField.js';
import {Text} from '../components/Text.js';
import {TitleBar} from '../components/TitleBar.js';
import {UnitNumbersNotice} from '../components/UnitNumbersNotice.js';
import {useScrollToTop} from '../components/useScrollToTop.js';
import {PatientBanner} from '../patients/PatientBanner.js';
import {useSlot} from '../patients/useSlots.js';
import {useRecents} from '../storage/useRecents.js';
import {useUnitNumbers} from '../storage/useUnitNumbers.js';
import {DrugMatches} from './DrugMatches.js';
import {LineCheck} from './LineCheck.js';
import {SuggestedDrugs} from './SuggestedDrugs.js';

const MOST_DRUGS = 6;

/** Given a `slot`, it starts with that patient's drips. They may be more than she could pick. */
function Compatibility({slot}) {
  const {t} = useTranslation();
  const [recentIds, remember] = useRecents('ySite');
  const unitNumbers = useUnitNumbers();
  const [drips, setDrips] = useState(slot?.drips ?? []);
  const [query, setQuery] = useState('');
  const text = query.trim();
  const pickedIds = drips.map((drip) => drip.drugId);
  const hasRoom = drips.length < MOST_DRUGS;
  const scroller = useScrollToTop(`${drips.length}:${text}`);

  function pick(drug) {
    if (!pickedIds.includes(drug.id)) {
      const unitBags = isChild(slot?.age) ? [] : unitNumbers[drugRecordId(drug.id)]?.bags;
      setDrips([...drips, {drugId: drug.id, drugName: drug.name, unitBags}]);
      remember(drug.id);
    }
    setQuery('');
    // From the second drug there is a verdict, which the keyboard would hide.
    if (drips.length > 0) {
      Keyboard.dismiss();
    }
  }

  const suggestions = hasRoom ? (
    <SuggestedDrugs recentIds={recentIds} pickedIds={pickedIds} onPick={pick} />
  ) : (
    <Text variant="small" tone="muted">
      {t('compatibility.full', {most: MOST_DRUGS})}
    </Text>
  );

  return (
    <Screen
      ref={scroller}
      header={
        <>
          {slot && <PatientBanner slot={slot} />}
          {hasRoom && <SearchField label={t('compatibility.search')} value={query} onChangeText={setQuery} />}
        </>
      }
    >
      <TitleBar>
        {drips.length > 0 && (
          <IconButton icon="delete-sweep-outline" label={t('compatibility.clear')} onPress={() => setDrips([])} />
        )}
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
            suggestions={suggestions}
          />
          <UnitNumbersNotice />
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

export function CompatibilityScreen({route}) {
  const slot = useSlot(route.params?.slotId);
  const check = <Compatibility slot={slot} />;
  return slot ? check : <PaidGate>{check}</PaidGate>;
}
