import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import EmptyState from '../../components/ui/EmptyState.jsx';
import ListContent from '../../components/ui/ListContent.jsx';
import Skeleton from '../../components/ui/Skeleton.jsx';
import {t} from '../../locales/i18n.js';
import {selectLists} from '../../store/lists.js';
import {selectIsLoading} from '../../store/syncStatus.js';
import ListCard from './ListCard.jsx';
import {LIST_ICONS} from './listIcons.js';

export default function ListsPane() {
  const navigation = useNavigation();
  const lists = useSelector(selectLists);
  const isLoading = useSelector(state => selectIsLoading(state, 'lists'));

  const emptyState = (
    <EmptyState
      icon={LIST_ICONS.checklist}
      color="teal"
      title={t('lists.emptyTitle')}
      message={t('lists.emptyMessage')}
      actionLabel={t('lists.createFirst')}
      onAction={() => navigation.navigate('ListForm')}
    />
  );

  return (
    <ListContent
      data={lists}
      renderItem={({item}) => <ListCard list={item} />}
      ListEmptyComponent={isLoading ? <Skeleton /> : emptyState}
    />
  );
}
