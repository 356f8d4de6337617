import {useEffect, useRef} from 'react';
import {StyleSheet} from 'react-native';
import SyncIndicator from '../../components/SyncIndicator.jsx';
import Screen from '../../components/ui/Screen.jsx';
import UnavailableScreen from '../../components/UnavailableScreen.jsx';
import {useSession} from '../../context/session.js';
import {useRecord} from '../../hooks/useRecord.js';
import {t} from '../../locales/i18n.js';
import {setListCircle} from '../../services/lists.js';
import {spacing} from '../../theme.js';
import SharingBanner from '../library/SharingBanner.jsx';
import {useOwnership} from '../library/useOwnership.js';
import ItemComposer from './ItemComposer.jsx';
import ItemList from './ItemList.jsx';
import ListHeader from './ListHeader.jsx';
import {useItemSheet} from './useItemSheet.jsx';

function ListDetail({list, itemId}) {
  const session = useSession();
  const itemListRef = useRef(null);
  const {isInFormerCircle} = useOwnership(list);
  const showItemSheet = useItemSheet();

  useEffect(() => {
    if (itemId && !isInFormerCircle) {
      showItemSheet({id: itemId});
    }
  }, [isInFormerCircle, itemId, showItemSheet]);

  return (
    <Screen>
      <ListHeader list={list} />
      <SyncIndicator />
      <SharingBanner
        record={list}
        style={styles.banner}
        onMakePrivate={() => setListCircle(session, list, null)}
      />
      <ItemList ref={itemListRef} list={list} isReadOnly={isInFormerCircle} />
      {!isInFormerCircle && (
        <ItemComposer
          key={list.circleId}
          list={list}
          onAdd={() => itemListRef.current.revealNewItems()}
        />
      )}
    </Screen>
  );
}

/** The route takes `listId`, and optionally `itemId`, an item whose sheet opens over the list. */
export default function ListDetailScreen({route}) {
  const list = useRecord('lists', route.params.listId);
  return list ? (
    <ListDetail key={list.id} list={list} itemId={route.params.itemId} />
  ) : (
    <UnavailableScreen headerTitle={t('library.segments.lists')} />
  );
}

const styles = StyleSheet.create({
  banner: {marginTop: spacing.md, marginHorizontal: spacing.lg},
});
