import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card.js';
import {EmptyState} from '../../components/EmptyState.js';
import {ListScreen} from '../../components/ListScreen.js';
import {useSlots} from '../../patients/useSlots.js';
import {GlanceRow} from './GlanceRow.js';
import {useGlance} from './useGlance.js';

/** The whole of the glance, for when Home has no room for it. */
export function GlanceScreen() {
  const {t} = useTranslation();
  const items = useGlance(useSlots());
  return (
    <ListScreen
      gap={8}
      data={items}
      renderItem={({item}) => (
        <Card flush>
          <GlanceRow {...item} />
        </Card>
      )}
      ListEmptyComponent={<EmptyState icon="check" text={t('home.glance.nothing')} />}
    />
  );
}
