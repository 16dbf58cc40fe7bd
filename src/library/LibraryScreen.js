import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {Chips} from '../components/Chips.js';
import {EmptyState} from '../components/EmptyState.js';
import {ListScreen} from '../components/ListScreen.js';
import {Notice} from '../components/Notice.js';
import {SearchField} from '../components/SearchField.js';
import {Section} from '../components/Section.js';
import {EntryCard} from './EntryCard.js';
import {NoMatch} from './NoMatch.js';
import {PillFilters} from './PillFilters.js';
import {favoriteRows, resultRows} from './rows.js';
import {useCatalog} from './useCatalog.js';
import {useFavorites} from './useFavorites.js';
import {useSearch} from './useSearch.js';
import {WritingTools} from './WritingTools.js';

const KIND_CHIPS = ['pill', 'icd10', 'abbr', 'jargon', 'range', 'audit'];

function renderRow({item}) {
  if (item.heading) {
    return <Section title={item.heading} />;
  }
  return item.notice ? <Notice {...item.notice} /> : <EntryCard entry={item} />;
}

export function LibraryScreen() {
  const {t} = useTranslation();
  const list = useRef(null);
  const catalog = useCatalog();
  const favorites = useFavorites(catalog);
  const {text, kind, pillLook, result, change, showMore} = useSearch(catalog, favorites.collections);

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
      data={result ? resultRows(result, t) : favoriteRows(favorites, t)}
      // The default would take an entry's `key`, which two entries can share.
      keyExtractor={({id}) => id}
      renderItem={renderRow}
      initialNumToRender={7}
      windowSize={5}
      keyboardDismissMode="on-drag"
      onEndReached={result?.hasMore ? showMore : undefined}
      ListHeaderComponent={
        result ? (
          kind === 'pill' && <PillFilters value={pillLook} onChange={(look) => ask({pillLook: look})} />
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
