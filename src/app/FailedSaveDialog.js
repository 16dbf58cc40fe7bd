import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {useStore} from 'zustand';
import {Dialog} from '../components/Dialog.js';
import {Text} from '../components/Text.js';
import {useDatabase} from '../storage/useStores.js';

export function FailedSaveDialog() {
  const {t} = useTranslation();
  const {failedSave} = useDatabase();
  const {error} = useStore(failedSave);

  useEffect(() => {
    if (error) {
      Keyboard.dismiss();
    }
  }, [error]);

  if (!error) {
    return null;
  }
  return (
    <Dialog
      title={t('storage.notSaved.title')}
      confirmLabel={t('common.ok')}
      onConfirm={() => failedSave.setState({error: null})}
    >
      <Text>{t('storage.notSaved.text')}</Text>
    </Dialog>
  );
}
