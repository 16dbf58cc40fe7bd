import {useTranslation} from 'react-i18next';
import {IconButton} from '../components/IconButton.js';
import {ListRow} from '../components/ListRow.js';
import {useCopy} from '../components/useCopy.js';

export function CopyRow({text, ...props}) {
  const {t} = useTranslation();
  const copy = useCopy();
  const label = t('community.buttonFor', {label: t('common.copy'), name: text});
  return (
    <ListRow
      title={text}
      end={<IconButton icon="content-copy" label={label} onPress={() => copy(text)} />}
      {...props}
    />
  );
}
