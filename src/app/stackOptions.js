import {useTranslation} from 'react-i18next';
import {IconButton} from '../components/IconButton.js';

function BackButton({onPress}) {
  const {t} = useTranslation();
  return <IconButton icon="arrow-left" label={t('common.goBack')} onPress={onPress} />;
}

function renderBackButton({canGoBack, onPress}) {
  return canGoBack ? <BackButton onPress={onPress} /> : null;
}

export function stackOptions(theme) {
  return {
    cardStyle: {flex: 1},
    headerMode: 'screen',
    headerLeft: renderBackButton,
    headerShadowVisible: false,
    headerTitleAlign: 'left',
    headerTitleStyle: theme.type.title,
  };
}
