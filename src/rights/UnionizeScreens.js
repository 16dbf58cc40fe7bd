import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import contacts from '../../json/unionContacts.json' with {type: 'json'};
import topics from '../../json/unionTopics.json' with {type: 'json'};
import {Icon} from '../components/Icon.js';
import {ListCard} from '../components/ListCard.js';
import {ListRow} from '../components/ListRow.js';
import {Notice} from '../components/Notice.js';
import {Screen} from '../components/Screen.js';
import {Section} from '../components/Section.js';
import {useSnackbar} from '../components/Snackbar.js';
import {Text} from '../components/Text.js';
import {Topic} from './Topic.js';

function ContactRow({contact: {name, detail, url}}) {
  const {t} = useTranslation();
  const showSnackbar = useSnackbar();
  return (
    <ListRow
      role="link"
      title={name}
      detail={detail}
      end={<Icon name={url.startsWith('tel:') ? 'phone-outline' : 'open-in-new'} tone="action" />}
      onPress={() => Linking.openURL(url).catch(() => showSnackbar(t('unionize.cannotOpen', {url})))}
    />
  );
}

export function UnionizeScreen({navigation}) {
  const {t} = useTranslation();
  return (
    <Screen>
      <Notice tone="action" icon="eye-off-outline" text={t('unionize.private')} />
      <ListCard>
        {topics.map(({id, name, icon}) => (
          <ListRow
            key={id}
            icon={icon}
            title={name}
            onPress={() => navigation.navigate('UnionizeTopic', {topicId: id})}
          />
        ))}
      </ListCard>
      {Object.entries(contacts).map(([group, list]) => (
        <Section key={group} title={t(`unionize.${group}`)}>
          <ListCard>
            {list.map((contact) => (
              <ContactRow key={contact.url} contact={contact} />
            ))}
          </ListCard>
        </Section>
      ))}
      <Text variant="small" tone="muted">
        {t('unionize.independent')}
      </Text>
    </Screen>
  );
}

export function UnionizeTopicScreen({route}) {
  const {t} = useTranslation();
  return <Topic topic={topics.find(({id}) => id === route.params.topicId)} source={t('unionize.source')} />;
}
