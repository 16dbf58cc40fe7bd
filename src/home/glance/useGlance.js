import {useMemo} from 'react';
import {useAnalytes} from '../../labs/useAnalytes.js';
import {useDoses} from '../../medTimer/useDoses.js';
import {useMinute} from '../../medTimer/useMinute.js';
import {criticalItems, timedItems} from './glance.js';

export function useGlance(slots) {
  const now = useMinute();
  const analytes = useAnalytes();
  const critical = useMemo(() => criticalItems(slots, analytes), [slots, analytes]);
  return [...critical, ...timedItems(useDoses(), now)];
}
