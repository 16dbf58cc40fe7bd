import {useTranslation} from 'react-i18next';
import {useConfirm} from '../components/Confirm.js';
import {useSnackbar} from '../components/Snackbar.js';
import {useStores} from '../storage/useStores.js';
import {useCountLeftToChart} from '../toChart/useChartItems.js';

// Letters start again at A only once no slot holds one, so the shift goes last.
const ALWAYS_ERASED = ['slots', 'doses', 'recentDoses', 'shift'];

async function eraseShift(stores) {
  for (const kind of ALWAYS_ERASED) {
    if (!(await stores[kind].clear())) {
      return false;
    }
  }
  return true;
}

/** What she may still have to chart from, as [kind, records]. A code that is running is never offered. */
function leftoversIn({codes, noteDrafts, carePlans}) {
  const byKind = {
    codes: codes.all().filter((code) => code.endedAt),
    noteDrafts: noteDrafts.all(),
    carePlans: carePlans.all(),
  };
  return Object.entries(byKind).filter(([, records]) => records.length > 0);
}

export function useEndShift() {
  const {t} = useTranslation();
  const stores = useStores();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const countLeftToChart = useCountLeftToChart();

  async function offerToEraseLeftovers() {
    const leftovers = leftoversIn(stores);
    const list = leftovers.map(([kind, records]) => t(`shift.${kind}`, {count: records.length})).join(', ');
    if (leftovers.length > 0 && (await confirm(t('shift.leftovers', {list, returnObjects: true})))) {
      await Promise.all(leftovers.map(([kind, records]) => stores[kind].removeMany(records.map(({id}) => id))));
    }
  }

  return async function endShift() {
    const left = countLeftToChart();
    const erases = t('shift.endText', {count: stores.slots.all().length});
    const question = {
      title: t('shift.endTitle'),
      text: left > 0 ? `${t('toChart.leftAtEnd', {count: left})}\n\n${erases}` : erases,
      confirmLabel: t('shift.end'),
    };
    if ((await confirm(question)) && (await eraseShift(stores))) {
      showSnackbar(t('shift.ended'));
      await offerToEraseLeftovers();
    }
  };
}
