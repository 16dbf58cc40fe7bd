import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {MessageScreen} from '../components/MessageScreen.js';

export function HandleNeeded({title, text}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const action = {label: t('community.handle.pick'), onPress: () => navigation.navigate('Handle')};
  return <MessageScreen icon="at" title={title} text={text} action={action} />;
}
