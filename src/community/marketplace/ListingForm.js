import {useTranslation} from 'react-i18next';
import {readListing} from '../../../common/community/listing.js';
import {useApi} from '../../api/useApi.js';
import {Notice} from '../../components/Notice.js';
import {NumberField} from '../../components/NumberField.js';
import {Screen} from '../../components/Screen.js';
import {useSnackbar} from '../../components/Snackbar.js';
import {TextField} from '../../components/TextField.js';
import {TileChoice} from '../../components/TileChoice.js';
import {useForm} from '../../components/useForm.js';
import {useSaveAttempt} from '../../components/useSaveAttempt.js';
import {SendButton} from '../SendButton.js';
import {useSend} from '../useSend.js';
import {categoryOptions} from './describeListing.js';

export function ListingForm({id, initialEntry, sendLabel, sentText}) {
  const {t} = useTranslation();
  const api = useApi();
  const showSnackbar = useSnackbar();
  const {entry, change, leave} = useForm(initialEntry);
  const {values, errors} = readListing(entry);
  const {send, progress} = useSend(() => {
    showSnackbar(sentText);
    leave();
  });
  const {errorFor, saveButton} = useSaveAttempt(errors, () =>
    send(`${values.title} ${values.description} ${values.contact}`, () => api.put(`/listings/${id}`, values)),
  );
  const typed = (field) => ({
    value: entry[field],
    onChangeText: (text) => change({[field]: text}),
    error: errorFor(field),
  });

  return (
    <Screen footer={<SendButton label={sendLabel} {...saveButton} {...progress} />}>
      <Notice icon="pill-off" text={t('marketplace.form.barred')} />
      <TextField label={t('marketplace.form.itemTitle')} {...typed('title')} />
      <NumberField
        label={t('marketplace.price.label')}
        hint={t('marketplace.price.hint')}
        unit={t('marketplace.price.unit')}
        {...typed('price')}
        error={errorFor('priceCents')}
      />
      <TileChoice
        label={t('marketplace.category')}
        error={errorFor('category')}
        options={categoryOptions(t)}
        value={entry.category}
        onChange={(category) => change({category})}
      />
      <TextField
        multiline
        label={t('marketplace.form.description')}
        hint={t('marketplace.form.descriptionHint')}
        {...typed('description')}
      />
      <TextField
        autoCapitalize="none"
        label={t('marketplace.form.contact')}
        hint={t('marketplace.form.contactHint')}
        {...typed('contact')}
      />
    </Screen>
  );
}
