import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';
import {formatNumber} from '../../../common/formatDose.js';
import {Button} from '../../components/Button.js';
import {IconButton} from '../../components/IconButton.js';
import {Row} from '../../components/Layout.js';

export function StepButtons({drip, step, canStepDown, onStep, onChangeStep, onType}) {
  const {t} = useTranslation();
  const {tones} = useTheme();
  const drug = drip.drugName;
  const key = [styles.key, {backgroundColor: tones.action.ground}];

  return (
    <Row gap={4}>
      <IconButton
        icon="minus"
        label={t('drips.step.down', {drug})}
        disabled={!canStepDown}
        style={key}
        onPress={() => onStep(-1)}
      />
      <Button
        kind="text"
        label={step ? t('drips.step.size', {step: formatNumber(step)}) : t('drips.step.unset')}
        style={styles.size}
        onPress={onChangeStep}
      />
      <IconButton icon="plus" label={t('drips.step.up', {drug})} style={key} onPress={() => onStep(1)} />
      <IconButton icon="keyboard-outline" label={t('drips.type', {drug})} onPress={onType} />
    </Row>
  );
}

const styles = StyleSheet.create({
  key: {flexGrow: 1, alignItems: 'center', borderRadius: 12},
  size: {flexShrink: 1, paddingHorizontal: 6},
});
