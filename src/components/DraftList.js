import {useRecords} from '../storage/useStores.js';
import {DamagedNotice} from './DamagedNotice.js';
import {ListScreen} from './ListScreen.js';
import {RecordCard} from './RecordCard.js';
import {Text} from './Text.js';
import {useDayAndTime} from './useDayAndTime.js';

function DraftCard({kind, draft, name, detail, onOpen}) {
  const dayAndTime = useDayAndTime();
  return (
    <RecordCard kind={kind} record={draft} name={name} onPress={() => onOpen(draft)}>
      <Text variant="strong">{name}</Text>
      <Text variant="small" numberOfLines={2}>
        {detail}
      </Text>
      <Text variant="small" tone="muted">
        {dayAndTime(draft.updatedAt)}
      </Text>
    </RecordCard>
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
