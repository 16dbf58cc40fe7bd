import {useRecord, useStores} from '../storage/useStores.js';
import {isSameDrug} from './drugName.js';

const RECORD_ID = 'orders';
const MOST_KEPT = 20;

/** The drugs that she added this shift, newest first, each with how it was ordered, and a function that adds one. */
export function useRecentOrders() {
  const {recentDoses} = useStores();
  const orders = useRecord('recentDoses', RECORD_ID)?.orders ?? [];

  function remember({drugName, kind, repeat, prnIntervalMin, reassessMin}) {
    const order = {drugName, kind, repeat, prnIntervalMin, reassessMin};
    const others = orders.filter((other) => !isSameDrug(other.drugName, drugName));
    return recentDoses.put({id: RECORD_ID, orders: [order, ...others].slice(0, MOST_KEPT)});
  }

  return [orders, remember];
}
