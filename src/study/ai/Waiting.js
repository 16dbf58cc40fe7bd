import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native-paper';
import {Button} from '../../components/Button.js';
import {EmptyState} from '../../components/EmptyState.js';
import {Screen} from '../../components/Screen.js';

export function Waiting({kind, onCancel}) {
  const {t} = useTranslation();
  return (
    <Screen footer={<Button kind="outlined" label={t('common.cancel')} onPress={onCancel} />}>
      <EmptyState icon="creation-outline" title={t(`study.${kind}.waiting`)} text={t('study.waiting')}>
        <ActivityIndicator aria-label={t('common.loading')} />
      </EmptyState>
    </Screen>
  );
}
