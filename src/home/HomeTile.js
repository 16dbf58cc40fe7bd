import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {Badge} from '../components/Badge.js';
import {Card} from '../components/Card.js';
import {Icon} from '../components/Icon.js';
import {Column, Row} from '../components/Layout.js';
import {Text} from '../components/Text.js';

export function HomeTile({tile, isLocked, onPress}) {
  const {t} = useTranslation();
  const {tones} = useTheme();
  return (
    <Card
      aria-label={tile.title}
      accessibilityHint={isLocked ? t('home.lockedHint') : tile.detail}
      onPress={onPress}
      style={styles.tile}
    >
      <Row spread gap={0} style={styles.top}>
        <View style={[styles.icon, {backgroundColor: tones.action.ground}]}>
          <Icon name={tile.icon} size={28} tone="action" />
        </View>
        {isLocked && <Badge icon="lock-outline" label={t('home.locked')} />}
      </Row>
      <Column gap={0}>
        <Text variant="strong">{tile.title}</Text>
        <Text variant="small" tone="muted">
          {tile.detail}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {flexGrow: 1, justifyContent: 'flex-start', gap: 12, padding: 12},
  top: {alignItems: 'flex-start'},
  icon: {borderRadius: 12, padding: 10},
});
