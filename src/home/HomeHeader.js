import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {IconButton} from '../components/IconButton.js';
import {Column, Row} from '../components/Layout.js';
import {Text} from '../components/Text.js';
import {findRole} from '../onboarding/roles.js';
import {useSettings} from '../storage/useSettings.js';

export function HomeHeader() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const role = findRole(useSettings().role);

  return (
    <Row gap={0} style={styles.header}>
      <Column fill gap={0}>
        <Text variant="heading">{t('brand.name')}</Text>
        <Text variant="small" tone="muted" numberOfLines={1}>
          {role?.name}
        </Text>
      </Column>
      <IconButton
        icon="view-dashboard-edit-outline"
        label={t('home.edit.title')}
        onPress={() => navigation.navigate('EditHome')}
      />
      <IconButton icon="cog-outline" label={t('settings.title')} onPress={() => navigation.navigate('Settings')} />
    </Row>
  );
}

const styles = StyleSheet.create({
  // The last icon, not its touch target, lines up with the tiles.
  header: {marginRight: -12, paddingTop: 12},
});
