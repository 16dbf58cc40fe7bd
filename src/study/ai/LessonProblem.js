import {useTranslation} from 'react-i18next';
import {DAILY_LIMIT} from '../../../common/study/limits.js';
import {ServerState} from '../../api/ServerState.js';
import {Button} from '../../components/Button.js';
import {EmptyState} from '../../components/EmptyState.js';
import {Screen} from '../../components/Screen.js';

export function LessonProblem({problem, onRetry, onChangeTopic}) {
  const {t, i18n} = useTranslation();
  const wording = `study.problems.${problem.code}`;
  const canRetry = problem.code !== 'dailyLimit';

  return (
    <Screen footer={canRetry && <Button kind="outlined" label={t('study.changeTopic')} onPress={onChangeTopic} />}>
      {i18n.exists(`${wording}.title`) ? (
        <EmptyState
          icon={canRetry ? 'cloud-alert-outline' : 'timer-sand'}
          title={t(`${wording}.title`)}
          text={t(`${wording}.text`, {limit: DAILY_LIMIT})}
          action={canRetry && {label: t('common.retry'), onPress: onRetry}}
        />
      ) : (
        <ServerState error={problem.error} onRetry={onRetry} />
      )}
    </Screen>
  );
}
