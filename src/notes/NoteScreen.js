import {useTranslation} from 'react-i18next';
import {Button} from '../components/Button.js';
import {Card} from '../components/Card.js';
import {Column} from '../components/Layout.js';
import {Screen} from '../components/Screen.js';
import {Section} from '../components/Section.js';
import {Text} from '../components/Text.js';
import {TitleBar} from '../components/TitleBar.js';
import {useCopy} from '../components/useCopy.js';
import {useDraft} from '../components/useDraft.js';
import {NoteField} from './NoteField.js';
import {findNoteTemplate, noteText} from './noteText.js';

/** Reopens the draft `draftId`, or starts one from `templateId` with any `fields` filled in. */
export function NoteScreen({route}) {
  const {t} = useTranslation();
  const copy = useCopy();
  const {draftId, templateId, fields = {}} = route.params;
  const {draft, change} = useDraft('noteDrafts', draftId, {templateId, fields});
  const template = findNoteTemplate(draft.templateId);
  const text = noteText(draft);

  return (
    <Screen
      footer={<Button icon="content-copy" label={t('notes.copy')} disabled={text === ''} onPress={() => copy(text)} />}
    >
      <TitleBar title={template.name} />
      {template.paragraphs.map((paragraph) => (
        <Column key={paragraph.fields[0].key} gap={16}>
          {paragraph.heading && (
            <Text role="heading" variant="title">
              {paragraph.heading}
            </Text>
          )}
          {paragraph.fields.map((field) => (
            <NoteField
              key={field.key}
              field={field}
              value={draft.fields[field.key] ?? ''}
              onChange={(value) => change({fields: {...draft.fields, [field.key]: value}})}
            />
          ))}
        </Column>
      ))}
      <Section title={t('notes.preview')}>
        <Card tone="muted">
          {text === '' ? <Text tone="muted">{t('notes.nothingYet')}</Text> : <Text selectable>{text}</Text>}
        </Card>
      </Section>
    </Screen>
  );
}
