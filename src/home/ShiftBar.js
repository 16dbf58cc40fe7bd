import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ActionBar} from '../components/ActionBar.js';
import {useSheetIds} from '../patients/useSheets.js';

/** Pinned under Home during a shift, when the glance may push the Code Cards tile out of sight. */
export function ShiftBar() {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const hasSheets = useSheetIds().length > 0;
  const action = (icon, label, screen) => ({icon, label, onPress: () => navigate(screen)});

  return (
    <ActionBar
      actions={[
        action('heart-flash', t('home.codeCards'), 'CodeCards'),
        hasSheets && action('format-list-checks', t('toChart.title'), 'ToChartPatients'),
        hasSheets && action('account-voice', t('report.give'), 'Report'),
      ]}
    />
  );
}
