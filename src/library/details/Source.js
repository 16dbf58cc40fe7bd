import {useTranslation} from 'react-i18next';
import {Text} from '../../components/Text.js';

export function Source({source}) {
  const {t} = useTranslation();
  return (
    <Text variant="small" tone="muted">
      {source ? t('library.source', {source}) : t('library.noSource')}
    </Text>
  );
}
