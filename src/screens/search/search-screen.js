import { t } from '@lingui/core/macro';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';

import { getBillersQuery } from '../../api/queries/billers';
import { getPassesQuery } from '../../api/queries/line';
import ConnectionNotice from '../../components/connection-notice';
import FavoriteStrip from '../../components/recipient-picker/favorite-strip';
import ChoicePills from '../../components/ui/choice-pills';
import IconButton from '../../components/ui/icon-button';
import ScreenLayout from '../../components/ui/screen-layout';
import SectionTitle from '../../components/ui/section-title';
import SkeletonRows from '../../components/ui/skeleton-rows';
import StateMessage from '../../components/ui/state-message';
import TextField from '../../components/ui/text-field';
import ThemedIcon from '../../components/ui/themed-icon';
import { useSavedContacts } from '../../hooks/use-contacts';
import { useQuery } from '../../hooks/use-query';
import { useIsOnline, useRuntime } from '../../hooks/use-runtime';
import { extractSearchTerms, filterEntries } from './match-words';
import ResultSection from './result-section';
import {
  createBillerEntry,
  createFavoriteEntry,
  createPassEntry,
  createServiceEntry,
} from './search-entries';
import { SERVICES } from './services';

const POPULAR_ROUTES = ['Send', 'Billers', 'Passes', 'TopUp', 'Invoice'];

function findSections(text, { favorites = [], billers = [], passes = [], nowMs }) {
  const terms = extractSearchTerms(text);
  const passesByPrice = [...passes].sort((a, b) => a.priceXof - b.priceXof);
  return [
    { title: t`Favourites`, entries: favorites.map(createFavoriteEntry) },
    { title: t`Services`, entries: SERVICES.map(createServiceEntry) },
    { title: t`Billers`, entries: billers.map(createBillerEntry) },
    { title: t`Passes`, entries: passesByPrice.map((pass) => createPassEntry(pass, nowMs)) },
  ]
    .map(({ title, entries }) => ({ title, entries: filterEntries(entries, terms) }))
    .filter(({ entries }) => entries.length > 0);
}

function SuggestedWords({ onSelect }) {
  const words = [
    t({ message: 'Power', context: 'search word' }),
    t({ message: 'Bundle', context: 'search word' }),
    t({ message: 'Airtime', context: 'search word' }),
    t({ message: 'Water', context: 'search word' }),
    t`Fiber`,
  ];
  const options = words.map((word) => ({ value: word, label: word }));
  return <ChoicePills options={options} onChange={onSelect} />;
}

/** Searches on the phone, so that it works offline with whatever the cache holds. */
export default function SearchScreen({ navigation }) {
  const { clock } = useRuntime();
  const isOnline = useIsOnline();
  const [text, setText] = useState('');
  const billers = useQuery(getBillersQuery());
  const passes = useQuery(getPassesQuery());
  const favorites = useSavedContacts();

  const queries = [billers, passes, favorites];
  const isIncomplete = queries.some(({ data }) => data === undefined);
  const isLoading = isOnline && queries.some(({ data, error }) => data === undefined && !error);
  const isSearching = text.trim() !== '';
  const sections = findSections(text, {
    favorites: favorites.data,
    billers: billers.data,
    passes: passes.data,
    nowMs: clock.now(),
  });

  function renderResults() {
    if (sections.length > 0) {
      return sections.map((section) => <ResultSection key={section.title} {...section} />);
    }
    if (isLoading) return <SkeletonRows rowCount={3} />;
    const searchText = text.trim();
    return (
      <>
        <StateMessage
          isCompact
          icon={SearchX}
          title={t`No results for “${searchText}”`}
          message={
            isIncomplete
              ? t`Some results need a connection. Try one of these words.`
              : t`Check the spelling, or try one of these words.`
          }
        />
        <SuggestedWords onSelect={setText} />
      </>
    );
  }

  function renderShortcuts() {
    const popularServices = SERVICES.filter(({ route }) => POPULAR_ROUTES.includes(route));
    const openSend = ({ msisdn }) => navigation.navigate('SendAmount', { msisdn });
    return (
      <>
        <SuggestedWords onSelect={setText} />
        {favorites.data?.length > 0 && (
          <>
            <SectionTitle title={t`Favourites`} />
            <FavoriteStrip contacts={favorites.data} onSelect={openSend} />
          </>
        )}
        <ResultSection title={t`Shortcuts`} entries={popularServices.map(createServiceEntry)} />
      </>
    );
  }

  const clearButton = <IconButton icon={X} label={t`Clear`} onPress={() => setText('')} />;
  return (
    <ScreenLayout title={t`Search`}>
      <TextField
        label={t`Service, bill, pass or name`}
        placeholder={t`Service, bill, pass or name`}
        isLabelHidden
        autoFocus
        autoCorrect={false}
        autoCapitalize="none"
        maxLength={40}
        returnKeyType="search"
        value={text}
        onChangeText={setText}
        leading={<ThemedIcon icon={Search} color="textSecondary" size={20} />}
        trailing={text !== '' && clearButton}
      />
      <ConnectionNotice queries={queries} />
      {isSearching ? renderResults() : renderShortcuts()}
    </ScreenLayout>
  );
}
