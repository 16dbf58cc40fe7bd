import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {durationOf, pointAt} from '../../../common/rhythm/overlay.js';
import {Card} from '../../components/Card.js';
import {IconButton} from '../../components/IconButton.js';
import {Column, Row} from '../../components/Layout.js';
import {Section} from '../../components/Section.js';
import {SegmentedControl} from '../../components/SegmentedControl.js';
import {Text} from '../../components/Text.js';
import {CaliperButtons, CaliperSpan} from './CaliperControls.js';
import {moveLeg, openCalipers} from './calipers.js';
import {CaliperStrip} from './CaliperStrip.js';
import {levelView} from './levelView.js';
import {MarkedStrip} from './MarkedStrip.js';
import {useStripScroll} from './useStripScroll.js';
import {WholeStrip} from './WholeStrip.js';

const TABS = ['marks', 'calipers'];

function Legend() {
  const {t} = useTranslation();
  return (
    <Column fill>
      <Text variant="small" tone="muted" align="center">
        {t('rhythm.strip.legend')}
      </Text>
    </Column>
  );
}

/** Her own photo, enlarged, under either the reader's marks or her calipers. */
export function StripCheck({photo, result}) {
  const {t} = useTranslation();
  const view = useMemo(() => levelView(result), [result]);
  const {page, reveal, scrollProps} = useStripScroll();
  const [tab, setTab] = useState('marks');
  const [calipers, setCalipers] = useState(() => openCalipers(result));
  const strip = {photo, result, view};
  const length = {seconds: durationOf(result).toFixed(1), speed: result.paperSpeed};

  function move(leg, seconds) {
    setCalipers((before) => moveLeg(before, leg, seconds, result));
  }

  function moveAndReveal(leg, seconds) {
    move(leg, seconds);
    reveal(view.toView(pointAt(result, seconds)).x);
  }

  return (
    <Section title={t(result.paperSpeed ? 'rhythm.strip.paperTitle' : 'rhythm.strip.monitorTitle', length)}>
      <WholeStrip {...strip} />
      <SegmentedControl
        label={t('rhythm.strip.show')}
        options={TABS.map((value) => ({value, label: t(`rhythm.strip.tabs.${value}`)}))}
        value={tab}
        onChange={setTab}
      />
      <Card flush style={styles.window}>
        <ScrollView horizontal {...scrollProps}>
          {tab === 'marks' ? <MarkedStrip {...strip} /> : <CaliperStrip {...strip} calipers={calipers} onMove={move} />}
        </ScrollView>
        <Row gap={0}>
          <IconButton icon="arrow-left" label={t('rhythm.strip.earlier')} onPress={() => page(-1)} />
          {tab === 'marks' ? <Legend /> : <CaliperSpan calipers={calipers} />}
          <IconButton icon="arrow-right" label={t('rhythm.strip.later')} onPress={() => page(1)} />
        </Row>
      </Card>
      {tab === 'calipers' && <CaliperButtons calipers={calipers} onMove={moveAndReveal} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  window: {overflow: 'hidden', paddingBottom: 4},
});
