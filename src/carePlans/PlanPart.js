import {useTranslation} from 'react-i18next';
import {toggleItem} from '../../common/lists.js';
import {Button} from '../components/Button.js';
import {CheckRow} from '../components/CheckRow.js';
import {IconButton} from '../components/IconButton.js';
import {Section} from '../components/Section.js';
import {TextBox} from '../components/TextBox.js';

/** A plan's goals or interventions: the suggestions to tick, then her `lines`, which she can reword. */
export function PlanPart({part, lines, suggestions, onChange}) {
  const {t} = useTranslation();
  return (
    <Section title={t(`carePlans.${part}.title`)}>
      {suggestions.map((line) => (
        <CheckRow
          key={line}
          label={line}
          checked={lines.includes(line)}
          onChange={() => onChange(toggleItem(lines, line))}
        />
      ))}
      {lines.map((line, index) => {
        const name = t(`carePlans.${part}.numbered`, {number: index + 1});
        return (
          <TextBox
            key={index}
            aria-label={name}
            placeholder={name}
            value={line}
            onChangeText={(text) => onChange(lines.toSpliced(index, 1, text))}
            end={
              <IconButton
                icon="delete-outline"
                label={t('common.deleteNamed', {name})}
                onPress={() => onChange(lines.toSpliced(index, 1))}
              />
            }
            multiline
          />
        );
      })}
      <Button kind="outlined" icon="plus" label={t(`carePlans.${part}.add`)} onPress={() => onChange([...lines, ''])} />
    </Section>
  );
}
