import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AlarmsButton} from '../alarms/AlarmsButton.js';
import {SegmentedControl} from '../components/SegmentedControl.js';
import {TitleBar} from '../components/TitleBar.js';
import {CeLog} from './CeLog.js';
import {CredentialList} from './CredentialList.js';

const TABS = {renewals: CredentialList, ceLog: CeLog};

export function CredentialsScreen() {
  const {t} = useTranslation();
  const [tab, setTab] = useState('renewals');
  const options = Object.keys(TABS).map((value) => ({value, label: t(`credentials.tabs.${value}`)}));
  const List = TABS[tab];

  return (
    <>
      <TitleBar>
        <AlarmsButton />
      </TitleBar>
      <List
        header={<SegmentedControl label={t('credentials.title')} options={options} value={tab} onChange={setTab} />}
      />
    </>
  );
}
