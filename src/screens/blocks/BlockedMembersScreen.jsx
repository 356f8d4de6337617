import EyeSlashIcon from 'react-native-heroicons/outline/esm/EyeSlashIcon.js';
import NoSymbolIcon from 'react-native-heroicons/outline/esm/NoSymbolIcon.js';
import {useSelector} from 'react-redux';
import SyncIndicator from '../../components/SyncIndicator.jsx';
import BackButton from '../../components/ui/BackButton.jsx';
import EmptyState from '../../components/ui/EmptyState.jsx';
import Header from '../../components/ui/Header.jsx';
import InlineMessage from '../../components/ui/InlineMessage.jsx';
import RowGroup from '../../components/ui/RowGroup.jsx';
import Screen from '../../components/ui/Screen.jsx';
import ScrollContent from '../../components/ui/ScrollContent.jsx';
import Skeleton from '../../components/ui/Skeleton.jsx';
import {t} from '../../locales/i18n.js';
import {selectActiveBlocks} from '../../store/blocks.js';
import {selectIsLoading} from '../../store/syncStatus.js';
import BlockedMemberRow from './BlockedMemberRow.jsx';

export default function BlockedMembersScreen() {
  const blocks = useSelector(selectActiveBlocks);
  const isLoading = useSelector(state => selectIsLoading(state, 'blocks'));

  function renderContent() {
    if (blocks.length > 0) {
      return (
        <>
          <RowGroup>
            {blocks.map(block => (
              <BlockedMemberRow key={block.id} block={block} />
            ))}
          </RowGroup>
          <InlineMessage icon={EyeSlashIcon}>{t('blocks.blockMessage')}</InlineMessage>
        </>
      );
    }
    if (isLoading) {
      return <Skeleton />;
    }
    return (
      <EmptyState
        icon={NoSymbolIcon}
        title={t('blocks.emptyTitle')}
        message={t('blocks.emptyMessage')}
      />
    );
  }

  return (
    <Screen>
      <Header title={t('blocks.title')} subtitle={t('blocks.subtitle')} leading={<BackButton />} />
      <SyncIndicator />
      <ScrollContent>{renderContent()}</ScrollContent>
    </Screen>
  );
}
