import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {Notice} from '../components/Notice.js';
import {checkDrips} from './checkDrips.js';
import {EvidenceDialog} from './EvidenceDialog.js';
import {Matrix} from './Matrix.js';
import {PairList} from './PairList.js';
import {PickedDrugs} from './PickedDrugs.js';
import {WorstFinding} from './WorstFinding.js';
import {ownLineReason} from './ySiteDrugs.js';

/** What is known about running the `drips` through one line. */
export function LineCheck({drips, onRemove, suggestions}) {
  const {t} = useTranslation();
  const [opened, setOpened] = useState(null);
  const findings = checkDrips(drips);

  function open(finding) {
    Keyboard.dismiss();
    setOpened(finding);
  }

  return (
    <>
      {findings.length > 0 && <WorstFinding findings={findings} />}
      {drips
        .filter(({drugId}) => ownLineReason(drugId))
        .map(({drugId, drugName}, index) => (
          <Notice
            key={index}
            tone="critical"
            title={t('compatibility.ownLine', {name: drugName})}
            text={ownLineReason(drugId)}
          />
        ))}
      {drips.length > 0 && <PickedDrugs drips={drips} onRemove={onRemove} />}
      {findings.length > 0 && <Matrix drips={drips} findings={findings} onOpen={open} />}
      {suggestions}
      {findings.length > 1 && <PairList findings={findings} onOpen={open} />}
      {opened && <EvidenceDialog finding={opened} onClose={() => setOpened(null)} />}
    </>
  );
}
