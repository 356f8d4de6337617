import {useState} from 'react';
import PlusIcon from 'react-native-heroicons/outline/esm/PlusIcon.js';
import SyncIndicator from '../../components/SyncIndicator.jsx';
import Header from '../../components/ui/Header.jsx';
import IconButton from '../../components/ui/IconButton.jsx';
import Screen from '../../components/ui/Screen.jsx';
import SegmentedControl from '../../components/ui/SegmentedControl.jsx';
import {useOverlays} from '../../hooks/useOverlays.jsx';
import {t} from '../../locales/i18n.js';
import AlbumsPane from '../albums/AlbumsPane.jsx';
import JournalPane from '../journal/JournalPane.jsx';
import {buildNoteTypeOptions} from '../journal/noteTypeOptions.js';
import ListsPane from '../lists/ListsPane.jsx';
import SearchButton from '../search/SearchButton.jsx';

const SEGMENTS = ['journal', 'lists', 'albums'];

export default function LibraryScreen({navigation}) {
  const {showMenu} = useOverlays();
  const [segment, setSegment] = useState('journal');

  function handleAdd() {
    if (segment === 'journal') {
      showMenu({
        title: t('library.add.journal'),
        options: buildNoteTypeOptions({
          onSelect: type => navigation.navigate('NoteEditor', {type}),
        }),
      });
    } else {
      navigation.navigate(segment === 'lists' ? 'ListForm' : 'AlbumForm');
    }
  }

  return (
    <Screen>
      <Header
        title={t('library.title')}
        actions={
          <>
            <SearchButton />
            <IconButton icon={PlusIcon} label={t(`library.add.${segment}`)} onPress={handleAdd} />
          </>
        }>
        <SegmentedControl
          options={SEGMENTS.map(value => ({value, label: t(`library.segments.${value}`)}))}
          value={segment}
          onChange={setSegment}
        />
      </Header>
      <SyncIndicator />
      {segment === 'journal' && <JournalPane />}
      {segment === 'lists' && <ListsPane />}
      {segment === 'albums' && <AlbumsPane />}
    </Screen>
  );
}
