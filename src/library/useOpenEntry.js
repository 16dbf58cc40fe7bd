import {useNavigation} from '@react-navigation/native';
import {useRecents} from '../storage/useRecents.js';

export function useOpenEntry() {
  const navigation = useNavigation();
  const [, remember] = useRecents('library');

  return function openEntry({id}) {
    navigation.navigate('LibraryEntry', {entryId: id});
    remember(id);
  };
}
