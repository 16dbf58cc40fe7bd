import {useTranslation} from 'react-i18next';
import {Icon} from '../components/Icon.js';
import {Row} from '../components/Layout.js';
import {Text} from '../components/Text.js';

export function Verdict({isRight}) {
  const {t} = useTranslation();
  const tone = isRight ? 'good' : 'caution';
  return (
    <Row role="alert">
      <Icon name={isRight ? 'check-circle' : 'close-circle'} tone={tone} />
      <Text variant="title" tone={tone}>
        {t(isRight ? 'study.correct' : 'study.incorrect')}
      </Text>
    </Row>
  );
}
