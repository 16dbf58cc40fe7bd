import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {keepUnitsAttached} from '../../common/formatDose.js';
import {ActionMenu} from '../components/ActionMenu.js';
import {Badge} from '../components/Badge.js';
import {Card} from '../components/Card.js';
import {useConfirm} from '../components/Confirm.js';
import {EmptyState} from '../components/EmptyState.js';
import {Column} from '../components/Layout.js';
import {ListRow} from '../components/ListRow.js';
import {ListScreen} from '../components/ListScreen.js';
import {SearchField} from '../components/SearchField.js';
import {SegmentedControl} from '../components/SegmentedControl.js';
import {Text} from '../components/Text.js';
import {TitleBar} from '../components/TitleBar.js';
import {UnitNumbersNotice} from '../components/UnitNumbersNotice.js';
import {useAnalytes} from '../labs/useAnalytes.js';
import {useSettings} from '../storage/useSettings.js';
import {useStores} from '../storage/useStores.js';
import {useUnitNumbers} from '../storage/useUnitNumbers.js';
import {drugListings, hasOwnNumbers, labListings} from './listings.js';

const LISTINGS = {lab: labListings, drug: drugListings};

function ListingCard({listing: {title, detail, isHers, screen, params}}) {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  return (
    <Card flush>
      <ListRow
        title={title}
        detail={keepUnitsAttached(detail)}
        end={isHers ? <Badge tone="action" label={t('unitNumbers.yours')} /> : undefined}
        onPress={() => navigate(screen, params)}
      />
    </Card>
  );
}

function ResetAllMenu() {
  const {t} = useTranslation();
  const {unitNumbers} = useStores();
  const confirm = useConfirm();

  async function resetAll() {
    if (await confirm(t('unitNumbers.resetAllQuestion', {returnObjects: true}))) {
      await unitNumbers.clear();
    }
  }

  return (
    <ActionMenu
      label={t('unitNumbers.actions')}
      actions={[{label: t('unitNumbers.resetAll'), icon: 'restore', onPress: resetAll}]}
    />
  );
}

export function UnitNumbersScreen() {
  const {t} = useTranslation();
  const [tab, setTab] = useState('lab');
  const [query, setQuery] = useState('');
  const unitNumbers = useUnitNumbers();
  const inForce = {unitNumbers, analytes: useAnalytes(), labUnits: useSettings().labUnits};
  const tabs = Object.keys(LISTINGS).map((value) => ({value, label: t(`unitNumbers.${value}.tab`)}));

  function chooseTab(chosen) {
    setTab(chosen);
    setQuery('');
  }

  return (
    <ListScreen
      header={
        <>
          <TitleBar>{Object.values(unitNumbers).some(hasOwnNumbers) && <ResetAllMenu />}</TitleBar>
          <SegmentedControl label={t('unitNumbers.title')} options={tabs} value={tab} onChange={chooseTab} />
          <SearchField label={t(`unitNumbers.${tab}.search`)} value={query} onChangeText={setQuery} />
        </>
      }
      gap={8}
      data={LISTINGS[tab](query, inForce, t)}
      renderItem={({item}) => <ListingCard listing={item} />}
      ListHeaderComponent={
        <Column>
          <UnitNumbersNotice />
          <Text variant="small" tone="muted">
            {t(`unitNumbers.${tab}.intro`)}
          </Text>
        </Column>
      }
      ListEmptyComponent={<EmptyState icon="magnify" text={t('unitNumbers.noMatch')} />}
    />
  );
}
