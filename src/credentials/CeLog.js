import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {formatDate} from '../../common/time.js';
import {Button} from '../components/Button.js';
import {Card} from '../components/Card.js';
import {DamagedNotice} from '../components/DamagedNotice.js';
import {EmptyState} from '../components/EmptyState.js';
import {Column, Row} from '../components/Layout.js';
import {ListScreen} from '../components/ListScreen.js';
import {RecordCard} from '../components/RecordCard.js';
import {Text} from '../components/Text.js';
import {useRecords} from '../storage/useStores.js';
import {oldestFirst} from './ceHours.js';
import {CeProgress} from './CeProgress.js';
import {soonestFirst} from './expiry.js';
import {useCeExport} from './useCeExport.js';
import {credentialName} from './wording.js';

function CourseCard({course}) {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {id, title, provider, hours, date} = course;
  const edit = {label: t('common.edit'), icon: 'pencil-outline', onPress: () => navigate('Course', {id})};
  return (
    <RecordCard kind="ceEntries" record={course} name={title} onPress={edit.onPress} actions={[edit]}>
      <Text variant="strong">{title}</Text>
      <Text variant="small" tone="muted">
        {[t('credentials.ce.hours', {count: hours}), formatDate(date), provider].filter(Boolean).join(' · ')}
      </Text>
    </RecordCard>
  );
}

function renderCard({item: course}) {
  return <CourseCard course={course} />;
}

export function CeLog({header}) {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const courses = oldestFirst(useRecords('ceEntries')).reverse();
  const licenses = soonestFirst(useRecords('licenses'));
  const {exportCsv, exportPdf} = useCeExport();

  return (
    <ListScreen
      header={header}
      data={courses}
      renderItem={renderCard}
      ListHeaderComponent={
        <Column gap={12}>
          <DamagedNotice kind="ceEntries" />
          {licenses.map((license) => (
            <Card key={license.id}>
              <Column gap={0}>
                <Text variant="title">{credentialName(license, t)}</Text>
                <CeProgress license={license} />
              </Column>
            </Card>
          ))}
          {courses.length > 0 && (
            <Row wrap>
              <Button kind="outlined" label={t('credentials.export.pdf')} onPress={exportPdf} />
              <Button kind="outlined" label={t('credentials.export.csv')} onPress={exportCsv} />
            </Row>
          )}
        </Column>
      }
      ListEmptyComponent={<EmptyState icon="school-outline" text={t('credentials.ce.empty')} />}
      add={{label: t('credentials.addCourse'), onPress: () => navigate('Course')}}
    />
  );
}
