import {useTranslation} from 'react-i18next';
import {Icon} from './Icon.js';
import {IconButton} from './IconButton.js';
import {TextBox} from './TextBox.js';

export function SearchField({label, value, onChangeText, ...props}) {
  const {t} = useTranslation();
  return (
    <TextBox
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      returnKeyType="search"
      start={<Icon name="magnify" tone="muted" />}
      end={
        value !== '' && (
          <IconButton icon="close" tone="muted" label={t('common.clearSearch')} onPress={() => onChangeText('')} />
        )
      }
      {...props}
    />
  );
}
