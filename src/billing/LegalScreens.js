import {useTranslation} from 'react-i18next';
import appConfig from '../../app.json' with {type: 'json'};
import {Screen} from '../components/Screen.js';
import {Section} from '../components/Section.js';
import {Text} from '../components/Text.js';

function LegalPage({page}) {
  const {t} = useTranslation();
  return (
    <Screen>
      {t(`legal.${page}.sections`, {returnObjects: true}).map(({title, text}) => (
        <Section key={title} title={title}>
          <Text>{text}</Text>
        </Section>
      ))}
      <Section title={t('legal.contact')}>
        <Text selectable>{appConfig.supportEmail}</Text>
      </Section>
    </Screen>
  );
}

export function TermsScreen() {
  return <LegalPage page="terms" />;
}

export function PrivacyScreen() {
  return <LegalPage page="privacy" />;
}
