import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../components/EmptyState.js';
import {Column} from '../components/Layout.js';
import {ListScreen} from '../components/ListScreen.js';
import {Notice} from '../components/Notice.js';
import {SearchField} from '../components/SearchField.js';
import {Section} from '../components/Section.js';
import {Chips} from './Chips.js';
import {EntryCard} from './EntryCard.js';
import {NoMatch} from './NoMatch.js';
import {PillFilters} from './PillFilters.js';
import {isOnlyPartOfImprints} from './search/terms.js';
import {useCatalog} from './useCatalog.js';
import {useFavorites} from './useFavorites.js';
import {useSearch} from './useSearch.js';
import {WritingTools} from './WritingTools.js';

const KIND_CHIPS = ['pill', 'icd10', 'abbr', 'jargon', 'range', 'audit'];

function renderRow({item}) {
  return item.heading ? <Section title={item.heading} /> : <EntryCard entry={item} />;
}

function underHeading(heading, entries) {
  return entries.length > 0 ? [{id: heading, heading}, ...entries] : [];
}

function AboveResults({text, result, kind, pillLook, onChange}) {
  const {t} = useTranslation();
  const {entries, isCorrected} = result;
  return (
    <Column>
      {kind === 'pill' && <PillFilters value={pillLook} onChange={(look) => onChange({pillLook: look})} />}
      {isCorrected && entries.length > 0 && <Notice text={t('library.corrected')} />}
      {isOnlyPartOfImprints(entries, text) && <Notice tone="caution" text={t('library.pill.notExact')} />}
      {entries.some((entry) => entry.kind === 'pill') && <Notice icon="pill" text={t('library.pill.partial')} />}
    </Column>
  );
}

export function LibraryScreen() {
  const {t} = useTranslation();
  const list = useRef(null);
  const catalog = useCatalog();
  const {starred, recent, collections} = useFavorites(catalog);
  const {text, kind, pillLook, result, change, showMore} = useSearch(catalog, collections);
  const favoriteRows = [...underHeading(t('library.starred'), starred), ...underHeading(t('library.recent'), recent)];

  function ask(changes) {
    change(changes);
    list.current.scrollToOffset({offset: 0, animated: false});
  }

  return (
    <ListScreen
      ref={list}
      header={
        <>
          <SearchField label={t('library.search')} value={text} onChangeText={(typed) => ask({text: typed})} />
          <Chips
            label={t('library.kind')}
            anyLabel={t('library.all')}
            values={KIND_CHIPS}
            labelOf={(choice) => t(`library.kinds.${choice}.chip`)}
            value={kind}
            onChange={(choice) => ask({kind: choice})}
          />
        </>
      }
      gap={8}
      data={result?.entries ?? favoriteRows}
      // The default would take an entry's `key`, which two entries can share.
      keyExtractor={({id}) => id}
      renderItem={renderRow}
      initialNumToRender={7}
      windowSize={5}
      keyboardDismissMode="on-drag"
      onEndReached={result?.hasMore ? showMore : undefined}
      ListHeaderComponent={
        result ? (
          <AboveResults text={text} result={result} kind={kind} pillLook={pillLook} onChange={ask} />
        ) : (
          <WritingTools />
        )
      }
      ListEmptyComponent={
        result ? (
          <NoMatch result={result} kind={kind} onSearchAll={() => ask({kind: null})} />
        ) : (
          <EmptyState icon="book-open-variant" text={t('library.hint')} />
        )
      }
    />
  );
}
