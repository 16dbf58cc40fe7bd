import {StyleSheet} from 'react-native';
import {Card} from '../components/Card.js';
import {Column, Row} from '../components/Layout.js';
import {Screen} from '../components/Screen.js';
import {Section} from '../components/Section.js';
import {Text} from '../components/Text.js';

function Points({points, numbered}) {
  return points.map((point, index) => (
    <Row key={point} style={styles.point}>
      {points.length > 1 && (
        <Text variant="strong" tone="action">
          {numbered ? `${index + 1}.` : '•'}
        </Text>
      )}
      <Column fill>
        <Text>{point}</Text>
      </Column>
    </Row>
  ));
}

/** A page of either reference. */
export function Topic({topic, source}) {
  return (
    <Screen>
      <Text variant="heading">{topic.name}</Text>
      <Text>{topic.summary}</Text>
      {topic.sections.map(({title, points, numbered}) => (
        <Section key={title} title={title}>
          <Card>
            <Points points={points} numbered={numbered} />
          </Card>
        </Section>
      ))}
      <Text variant="small" tone="muted">
        {source}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  point: {alignItems: 'flex-start'},
});
