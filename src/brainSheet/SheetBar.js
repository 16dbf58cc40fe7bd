import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionBar} from '../components/ActionBar.js';

/** What she adds most often, a tap away from anywhere on a long sheet. */
export const SheetBar = memo(function SheetBar({slotId, rows}) {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const hasRow = (kind) => rows.some((row) => row.kind === kind);

  function action(name, icon, screen) {
    const {short, full} = t(`brainSheet.bar.${name}`, {returnObjects: true});
    return {icon, label: short, 'aria-label': full, onPress: () => navigate(screen, {slotId})};
  }

  return (
    <ActionBar
      actions={[
        action('dose', 'alarm-plus', 'DoseForm'),
        hasRow('drip') && action('drip', 'water-plus-outline', 'SheetDrip'),
        hasRow('lab') && action('lab', 'flask-plus-outline', 'SheetLabs'),
        action('note', 'note-plus-outline', 'QuickNote'),
        action('calculator', 'calculator-variant-outline', 'Calculators'),
      ]}
    />
  );
});
