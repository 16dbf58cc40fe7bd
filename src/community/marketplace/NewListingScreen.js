import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as uuid} from 'uuid';
import {ServerStateScreen} from '../../api/ServerStateScreen.js';
import {useServerData} from '../../api/useServerData.js';
import {HandleNeeded} from '../HandleNeeded.js';
import {ListingForm} from './ListingForm.js';

const BLANK = {title: '', price: '', category: null, description: '', contact: ''};

export function NewListingScreen() {
  const {t} = useTranslation();
  // Made here, so that posting again after a lost reply makes one listing.
  const [id] = useState(uuid);
  const {data: account, error, reload} = useServerData('/account');
  // Once open, the form stays, so that having to sign in again loses no typing.
  const [isOpen, setIsOpen] = useState(false);
  if (account?.handle && !isOpen) {
    setIsOpen(true);
  }

  if (isOpen) {
    return (
      <ListingForm
        id={id}
        initialEntry={BLANK}
        sendLabel={t('marketplace.form.post')}
        sentText={t('marketplace.form.posted')}
      />
    );
  }
  if (account) {
    return <HandleNeeded {...t('marketplace.form.needsHandle', {returnObjects: true})} />;
  }
  return <ServerStateScreen error={error} onRetry={reload} />;
}
