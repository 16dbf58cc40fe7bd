import {useTranslation} from 'react-i18next';
import {formatDate} from '../../common/time.js';
import {IconButton} from '../components/IconButton.js';
import {Column} from '../components/Layout.js';
import {MessageScreen} from '../components/MessageScreen.js';
import {Notice} from '../components/Notice.js';
import {Screen} from '../components/Screen.js';
import {Text} from '../components/Text.js';
import {TitleBar} from '../components/TitleBar.js';
import {useDeleteWithUndo} from '../components/useDeleteWithUndo.js';
import {useRecord} from '../storage/useStores.js';
import {CopyLogButton, LogCard} from './LogCard.js';

export function CodeLogScreen({navigation, route}) {
  const {t} = useTranslation();
  const deleteWithUndo = useDeleteWithUndo('codes');
  const code = useRecord('codes', route.params.codeId);

  async function deleteLog() {
    if (await deleteWithUndo(code, t('codeCards.log.name'))) {
      navigation.goBack();
    }
  }

  if (!code) {
    const action = {label: t('common.goBack'), onPress: navigation.goBack};
    return <MessageScreen icon="text-box-remove-outline" text={t('codeCards.log.gone')} action={action} />;
  }
  return (
    <Screen footer={<CopyLogButton code={code} />}>
      <TitleBar>
        <IconButton icon="delete-outline" label={t('codeCards.log.delete')} onPress={deleteLog} />
      </TitleBar>
      <Column gap={0}>
        <Text variant="heading">{code.title}</Text>
        <Text tone="muted">{formatDate(code.startedAt)}</Text>
      </Column>
      <LogCard code={code} />
      <Notice icon="lock-outline" text={t('codeCards.log.private')} />
    </Screen>
  );
}
