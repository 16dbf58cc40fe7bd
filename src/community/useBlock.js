import {useTranslation} from 'react-i18next';
import {useApi} from '../api/useApi.js';
import {useConfirm} from '../components/Confirm.js';
import {nameOf} from './describe.js';
import {useAnnounce} from './useAnnounce.js';

/** `block(person)` asks first. */
export function useBlock(onBlocked) {
  const {t} = useTranslation();
  const api = useApi();
  const confirm = useConfirm();
  const announce = useAnnounce();

  return async function block(person) {
    const name = nameOf(person, t);
    const agreed = await confirm(t('community.block.question', {name, returnObjects: true}));
    if (agreed && announce(await api.put(`/blocks/${person.id}`), t('community.block.done', {name}))) {
      onBlocked();
    }
  };
}
