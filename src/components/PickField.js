import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Field} from './Field.js';
import {Column, Row} from './Layout.js';
import {joinPicked, pickOption, splitPicked, typeOther} from './pickedValue.js';
import {TextField} from './TextField.js';
import {Tile} from './Tile.js';

/** A pick-list as tiles, with "Other…" for the keyboard. It starts from `value` and reports text. */
export function PickField({label, options, multiple, value, onChange}) {
  const {t} = useTranslation();
  const [answer, setAnswer] = useState(() => splitPicked(value, options, multiple));
  const [isTyping, setIsTyping] = useState(answer.other !== '');
  const role = multiple ? 'checkbox' : 'radio';

  function change(changed, keepsTyping = changed.other !== '') {
    setAnswer(changed);
    setIsTyping(keepsTyping);
    onChange(joinPicked(changed));
  }

  function type(text) {
    change(typeOther(answer, text, multiple), true);
  }

  return (
    <Column gap={12}>
      <Field label={label}>
        <Row wrap role={multiple ? 'group' : 'radiogroup'} aria-label={label}>
          {options.map((option) => (
            <Tile
              key={option}
              role={role}
              label={option}
              checked={answer.picked.includes(option)}
              onPress={() => change(pickOption(answer, option, multiple))}
            />
          ))}
          <Tile role={role} label={t('common.other')} checked={isTyping} onPress={() => type(answer.other)} />
        </Row>
      </Field>
      {isTyping && (
        <TextField
          label={t('common.otherFor', {label})}
          value={answer.other}
          onChangeText={type}
          autoFocus={answer.other === ''}
        />
      )}
    </Column>
  );
}
