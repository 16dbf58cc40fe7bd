import {useTranslation} from 'react-i18next';
import {Button} from '../components/Button.js';
import {useSnackbar} from '../components/Snackbar.js';
import {useStores} from '../storage/useStores.js';

/** Goes back to Penlight's numbers for one lab or drug, by saving the `blank` fields over her record. */
export function ResetButton({recordId, blank, name, onReset}) {
  const {t} = useTranslation();
  const {unitNumbers} = useStores();
  const showSnackbar = useSnackbar();

  async function reset() {
    const hers = unitNumbers.get(recordId);
    if (await unitNumbers.merge(recordId, blank)) {
      showSnackbar(t('unitNumbers.wasReset', {name}), {onUndo: () => unitNumbers.put(hers)});
      onReset();
    }
  }

  return <Button kind="outlined" icon="restore" label={t('unitNumbers.reset')} onPress={reset} />;
}
