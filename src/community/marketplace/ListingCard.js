import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {formatDate} from '../../../common/time.js';
import {Badge} from '../../components/Badge.js';
import {Card} from '../../components/Card.js';
import {Icon} from '../../components/Icon.js';
import {Column, Row} from '../../components/Layout.js';
import {Text} from '../../components/Text.js';
import {nameOf} from '../describe.js';
import {categoryOf, priceOf} from './describeListing.js';

export function ListingCard({listing}) {
  const {t} = useTranslation();
  const {tones} = useTheme();
  const navigation = useNavigation();
  const category = categoryOf(listing, t);

  return (
    <Card onPress={() => navigation.navigate('Listing', {id: listing.id})}>
      <Row gap={12}>
        <View style={[styles.picture, {backgroundColor: tones.action.ground}]}>
          <Icon name={category.icon} label={category.label} size={32} tone="action" />
        </View>
        <Column fill gap={0}>
          <Row wrap>
            <Text variant="title">{priceOf(listing, t)}</Text>
            {listing.status === 'sold' && <Badge tone="good" icon="check" label={t('marketplace.sold')} />}
          </Row>
          <Text>{listing.title}</Text>
          <Row wrap spread gap={0}>
            <Text variant="small" tone="muted" style={styles.seller}>
              {nameOf(listing.seller, t)}
            </Text>
            <Text variant="small" tone="muted">
              {formatDate(listing.createdAt)}
            </Text>
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  picture: {borderRadius: 12, padding: 12},
  seller: {maxWidth: '100%', paddingRight: 8},
});
