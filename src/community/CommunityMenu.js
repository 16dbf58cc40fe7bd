import {useTranslation} from 'react-i18next';
import {ActionMenu} from '../components/ActionMenu.js';

/** The title bar's menu in both tools. `actions` go above the ones that they share. */
export function CommunityMenu({navigation, onRefresh, actions = []}) {
  const {t} = useTranslation();
  return (
    <ActionMenu
      label={t('community.menu')}
      actions={[
        ...actions,
        {label: t('community.refresh'), icon: 'refresh', onPress: onRefresh},
        {label: t('community.blocked.title'), icon: 'cancel', onPress: () => navigation.navigate('BlockedPeople')},
        {
          label: t('community.rules.title'),
          icon: 'shield-check-outline',
          onPress: () => navigation.navigate('CommunityRules'),
        },
      ]}
    />
  );
}
