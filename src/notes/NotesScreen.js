import {useTranslation} from 'react-i18next';
import {DraftList} from '../components/DraftList.js';
import {EmptyState} from '../components/EmptyState.js';
import {findNoteTemplate, noteText} from './noteText.js';

function describeNote(draft) {
  return {name: findNoteTemplate(draft.templateId).name, detail: noteText(draft).replace(/\n+/g, ' ')};
}

export function NotesScreen({navigation}) {
  const {t} = useTranslation();
  return (
    <DraftList
      kind="noteDrafts"
      describe={describeNote}
      onOpen={({id}) => navigation.navigate('Note', {draftId: id})}
      ListEmptyComponent={<EmptyState icon="note-edit-outline" text={t('notes.empty')} />}
      add={{label: t('notes.new'), onPress: () => navigation.navigate('NoteTemplates')}}
    />
  );
}
