import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {ListCard} from '../../components/ListCard.js';
import {MenuRow} from '../../components/MenuRow.js';
import {Section} from '../../components/Section.js';
import {Text} from '../../components/Text.js';
import {rowsBySection} from './rows.js';
import {RowValue} from './RowValue.js';
import {useRowActions} from './useRowActions.js';

function SheetForm({slotId, rows}) {
  const {t} = useTranslation();
  const {edit, actionsFor} = useRowActions(slotId, rows);

  return rowsBySection(rows).map((group) => (
    <Section key={group.section} title={t(`brainSheet.sections.${group.section}`)}>
      <ListCard>
        {group.rows.map((row) => (
          <MenuRow
            key={row.key}
            name={row.label}
            actions={actionsFor(row)}
            onPress={() => edit(row)}
            onLongPress={() => edit(row)}
          >
            <Text variant="label">{row.label}</Text>
            <RowValue slotId={slotId} row={row} />
          </MenuRow>
        ))}
      </ListCard>
    </Section>
  ));
}

/** The one form that draws every template. Each value follows the slot by itself, so typing doesn't redraw the rest. */
export const SheetRows = memo(SheetForm);
