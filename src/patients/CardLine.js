import {useTranslation} from 'react-i18next';
import {Text} from '../components/Text.js';
import {valueTone} from './cardRows.js';

/** One of the `CARD_ROWS`, as she wrote it. */
export function CardLine({slot, rowKey}) {
  const {t} = useTranslation();
  const value = slot.values[rowKey];
  return (
    <Text tone="muted">
      {t(`brainSheet.card.${rowKey}`)}{' '}
      <Text variant={value ? 'strong' : 'body'} tone={valueTone(rowKey, value)}>
        {value || t('common.notEntered')}
      </Text>
    </Text>
  );
}
