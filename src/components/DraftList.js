import {useTranslation} from 'react-i18next';
import {useServices} from '../services/useServices.js';
import {useRecords, useStores} from '../storage/useStores.js';
import {Card} from './Card.js';
import {DamagedNotice} from './DamagedNotice.js';
import {dayAndTime} from './dayAndTime.js';
import {ListScreen} from './ListScreen.js';
import {MenuRow} from './MenuRow.js';
import {useSnackbar} from './Snackbar.js';
import {SwipeToDelete} from './SwipeToDelete.js';
import {Text} from './Text.js';

function DraftCard({kind, draft, name, detail, onOpen}) {
  const {t} = useTranslation();
  const {clock} = useServices();
  const records = useStores()[kind];
  const showSnackbar = useSnackbar();

  async function deleteDraft() {
    if (await records.remove(draft.id)) {
      showSnackbar(t('common.deleted', {name}), {onUndo: () => records.put(draft)});
    }
  }

  return (
    <SwipeToDelete onDelete={deleteDraft}>
      <Card flush>
        <MenuRow
          name={name}
          onPress={() => onOpen(draft)}
          actions={[{label: t('common.delete'), icon: 'delete-outline', onPress: deleteDraft}]}
        >
          <Text variant="strong">{name}</Text>
          <Text variant="small" numberOfLines={2}>
            {detail}
          </Text>
          <Text variant="small" tone="muted">
            {dayAndTime(draft.updatedAt, clock.now(), t)}
          </Text>
        </MenuRow>
      </Card>
    </SwipeToDelete>
  );
}

/** A screen of the records that `useDraft` saved, newest first. `describe(draft)` gives each its {name, detail}. */
export function DraftList({kind, describe, onOpen, ...props}) {
  const drafts = [...useRecords(kind)].sort((a, b) => b.updatedAt - a.updatedAt);
  return (
    <ListScreen
      data={drafts}
      renderItem={({item}) => <DraftCard kind={kind} draft={item} onOpen={onOpen} {...describe(item)} />}
      ListHeaderComponent={<DamagedNotice kind={kind} />}
      {...props}
    />
  );
}
