import {useState} from 'react';
import SyncIndicator from '../../components/SyncIndicator.jsx';
import BackButton from '../../components/ui/BackButton.jsx';
import Header from '../../components/ui/Header.jsx';
import Screen from '../../components/ui/Screen.jsx';
import {t} from '../../locales/i18n.js';
import ResultList from './ResultList.jsx';
import SearchField from './SearchField.jsx';
import SearchIntro from './SearchIntro.jsx';
import {useSearch} from './useSearch.js';

export default function SearchScreen() {
  const [query, setQuery] = useState('');
  const [selectedGroup, setSelectedGroup] = useState('all');
  const {terms, results} = useSearch(query);

  return (
    <Screen>
      <Header
        leading={<BackButton />}
        field={
          <SearchField
            value={query}
            placeholder={t(`search.placeholders.${selectedGroup}`)}
            onChange={setQuery}
          />
        }
      />
      <SyncIndicator />
      {terms.length === 0 ? (
        <SearchIntro selectedGroup={selectedGroup} onSelectGroup={setSelectedGroup} />
      ) : (
        <ResultList
          // A new key starts the list from its top.
          key={`${selectedGroup}/${terms.join(' ')}`}
          results={results}
          terms={terms}
          selectedGroup={selectedGroup}
          onSelectGroup={setSelectedGroup}
        />
      )}
    </Screen>
  );
}
