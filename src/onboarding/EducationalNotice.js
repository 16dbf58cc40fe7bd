import {useTranslation} from 'react-i18next';
import {Card} from '../components/Card.js';
import {Icon} from '../components/Icon.js';
import {Column, Row} from '../components/Layout.js';
import {Text} from '../components/Text.js';

const POINTS = [
  {id: 'educational', icon: 'school-outline'},
  {id: 'verify', icon: 'check-all'},
  {id: 'content', icon: 'text-box-search-outline'},
];

export function EducationalNotice() {
  const {t} = useTranslation();
  return POINTS.map(({id, icon}) => (
    <Card key={id}>
      <Row gap={12}>
        <Icon name={icon} tone="action" />
        <Column fill>
          <Text role="heading" variant="strong">
            {t(`educationalNotice.${id}.title`)}
          </Text>
        </Column>
      </Row>
      <Text tone="muted">{t(`educationalNotice.${id}.text`)}</Text>
    </Card>
  ));
}
