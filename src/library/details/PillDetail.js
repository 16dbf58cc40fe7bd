import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card.js';
import {Column, Row} from '../../components/Layout.js';
import {Notice} from '../../components/Notice.js';
import {Text} from '../../components/Text.js';
import {PillDrawing} from '../PillDrawing.js';
import {describeLook} from '../pillLooks.js';
import {Source} from './Source.js';

export function PillDetail({entry}) {
  const {t} = useTranslation();
  return (
    <>
      <Text role="heading" variant="title">
        {entry.body}
      </Text>
      <Card>
        <Row gap={16}>
          <PillDrawing pill={entry} width={96} />
          <Column fill gap={2}>
            <Text variant="label" tone="muted">
              {t('library.pill.imprint')}
            </Text>
            <Text variant="title">{entry.key}</Text>
            <Text>{describeLook(entry, t)}</Text>
          </Column>
        </Row>
      </Card>
      <Notice tone="caution" {...t('library.pill.confirm', {returnObjects: true})} />
      <Source source={entry.label ? t('library.pill.source', {setId: entry.label}) : t('library.pill.noLabel')} />
    </>
  );
}
