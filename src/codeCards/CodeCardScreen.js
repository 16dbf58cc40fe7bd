import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AlarmBanner} from '../alarms/AlarmBanner.js';
import {Badge} from '../components/Badge.js';
import {Button} from '../components/Button.js';
import {IconButton} from '../components/IconButton.js';
import {Row} from '../components/Layout.js';
import {Screen} from '../components/Screen.js';
import {Section} from '../components/Section.js';
import {Text} from '../components/Text.js';
import {TitleBar} from '../components/TitleBar.js';
import {useScrollToTop} from '../components/useScrollToTop.js';
import {AllSteps} from './AllSteps.js';
import {ArrestClocks} from './ArrestClocks.js';
import {CardControls} from './CardControls.js';
import {currentStep, hasStarted, isRunning, startCode} from './code.js';
import {EventTiles} from './EventTiles.js';
import {LeftRunningNotice} from './LeftRunningNotice.js';
import {LiveLog} from './LiveLog.js';
import {loadCard} from './loadCard.js';
import {OneStep} from './OneStep.js';
import {StepTimers} from './StepTimers.js';
import {UnsavedCode} from './UnsavedCode.js';
import {useCode} from './useCode.js';
import {useKeepAwake} from './useKeepAwake.js';
import {useRoomToPin} from './useRoomToPin.js';

/** An arrest card's title says who it is for, which leaves this room for its clocks. */
function CardHeader({card, code, change, audience}) {
  const {t} = useTranslation();
  if (!card.isArrest) {
    return (
      <Row>
        <Badge icon="account-outline" label={t(`codeCards.audience.${audience}`)} />
      </Row>
    );
  }
  if (!hasStarted(code)) {
    return <Button icon="timer-play-outline" label={t('codeCards.start')} onPress={() => change(startCode)} />;
  }
  return isRunning(code) && <ArrestClocks card={card} code={code} />;
}

function CodeCard({card, patient}) {
  const {t} = useTranslation();
  const {code, change, isUnsaved, retrySave, startOver} = useCode(card, patient);
  const [showsAll, setShowsAll] = useState(false);
  const step = currentStep(card, code);
  const parts = {card, code, change};
  const canPin = useRoomToPin();
  const isInArrest = card.isArrest && isRunning(code);
  const mainTiles = isInArrest && <EventTiles events={card.pinnedEvents} code={code} change={change} />;
  const header = <CardHeader {...parts} audience={(!showsAll && step.audience) || card.audience} />;
  const scroller = useScrollToTop(showsAll ? card : step);
  useKeepAwake();

  return (
    <Screen
      ref={scroller}
      header={canPin && header}
      footer={
        <>
          {canPin && mainTiles}
          <CardControls {...parts} showsAll={showsAll} onShowOne={() => setShowsAll(false)} />
        </>
      }
    >
      <TitleBar title={card.title}>
        <IconButton
          icon="format-list-numbered"
          label={t('codeCards.allSteps')}
          onPress={() => setShowsAll(!showsAll)}
        />
      </TitleBar>
      {!canPin && !isInArrest && header}
      {isRunning(code) && <LeftRunningNotice code={code} onStartOver={startOver} />}
      {showsAll ? <AllSteps {...parts} /> : <OneStep {...parts} />}
      {!canPin && isInArrest && (
        <>
          {header}
          {mainTiles}
        </>
      )}
      {isUnsaved && <UnsavedCode code={code} onRetry={retrySave} />}
      {isRunning(code) && <AlarmBanner always />}
      {code.endedAt === null && (
        <>
          <StepTimers {...parts} />
          <Section title={t('codeCards.log.tapToLog')}>
            <EventTiles events={card.events} code={code} change={change} />
          </Section>
        </>
      )}
      {hasStarted(code) && <LiveLog code={code} change={change} />}
      <Text variant="small" tone="muted">
        {t('codeCards.follows', {guideline: card.guideline})}
      </Text>
    </Screen>
  );
}

export function CodeCardScreen({route}) {
  const {cardId, patient} = route.params;
  return <CodeCard key={cardId} card={loadCard(cardId)} patient={patient} />;
}
