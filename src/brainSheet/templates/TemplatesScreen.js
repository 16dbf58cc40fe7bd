import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/IconButton.js';
import {Row} from '../../components/Layout.js';
import {ListCard} from '../../components/ListCard.js';
import {ListRow} from '../../components/ListRow.js';
import {Notice} from '../../components/Notice.js';
import {Screen} from '../../components/Screen.js';
import {Section} from '../../components/Section.js';
import {Text} from '../../components/Text.js';
import {useDeleteWithUndo} from '../../components/useDeleteWithUndo.js';
import {useShare} from '../../components/useShare.js';
import {blankPage} from './blankPage.js';
import {BUILT_IN_TEMPLATES} from './templates.js';
import {useTemplates} from './useTemplates.js';

function TemplateRow({template}) {
  const {t} = useTranslation();
  const deleteWithUndo = useDeleteWithUndo('templates');
  const {sharePdf} = useShare();
  const {name, shiftType, rows, builtIn} = template;

  return (
    <ListRow
      title={name}
      detail={t('brainSheet.templates.summary', {
        shiftType: t(`brainSheet.shiftTypes.${shiftType}`),
        count: rows.length,
      })}
      end={
        <Row gap={0}>
          {!builtIn && (
            <IconButton
              icon="delete-outline"
              label={t('common.deleteNamed', {name})}
              onPress={() => deleteWithUndo(template, name)}
            />
          )}
          <IconButton
            icon="printer-outline"
            label={t('brainSheet.blank.print', {name})}
            onPress={() => sharePdf({name: 'brain-sheet', html: blankPage(template, t)})}
          />
        </Row>
      }
    />
  );
}

function TemplateList({templates}) {
  return (
    <ListCard>
      {templates.map((template) => (
        <TemplateRow key={template.id} template={template} />
      ))}
    </ListCard>
  );
}

export function TemplatesScreen() {
  const {t} = useTranslation();
  const own = useTemplates().filter((template) => !template.builtIn);
  return (
    <Screen>
      <Text tone="muted">{t('brainSheet.blank.hint')}</Text>
      <Section title={t('brainSheet.templates.yours')}>
        {own.length > 0 ? <TemplateList templates={own} /> : <Notice text={t('brainSheet.templates.empty')} />}
      </Section>
      <Section title={t('brainSheet.templates.standard')}>
        <TemplateList templates={BUILT_IN_TEMPLATES} />
      </Section>
    </Screen>
  );
}
