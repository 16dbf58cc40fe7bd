import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import choices from '../../../json/medTimer.json' with {type: 'json'};
import {Column, Row} from '../../components/Layout.js';
import {TextField} from '../../components/TextField.js';
import {Tile} from '../../components/Tile.js';
import {isSameDrug, MOST_DRUG_LENGTH} from '../drugName.js';
import {orderSummary} from '../orderSummary.js';
import {useRecentOrders} from '../useRecentOrders.js';

const MOST_SUGGESTED = 6;

/** The drug's name, with her recent drugs as tiles and then common ones. A recent one brings its order along. */
export function DrugField({value, onChange, onPickOrder, error}) {
  const {t} = useTranslation();
  const [recentOrders] = useRecentOrders();
  const typed = value.trim().toLowerCase();
  const common = choices.drugs
    .filter((name) => !recentOrders.some(({drugName}) => isSameDrug(drugName, name)))
    .map((drugName) => ({drugName}));
  const suggestions = [...recentOrders, ...common]
    .filter(({drugName}) => drugName !== value && drugName.toLowerCase().includes(typed))
    .slice(0, MOST_SUGGESTED);

  function pick(suggestion) {
    Keyboard.dismiss();
    return suggestion.kind ? onPickOrder(suggestion) : onChange(suggestion.drugName);
  }

  return (
    <Column>
      <TextField
        label={t('medTimer.form.drug')}
        value={value}
        onChangeText={onChange}
        maxLength={MOST_DRUG_LENGTH}
        error={error}
      />
      {suggestions.length > 0 && (
        <Row wrap>
          {suggestions.map((suggestion) => (
            <Tile
              key={suggestion.drugName}
              role="button"
              label={suggestion.drugName}
              detail={suggestion.kind && orderSummary(suggestion, t)}
              onPress={() => pick(suggestion)}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}
