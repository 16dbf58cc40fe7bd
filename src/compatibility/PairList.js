import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {keepUnitsAttached} from '../../common/formatDose.js';
import {Badge} from '../components/Badge.js';
import {Row} from '../components/Layout.js';
import {ListCard} from '../components/ListCard.js';
import {Section} from '../components/Section.js';
import {Text} from '../components/Text.js';
import {Touchable} from '../components/Touchable.js';
import {conditionsText, pairName, verdictAdvice, verdictLook} from './wording.js';

function PairRow({finding, onPress}) {
  const {t} = useTranslation();
  const conditions = conditionsText(finding, t);
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Text variant="strong">{pairName(finding, t)}</Text>
      <Row>
        <Badge {...verdictLook([finding])} label={verdictAdvice(finding, t)} />
      </Row>
      {conditions !== '' && <Text variant="small">{keepUnitsAttached(conditions)}</Text>}
    </Touchable>
  );
}

/** The matrix in words, with room for the limits that a cell can only hint at. */
export function PairList({findings, onOpen}) {
  const {t} = useTranslation();
  return (
    <Section title={t('compatibility.pairs')}>
      <ListCard>
        {findings.map((finding, index) => (
          <PairRow key={index} finding={finding} onPress={() => onOpen(finding)} />
        ))}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {gap: 4, paddingHorizontal: 16, paddingVertical: 12},
});
