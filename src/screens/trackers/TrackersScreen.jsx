import ArchiveBoxIcon from 'react-native-heroicons/outline/esm/ArchiveBoxIcon.js';
import PlusIcon from 'react-native-heroicons/outline/esm/PlusIcon.js';
import {useSelector} from 'react-redux';
import SyncIndicator from '../../components/SyncIndicator.jsx';
import Header from '../../components/ui/Header.jsx';
import IconButton from '../../components/ui/IconButton.jsx';
import ListContent from '../../components/ui/ListContent.jsx';
import Screen from '../../components/ui/Screen.jsx';
import Skeleton from '../../components/ui/Skeleton.jsx';
import {t} from '../../locales/i18n.js';
import {selectIsLoading} from '../../store/syncStatus.js';
import {selectActiveTrackers} from '../../store/trackers.js';
import TemplatePrompt from './TemplatePrompt.jsx';
import TrackerCard from './TrackerCard.jsx';

export default function TrackersScreen({navigation}) {
  const trackers = useSelector(selectActiveTrackers);
  const isLoading = useSelector(state => selectIsLoading(state, 'trackers'));
  return (
    <Screen>
      <Header
        title={t('trackers.title')}
        subtitle={t('trackers.subtitle')}
        actions={
          <>
            <IconButton
              icon={ArchiveBoxIcon}
              label={t('trackers.archive.title')}
              onPress={() => navigation.navigate('ArchivedTrackers')}
            />
            <IconButton
              icon={PlusIcon}
              label={t('trackers.newTitle')}
              onPress={() => navigation.navigate('TrackerForm')}
            />
          </>
        }
      />
      <SyncIndicator />
      <ListContent
        data={trackers}
        renderItem={({item}) => <TrackerCard tracker={item} />}
        ListEmptyComponent={isLoading ? <Skeleton /> : <TemplatePrompt />}
      />
    </Screen>
  );
}
