import {useEffect, useState} from 'react';

const HOLD_MS = 1200;

/** The doses, each keeping its place for a moment after it moves, so a double tap can't land on another patient. */
export function useSteadyOrder(doses) {
  const [settled, setSettled] = useState(doses);

  useEffect(() => {
    const timer = setTimeout(() => setSettled(doses), HOLD_MS);
    return () => clearTimeout(timer);
  }, [doses]);

  const byId = new Map(doses.map((dose) => [dose.id, dose]));
  const isSameDoses = settled.length === doses.length && settled.every(({id}) => byId.has(id));
  return isSameDoses ? settled.map(({id}) => byId.get(id)) : doses;
}
