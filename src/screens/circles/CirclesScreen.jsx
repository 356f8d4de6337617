import KeyIcon from 'react-native-heroicons/outline/esm/KeyIcon.js';
import PlusIcon from 'react-native-heroicons/outline/esm/PlusIcon.js';
import UserGroupIcon from 'react-native-heroicons/outline/esm/UserGroupIcon.js';
import {useSelector} from 'react-redux';
import SyncIndicator from '../../components/SyncIndicator.jsx';
import Button from '../../components/ui/Button.jsx';
import ButtonRow from '../../components/ui/ButtonRow.jsx';
import EmptyState from '../../components/ui/EmptyState.jsx';
import Header from '../../components/ui/Header.jsx';
import ListContent from '../../components/ui/ListContent.jsx';
import Screen from '../../components/ui/Screen.jsx';
import Skeleton from '../../components/ui/Skeleton.jsx';
import {useIsWindowNarrow} from '../../hooks/useWindowSize.js';
import {t} from '../../locales/i18n.js';
import {selectAreCirclesLoading, selectCircles} from '../../store/circles.js';
import CircleCard from './CircleCard.jsx';

export default function CirclesScreen({navigation}) {
  const circles = useSelector(selectCircles);
  const isLoading = useSelector(selectAreCirclesLoading);
  const isNarrow = useIsWindowNarrow();
  const openCircleForm = () => navigation.navigate('CircleForm');

  const emptyState = (
    <EmptyState
      icon={UserGroupIcon}
      color="rose"
      title={t('circles.emptyTitle')}
      message={t('circles.emptyMessage')}
      actionLabel={t('circles.createFirst')}
      onAction={openCircleForm}
    />
  );

  return (
    <Screen>
      <Header title={t('circles.title')} subtitle={t('circles.subtitle')}>
        <ButtonRow>
          <Button
            isCompact
            variant="accent"
            icon={isNarrow ? undefined : PlusIcon}
            label={t('circles.create')}
            onPress={openCircleForm}
          />
          <Button
            isCompact
            variant="header"
            icon={isNarrow ? undefined : KeyIcon}
            label={t('circles.join')}
            onPress={() => navigation.navigate('JoinCircle')}
          />
        </ButtonRow>
      </Header>
      <SyncIndicator />
      <ListContent
        data={circles}
        renderItem={({item}) => <CircleCard circle={item} />}
        ListEmptyComponent={isLoading ? <Skeleton /> : emptyState}
      />
    </Screen>
  );
}
