import {useTranslation} from 'react-i18next';
import {EmptyState} from '../components/EmptyState.js';

export function NoMatch({result, kind, onSearchAll}) {
  const {t} = useTranslation();
  if (result.error) {
    return <EmptyState icon="magnify" text={t(result.error, result)} />;
  }
  return (
    <EmptyState
      icon="magnify"
      title={t('library.noMatch.title')}
      text={t(kind === 'pill' ? 'library.noMatch.pill' : 'library.noMatch.text')}
      action={kind && {label: t('library.noMatch.searchAll'), onPress: onSearchAll}}
    />
  );
}
