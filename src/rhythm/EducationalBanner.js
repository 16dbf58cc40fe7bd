import {useTranslation} from 'react-i18next';
import {Notice} from '../components/Notice.js';

export function EducationalBanner() {
  const {t} = useTranslation();
  return <Notice icon="school-outline" text={t('rhythm.educational')} />;
}
