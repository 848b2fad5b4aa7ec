import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useApi } from '../../api/ApiContext';
import { getPostcodeOptions, useCatalogSearch } from '../../api/search';
import type { Postcode } from '../../api/types';
import { SearchInput } from '../../components/form/SearchInput';
import { AppBar, MAX_TITLE_SCALE } from '../../components/layout/AppBar';
import { Screen } from '../../components/layout/Screen';
import { ScrollPage } from '../../components/layout/ScrollPage';
import { useDebouncedValue } from '../../components/useDebouncedValue';
import type { ScreenProps } from '../../navigation/types';
import { useSearchStore } from '../../stores/searchState';
import { parsePostcodeOrDistrict } from '../../utils/postcode';

import { RecentSearches } from './RecentSearches';
import { SearchResults } from './SearchResults';
import { useRecentSearches } from './useRecentSearches';

export function SearchScreen({ navigation }: ScreenProps<'Search'>) {
  const { t } = useTranslation();
  const api = useApi();
  const queryClient = useQueryClient();
  const searchAround = useSearchStore((state) => state.searchAround);
  const { addSearch } = useRecentSearches();
  const [input, setInput] = useState('');
  const text = input.trim();
  const debouncedText = useDebouncedValue(text);
  const catalogQuery = useCatalogSearch(debouncedText);
  const latestTextRef = useRef(text);
  useEffect(() => {
    latestTextRef.current = text;
  }, [text]);

  function openListing() {
    Keyboard.dismiss();
    addSearch(debouncedText);
  }

  function openPostcode(postcode: Postcode) {
    addSearch(postcode.postcode);
    searchAround(postcode, 'postcode', postcode.postcode);
    navigation.popTo('Tabs', { screen: 'Map' });
  }

  /** The keyboard's Search key goes straight to a postcode. `SearchResults` shows any failure. */
  async function submitSearch() {
    const code = parsePostcodeOrDistrict(text);
    if (!code) return;
    const options = getPostcodeOptions(api, code);
    const postcode = await queryClient.ensureQueryData(options).catch(() => null);
    // A slow answer is dropped once the user has typed on or left the screen.
    if (postcode && latestTextRef.current === text && navigation.isFocused()) {
      openPostcode(postcode);
    }
  }

  return (
    <Screen
      updatedAt={catalogQuery.dataUpdatedAt}
      header={
        <AppBar>
          <SearchInput
            autoFocus
            label={t('search.label')}
            maxFontSizeMultiplier={MAX_TITLE_SCALE}
            value={input}
            onChangeText={setInput}
            onSubmitEditing={submitSearch}
          />
        </AppBar>
      }
    >
      {text === '' || debouncedText === '' ? (
        <ScrollPage keyboardDismissMode="on-drag">
          <RecentSearches onSelect={setInput} />
        </ScrollPage>
      ) : (
        <SearchResults
          text={debouncedText}
          catalogQuery={catalogQuery}
          onOpenListing={openListing}
          onOpenPostcode={openPostcode}
        />
      )}
    </Screen>
  );
}
