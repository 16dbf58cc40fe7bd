import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ServerState} from '../../api/ServerState.js';
import {useSession} from '../../api/useSession.js';
import {Button} from '../../components/Button.js';
import {CheckRow} from '../../components/CheckRow.js';
import {useConfirm} from '../../components/Confirm.js';
import {Notice} from '../../components/Notice.js';
import {Screen} from '../../components/Screen.js';
import {Cropper} from './Cropper.js';

/** The only way to the server. She vouches for one exact crop, and agrees to send it, each time. */
export function ConsentStep({reading, onRead}) {
  const {t} = useTranslation();
  const {isSignedIn} = useSession();
  const confirm = useConfirm();
  const [box, setBox] = useState(reading.box);
  const [isNameless, setIsNameless] = useState(false);

  function changeBox(changed) {
    setBox(changed);
    setIsNameless(false);
  }

  async function send() {
    if (await confirm(t('rhythm.consent.question', {returnObjects: true}))) {
      onRead(box);
    }
  }

  return (
    <Screen
      footer={
        <>
          <CheckRow label={t('rhythm.consent.nameless')} checked={isNameless} onChange={setIsNameless} />
          <Button label={t('rhythm.consent.send')} disabled={!isNameless || !isSignedIn} onPress={send} />
        </>
      }
    >
      <Notice tone="action" icon="crop" title={t('rhythm.consent.title')} text={t('rhythm.consent.text')} />
      {!isSignedIn && <ServerState inline error="api.signedOut" />}
      <Cropper photo={reading.original} box={box} onChange={changeBox} />
    </Screen>
  );
}
