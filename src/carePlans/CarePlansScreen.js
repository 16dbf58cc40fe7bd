import {useTranslation} from 'react-i18next';
import {DraftList} from '../components/DraftList.js';
import {EmptyState} from '../components/EmptyState.js';
import {PLAN_PARTS, writtenLines} from './carePlan.js';

export function CarePlansScreen({navigation}) {
  const {t} = useTranslation();

  function describePlan(plan) {
    const counts = PLAN_PARTS.map((part) => t(`carePlans.${part}.count`, {count: writtenLines(plan[part]).length}));
    return {name: plan.diagnosis.trim() || t('carePlans.untitled'), detail: counts.join(' · ')};
  }

  return (
    <DraftList
      kind="carePlans"
      describe={describePlan}
      onOpen={({id}) => navigation.navigate('CarePlan', {planId: id})}
      ListEmptyComponent={<EmptyState icon="clipboard-check-outline" text={t('carePlans.empty')} />}
      add={{label: t('carePlans.new'), onPress: () => navigation.navigate('NursingProblems')}}
    />
  );
}
