import {useEntitlement} from '../billing/useAccess.js';
import {useAnalytes} from '../labs/useAnalytes.js';
import {isSheet} from '../patients/isSheet.js';
import {useLoggedDosesOf} from '../patients/useLoggedDosesOf.js';
import {useStores} from '../storage/useStores.js';
import {chartItems, uncharted} from './chartItems.js';

export function useChartItems(slot) {
  return chartItems(slot, {doses: useLoggedDosesOf(slot.id), analytes: useAnalytes()});
}

export function useLeftToChart(slot) {
  return uncharted(useChartItems(slot)).length;
}

/** Returns a function that counts what is left to chart on all her sheets. */
export function useCountLeftToChart() {
  const {slots, doses} = useStores();
  const entitlement = useEntitlement();
  const analytes = useAnalytes();

  return function countLeftToChart() {
    const sheets = slots.all().filter((slot) => isSheet(slot, entitlement));
    return uncharted(sheets.flatMap((slot) => chartItems(slot, {doses: doses.all(), analytes}))).length;
  };
}
