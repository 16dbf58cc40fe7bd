import noteTemplates from '../../json/noteTemplates.json' with {type: 'json'};
import {ListCard} from '../components/ListCard.js';
import {ListRow} from '../components/ListRow.js';
import {Screen} from '../components/Screen.js';

export function NoteTemplatesScreen({navigation}) {
  return (
    <Screen>
      <ListCard>
        {noteTemplates.map(({id, name, summary, icon}) => (
          <ListRow
            key={id}
            icon={icon}
            title={name}
            detail={summary}
            onPress={() => navigation.replace('Note', {templateId: id})}
          />
        ))}
      </ListCard>
    </Screen>
  );
}
