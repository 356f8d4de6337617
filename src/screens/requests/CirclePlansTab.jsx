import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import PaperAirplaneIcon from 'react-native-heroicons/outline/esm/PaperAirplaneIcon.js';
import PlusIcon from 'react-native-heroicons/outline/esm/PlusIcon.js';
import {useSelector} from 'react-redux';
import Button from '../../components/ui/Button.jsx';
import EmptyState from '../../components/ui/EmptyState.jsx';
import ListContent from '../../components/ui/ListContent.jsx';
import SectionHeader from '../../components/ui/SectionHeader.jsx';
import Skeleton from '../../components/ui/Skeleton.jsx';
import {useNowMs} from '../../context/clock.jsx';
import {useRecord} from '../../hooks/useRecord.js';
import {t} from '../../locales/i18n.js';
import {selectGroupedRequests} from '../../store/requests.js';
import {selectIsLoading} from '../../store/syncStatus.js';
import {spacing} from '../../theme.js';
import NoInviteesState from './NoInviteesState.jsx';
import RequestCard from './RequestCard.jsx';

function renderRow({item}) {
  return item.groupName ? (
    <SectionHeader title={t(`requests.groups.${item.groupName}`)} />
  ) : (
    <RequestCard request={item} />
  );
}

export default function CirclePlansTab({circleId}) {
  const navigation = useNavigation();
  const nowMs = useNowMs();
  const circle = useRecord('circles', circleId);
  const groups = useSelector(state => selectGroupedRequests(state, circleId, nowMs));
  const isLoading = useSelector(state => selectIsLoading(state, 'planRequests', circleId));
  const rows = Object.entries(groups).flatMap(([groupName, requests]) =>
    requests.length > 0 ? [{id: groupName, groupName}, ...requests] : [],
  );
  const openRequestForm = () => navigation.navigate('RequestForm', {circleId});

  function renderEmptyState() {
    if (circle.memberCount === 1) {
      return <NoInviteesState circle={circle} />;
    }
    if (isLoading) {
      return <Skeleton />;
    }
    return (
      <EmptyState
        icon={PaperAirplaneIcon}
        color={circle.color}
        title={t('requests.emptyTitle')}
        message={t('requests.emptyMessage')}
        actionLabel={t('requests.newTitle')}
        onAction={openRequestForm}
      />
    );
  }

  return (
    <ListContent
      data={rows}
      renderItem={renderRow}
      ListHeaderComponent={
        rows.length > 0 && (
          <Button
            icon={PlusIcon}
            label={t('requests.newTitle')}
            style={styles.createButton}
            onPress={openRequestForm}
          />
        )
      }
      ListEmptyComponent={renderEmptyState()}
    />
  );
}

const styles = StyleSheet.create({
  createButton: {marginBottom: spacing.md},
});
