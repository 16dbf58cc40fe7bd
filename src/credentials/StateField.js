import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet} from 'react-native';
import {Button} from '../components/Button.js';
import {Field} from '../components/Field.js';
import {Row} from '../components/Layout.js';
import {SearchField} from '../components/SearchField.js';
import {Text} from '../components/Text.js';
import {Tile} from '../components/Tile.js';
import {findState, searchStates} from './states.js';

/** Every state as a tile until she picks one. The value is its two-letter code, or null. */
export function StateField({value, onChange, error}) {
  const {t} = useTranslation();
  const [search, setSearch] = useState('');
  const [isChanging, setIsChanging] = useState(false);
  const label = t('credentials.form.state');
  const found = searchStates(search);

  function pick(code) {
    Keyboard.dismiss();
    setSearch('');
    setIsChanging(false);
    onChange(code);
  }

  if (value !== null && !isChanging) {
    return (
      <Field label={label}>
        <Row wrap spread>
          <Text variant="title">{findState(value)?.name ?? value}</Text>
          <Button kind="outlined" label={t('credentials.form.changeState')} onPress={() => setIsChanging(true)} />
        </Row>
      </Field>
    );
  }
  return (
    <>
      <Field label={label} error={error} hint={found.length === 0 && t('credentials.form.noState')}>
        <SearchField label={t('credentials.form.searchStates')} value={search} onChangeText={setSearch} />
      </Field>
      <Row wrap role="radiogroup" aria-label={label}>
        {found.map(({code, name}) => (
          <Tile
            key={code}
            label={search === '' ? code : name}
            aria-label={name}
            checked={code === value}
            onPress={() => pick(code)}
            style={styles.state}
          />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  state: {minWidth: 51, paddingHorizontal: 8},
});
