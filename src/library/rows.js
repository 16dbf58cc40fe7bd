// A row of the Library's list is an entry, a {heading} or a {notice}.
import {isOnlyPartOfImprints} from './search/terms.js';

function underHeading(heading, entries) {
  return entries.length > 0 ? [{id: heading, heading}, ...entries] : [];
}

function noticeRow(notice) {
  return {id: notice.text, notice};
}

export function favoriteRows({starred, recent}, t) {
  return [...underHeading(t('library.starred'), starred), ...underHeading(t('library.recent'), recent)];
}

function withPillWarning(entries, text, t) {
  const firstPill = entries.findIndex(({kind}) => kind === 'pill');
  if (firstPill === -1) {
    return entries;
  }
  const partial = t('library.pill.partial');
  const warning = isOnlyPartOfImprints(entries, text)
    ? {tone: 'caution', title: t('library.pill.notExact'), text: partial}
    : {icon: 'pill', text: partial};
  return entries.toSpliced(firstPill, 0, noticeRow(warning));
}

export function resultRows({entries, isCorrected, plainText}, t) {
  const rows = withPillWarning(entries, plainText, t);
  return isCorrected && rows.length > 0 ? [noticeRow({text: t('library.corrected')}), ...rows] : rows;
}
