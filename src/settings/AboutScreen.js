import {useTranslation} from 'react-i18next';
import manifest from '../../package.json' with {type: 'json'};
import {Screen} from '../components/Screen.js';
import {Section} from '../components/Section.js';
import {Text} from '../components/Text.js';
import {Brand} from '../onboarding/Brand.js';
import {EducationalNotice} from '../onboarding/EducationalNotice.js';

export function AboutScreen() {
  const {t} = useTranslation();
  return (
    <Screen>
      <Brand caption={t('about.version', {version: manifest.version})} />
      <EducationalNotice />
      <Section title={t('about.credits')}>
        <Text variant="small" tone="muted">
          {t('about.font')}
        </Text>
      </Section>
    </Screen>
  );
}
