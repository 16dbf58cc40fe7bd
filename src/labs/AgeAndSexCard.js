import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {parseAge} from '../../common/age.js';
import {toFieldText} from '../../common/typedNumber.js';
import {AgeField} from '../components/AgeField.js';
import {Card} from '../components/Card.js';
import {Dialog} from '../components/Dialog.js';
import {Icon} from '../components/Icon.js';
import {ListRow} from '../components/ListRow.js';
import {SexChoice} from '../components/SexChoice.js';
import {missingDetailNotice} from './limits.js';
import {useAgeAndSex} from './useAgeAndSex.js';

function AgeAndSexDialog({patient, onSet, onClose}) {
  const {t} = useTranslation();
  const [ageEntry, setAgeEntry] = useState({text: toFieldText(patient.age?.value), unit: patient.age?.unit ?? 'years'});
  const [sex, setSex] = useState(patient.sex);

  function set() {
    const {age, error} = parseAge(ageEntry.text, ageEntry.unit);
    if (!error) {
      onSet({age, sex});
      onClose();
    }
  }

  return (
    <Dialog title={t('labs.patient.title')} confirmLabel={t('common.set')} onConfirm={set} onCancel={onClose}>
      <AgeField entry={ageEntry} onChange={setAgeEntry} />
      <SexChoice value={sex} onChange={setSex} />
    </Dialog>
  );
}

/** Says whose ranges are showing, and lets her change that. */
export function AgeAndSexCard() {
  const {t} = useTranslation();
  const [patient, setPatient] = useAgeAndSex();
  const [isEditing, setIsEditing] = useState(false);
  const age = patient.age ? t(`labs.age.${patient.age.unit}`, {count: patient.age.value}) : t('labs.patient.adult');
  const sex = patient.sex ? t(`patient.sex.${patient.sex}`) : t('labs.patient.eitherSex');
  const notice = missingDetailNotice(patient);

  return (
    <Card flush tone="action">
      <ListRow
        title={patient.age || patient.sex ? `${age} · ${sex}` : t('labs.patient.title')}
        detail={notice && t(notice)}
        end={<Icon name="pencil-outline" tone="action" label={t('common.edit')} />}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <AgeAndSexDialog patient={patient} onSet={setPatient} onClose={() => setIsEditing(false)} />}
    </Card>
  );
}
