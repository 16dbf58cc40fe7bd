import {useTranslation} from 'react-i18next';
import {ServerState} from '../api/ServerState.js';
import {Button} from '../components/Button.js';
import {EmptyState} from '../components/EmptyState.js';
import {Screen} from '../components/Screen.js';

export function FailedStep({reading: {error, onDevice}, onRetry, onRetake}) {
  const {t} = useTranslation();
  return (
    <Screen footer={<Button kind="outlined" label={t('rhythm.newPhoto')} onPress={onRetake} />}>
      {onDevice ? (
        <EmptyState
          icon="image-broken-variant"
          title={t(error)}
          text={t('rhythm.failedHint')}
          action={{label: t('common.retry'), onPress: onRetry}}
        />
      ) : (
        <ServerState error={error} onRetry={onRetry} />
      )}
    </Screen>
  );
}
