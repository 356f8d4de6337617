import {useQuery} from '@tanstack/react-query';
import isEqual from 'lodash/isEqual.js';
import {StyleSheet} from 'react-native';
import ShieldCheckIcon from 'react-native-heroicons/outline/esm/ShieldCheckIcon.js';
import SignalSlashIcon from 'react-native-heroicons/outline/esm/SignalSlashIcon.js';
import {useSelector} from 'react-redux';
import Banner from '../../components/ui/Banner.jsx';
import ListContent from '../../components/ui/ListContent.jsx';
import PromptCard from '../../components/ui/PromptCard.jsx';
import Skeleton from '../../components/ui/Skeleton.jsx';
import {useSession} from '../../context/session.js';
import {t} from '../../locales/i18n.js';
import {findSharedParents} from '../../services/sharedItems.js';
import {selectSharedAvailability} from '../../store/availability.js';
import {selectActiveBlocks} from '../../store/blocks.js';
import {selectAreSharedItemsLoading, selectSharedItems} from '../../store/sharedItems.js';
import {selectIsOffline} from '../../store/syncStatus.js';
import {spacing} from '../../theme.js';
import AvailabilitySwitch from '../availability/AvailabilitySwitch.jsx';
import AudienceCard from './AudienceCard.jsx';
import DeleteMessagesSection from './DeleteMessagesSection.jsx';
import SharedItemRow from './SharedItemRow.jsx';
import {useSharedItemActions} from './useSharedItemActions.js';

export default function SharedItemList({circle}) {
  const session = useSession();
  const actions = useSharedItemActions(circle);
  const isOffline = useSelector(selectIsOffline);
  const isSyncing = useSelector(selectAreSharedItemsLoading);
  const isAvailabilityShared = useSelector(selectSharedAvailability).some(
    ({circleId}) => circleId === circle.id,
  );
  const hasBlocks = useSelector(state => selectActiveBlocks(state).length > 0);
  // The store lacks the lists and albums of a former circle, and hides those of a blocked member.
  const hiddenParents = useQuery({
    queryKey: ['sharedParents', circle.id],
    queryFn: () => findSharedParents(session, circle.id),
    enabled: Boolean(circle.isFormer) || hasBlocks,
    gcTime: 0,
  });
  const items = useSelector(
    state => selectSharedItems(state, circle.id, hiddenParents.data),
    isEqual,
  );
  const isCircleDeleted = hiddenParents.data?.isCircleDeleted;

  function renderEmptyList() {
    if (isSyncing || hiddenParents.isLoading) {
      return <Skeleton cardCount={2} />;
    }
    if (hiddenParents.isError) {
      return null;
    }
    return (
      <PromptCard
        icon={ShieldCheckIcon}
        color={circle.color}
        title={t(
          isAvailabilityShared ? 'availability.nothingElseShared' : 'sharedItems.emptyTitle',
        )}
        message={t(isCircleDeleted ? 'sharedItems.circleDeleted' : 'sharedItems.emptyMessage')}
      />
    );
  }

  return (
    <ListContent
      data={items}
      contentContainerStyle={styles.content}
      ItemSeparatorComponent={null}
      ListHeaderComponentStyle={styles.header}
      ListHeaderComponent={
        <>
          {!isCircleDeleted && <AudienceCard circle={circle} />}
          {!circle.isFormer && <AvailabilitySwitch circleId={circle.id} />}
          {isOffline && (
            <Banner icon={SignalSlashIcon} color="amber" message={t('sharedItems.offline')} />
          )}
          {hiddenParents.isError && (
            <Banner
              icon={SignalSlashIcon}
              color="amber"
              message={t('sharedItems.incomplete')}
              actionLabel={t('common.retry')}
              onAction={() => hiddenParents.refetch()}
            />
          )}
        </>
      }
      ListEmptyComponent={renderEmptyList()}
      ListFooterComponent={isCircleDeleted ? null : <DeleteMessagesSection circle={circle} />}
      renderItem={({item, index}) => (
        <SharedItemRow
          item={item}
          circle={circle}
          actions={actions}
          isFirst={index === 0}
          isLast={index === items.length - 1}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingTop: spacing.xs},
  header: {gap: spacing.md, paddingBottom: spacing.md},
});
