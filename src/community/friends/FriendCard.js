import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useApi} from '../../api/useApi.js';
import {useConfirm} from '../../components/Confirm.js';
import {nameOf} from '../describe.js';
import {PersonCard} from '../PersonCard.js';
import {useAnnounce} from '../useAnnounce.js';
import {useBlock} from '../useBlock.js';

function useLinkActions(person, onChanged) {
  const {t} = useTranslation();
  const api = useApi();
  const confirm = useConfirm();
  const announce = useAnnounce();
  const name = nameOf(person, t);
  const requestPath = `/friends/requests/${person.id}`;

  // Most refusals mean that her list is out of date, so it is read again either way.
  function finish(result, doneKey) {
    announce(result, t(doneKey, {name}));
    return onChanged();
  }

  async function add() {
    const result = await api.post('/friends/requests', {userId: person.id});
    await finish(result, result.data?.state === 'accepted' ? 'friends.accepted' : 'friends.sent');
  }

  async function remove() {
    if (await confirm(t('friends.removeQuestion', {name, returnObjects: true}))) {
      await finish(await api.delete(`/friends/${person.id}`), 'common.removed');
    }
  }

  return {
    add,
    remove,
    accept: async () => finish(await api.post(`${requestPath}/accept`), 'friends.accepted'),
    decline: async () => finish(await api.post(`${requestPath}/decline`), 'friends.declined'),
    withdraw: async () => finish(await api.delete(requestPath), 'friends.withdrawn'),
  };
}

/** A person, with what she can do about them. `list` is the one of hers that they are on, if any. */
export function FriendCard({person, list = 'none', onChanged, children}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {add, accept, decline, withdraw, remove} = useLinkActions(person, onChanged);
  const block = useBlock(onChanged);
  const report = () =>
    navigation.navigate('CommunityReport', {kind: 'handle', subjectId: person.id, name: nameOf(person, t)});

  const buttons = {
    none: [{label: t('friends.add'), onPress: add}],
    incoming: [
      {label: t('friends.accept'), onPress: accept},
      {label: t('friends.decline'), kind: 'outlined', onPress: decline},
    ],
    outgoing: [{label: t('friends.withdraw'), kind: 'outlined', onPress: withdraw}],
  };
  const actions = [
    list === 'friends' && {label: t('friends.remove'), icon: 'account-minus-outline', onPress: remove},
    {label: t('community.block.action'), icon: 'cancel', onPress: () => block(person)},
    person.handle && {label: t('community.report.title'), icon: 'flag-outline', onPress: report},
  ];

  return (
    <PersonCard person={person} buttons={buttons[list]} actions={actions}>
      {children}
    </PersonCard>
  );
}
