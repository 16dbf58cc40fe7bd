import {useTranslation} from 'react-i18next';
import {IconButton} from '../components/IconButton.js';
import {Screen} from '../components/Screen.js';
import {TitleBar} from '../components/TitleBar.js';
import {useServices} from '../services/useServices.js';
import {useRecord, useStores} from '../storage/useStores.js';
import {AbbrDetail} from './details/AbbrDetail.js';
import {AuditDetail, AuditFooter} from './details/AuditDetail.js';
import {CodeDetail} from './details/CodeDetail.js';
import {JargonDetail} from './details/JargonDetail.js';
import {PillDetail} from './details/PillDetail.js';
import {RangeDetail} from './details/RangeDetail.js';
import {useCatalog} from './useCatalog.js';

const DETAILS = {
  abbr: AbbrDetail,
  jargon: JargonDetail,
  icd10: CodeDetail,
  pill: PillDetail,
  range: RangeDetail,
  audit: AuditDetail,
};

function StarButton({id}) {
  const {t} = useTranslation();
  const {clock} = useServices();
  const {stars} = useStores();
  return useRecord('stars', id) ? (
    <IconButton icon="star" label={t('library.unstar')} onPress={() => stars.remove(id)} />
  ) : (
    <IconButton icon="star-outline" label={t('library.star')} onPress={() => stars.put({id, starredAt: clock.now()})} />
  );
}

export function EntryScreen({route}) {
  const {t} = useTranslation();
  const entry = useCatalog().findEntry(route.params.entryId);
  const Detail = DETAILS[entry.kind];

  return (
    <Screen footer={entry.kind === 'audit' && <AuditFooter entry={entry} />}>
      <TitleBar title={t(`library.kinds.${entry.kind}.tag`)}>
        <StarButton id={entry.id} />
      </TitleBar>
      <Detail entry={entry} />
    </Screen>
  );
}
