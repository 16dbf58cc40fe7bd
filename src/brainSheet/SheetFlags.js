import {Column} from '../components/Layout.js';
import {useDosesOf} from '../medTimer/useDoses.js';
import {CardLine} from '../patients/CardLine.js';
import {CARD_ROWS} from '../patients/cardRows.js';
import {CriticalLabs} from './labs/CriticalLabs.js';

/** What she mustn't have to scroll for. */
export function SheetFlags({slot}) {
  const areRowsPushedDown = useDosesOf(slot.id).length > 0 || slot.drips.length > 0;
  return (
    <>
      {areRowsPushedDown && (
        <Column gap={0}>
          {CARD_ROWS.map((key) => (
            <CardLine key={key} slot={slot} rowKey={key} />
          ))}
        </Column>
      )}
      <CriticalLabs slot={slot} />
    </>
  );
}
