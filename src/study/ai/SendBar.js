import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {Button} from '../../components/Button.js';
import {Field} from '../../components/Field.js';
import {Text} from '../../components/Text.js';

/** Shows exactly what will leave the phone, right above the button that sends it. */
export function SendBar({label, outgoing, onSend}) {
  const {t} = useTranslation();
  const [hasTried, setHasTried] = useState(false);
  const {topic, dropped = [], error} = outgoing;
  const whyEmpty = dropped.length > 0 ? 'study.topic.nothingLeft' : 'study.topic.needed';
  const refusal = error ?? (hasTried && !topic && whyEmpty);

  return (
    <>
      {(Boolean(topic) || dropped.length > 0) && (
        <ScrollView style={styles.preview}>
          {Boolean(topic) && (
            <>
              <Text variant="label" tone="muted">
                {t('study.topic.willSend')}
              </Text>
              <Text variant="strong">{topic}</Text>
            </>
          )}
          {dropped.length > 0 && (
            <Text variant="small" tone="muted">
              {t('study.topic.dropped', {words: dropped.join(', ')})}
            </Text>
          )}
        </ScrollView>
      )}
      {refusal && <Field error={t(refusal, outgoing)} />}
      <Button label={label} onPress={topic ? onSend : () => setHasTried(true)} />
    </>
  );
}

const styles = StyleSheet.create({
  // A long topic scrolls, so that the field stays in view above the keyboard.
  preview: {maxHeight: 110},
});
