import {useTranslation} from 'react-i18next';
import tiles from '../../json/tiles.json' with {type: 'json'};
import {Icon} from '../components/Icon.js';
import {Column, Row} from '../components/Layout.js';
import {Text} from '../components/Text.js';

const PAID_TILES = tiles.filter((tile) => tile.paid);

export function PaidTools() {
  const {t} = useTranslation();
  const sync = {id: 'sync', icon: 'sync', ...t('billing.sync', {returnObjects: true})};
  return (
    <Column>
      {[...PAID_TILES, sync].map((tile) => (
        <Row key={tile.id} gap={12}>
          <Icon name={tile.icon} tone="action" />
          <Column fill gap={0}>
            <Text variant="strong">{tile.title}</Text>
            <Text variant="small" tone="muted">
              {tile.detail}
            </Text>
          </Column>
        </Row>
      ))}
    </Column>
  );
}
