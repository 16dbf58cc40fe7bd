import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as uuid} from 'uuid';
import {MOST_LABEL_LENGTH} from '../../../common/templateLimits.js';
import {Button} from '../../components/Button.js';
import {Card} from '../../components/Card.js';
import {Notice} from '../../components/Notice.js';
import {Screen} from '../../components/Screen.js';
import {Section} from '../../components/Section.js';
import {useSnackbar} from '../../components/Snackbar.js';
import {Text} from '../../components/Text.js';
import {TextField} from '../../components/TextField.js';
import {useForm} from '../../components/useForm.js';
import {useSlot, useSlots} from '../../patients/useSlots.js';
import {useStores} from '../../storage/useStores.js';
import {rowsBySection} from '../rows/rows.js';
import {templateFromSheet} from './templates.js';

function RowLabels({rows}) {
  const {t} = useTranslation();
  return rowsBySection(rows).map((group) => (
    <Section key={group.section} title={t(`brainSheet.sections.${group.section}`)}>
      <Card>
        {group.rows.map(({key, label, options}) => (
          <Text key={key}>{options ? `${label}: ${options.join(', ')}` : label}</Text>
        ))}
      </Card>
    </Section>
  ));
}

export function SaveTemplateScreen({route}) {
  const {t} = useTranslation();
  const {templates} = useStores();
  const showSnackbar = useSnackbar();
  const slots = useSlots();
  const slot = useSlot(route.params.slotId);
  const {entry, change, leave} = useForm(() => ({id: uuid(), name: ''}));
  const [hasTried, setHasTried] = useState(false);
  const result = templateFromSheet({...entry, slot}, {slots, templates: templates.all()});

  async function save() {
    setHasTried(true);
    if (result.template && (await templates.put(result.template))) {
      showSnackbar(t('brainSheet.templates.saved'));
      leave();
    }
  }

  return (
    <Screen footer={<Button label={t('common.save')} onPress={save} />}>
      <TextField
        label={t('brainSheet.templates.name')}
        value={entry.name}
        error={hasTried && result.error && t(result.error, result)}
        onChangeText={(name) => change({name})}
        maxLength={MOST_LABEL_LENGTH}
        autoFocus
      />
      <Notice text={t('brainSheet.templates.whatItHolds')} />
      <RowLabels rows={slot.rows} />
    </Screen>
  );
}
