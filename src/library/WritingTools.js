import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ListCard} from '../components/ListCard.js';
import {ListRow} from '../components/ListRow.js';

export function WritingTools() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <ListCard>
      <ListRow
        icon="clipboard-check-outline"
        {...t('library.carePlans', {returnObjects: true})}
        onPress={() => navigation.navigate('CarePlans')}
      />
      <ListRow
        icon="note-edit-outline"
        {...t('library.notes', {returnObjects: true})}
        onPress={() => navigation.navigate('Notes')}
      />
    </ListCard>
  );
}
