import {useTranslation} from 'react-i18next';
import {formatDate, formatTime} from '../../../common/time.js';
import {MessageScreen} from '../../components/MessageScreen.js';
import {Screen} from '../../components/Screen.js';
import {Text} from '../../components/Text.js';
import {useRecord} from '../../storage/useStores.js';
import {EducationalBanner} from '../EducationalBanner.js';
import {Alternates} from '../result/Alternates.js';
import {Measurements} from '../result/Measurements.js';
import {Verdict} from '../result/Verdict.js';

export function SavedRhythmScreen({route}) {
  const {t} = useTranslation();
  const record = useRecord('rhythmResults', route.params.id);
  if (!record) {
    return <MessageScreen icon="history" text={t('rhythm.history.gone')} />;
  }

  const when = {date: formatDate(record.capturedAt), time: formatTime(record.capturedAt)};
  return (
    <Screen header={<EducationalBanner />}>
      <Verdict record={record} />
      <Measurements record={record} />
      <Alternates record={record} />
      <Text variant="small" tone="muted">
        {t(record.onDevice ? 'rhythm.history.readOnPhone' : 'rhythm.history.readOnServer', when)}
      </Text>
    </Screen>
  );
}
