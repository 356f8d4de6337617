import {useNavigation, usePreventRemove} from '@react-navigation/native';
import xor from 'lodash/xor.js';
import {useState} from 'react';
import {useSession} from '../../context/session.js';
import {moveMediaItem} from '../../services/albums.js';

/** Decides what a tap on one of `items` does. `mode` is browse, select, or arrange, where two taps move an image. */
export function useGridMode(items) {
  const navigation = useNavigation();
  const session = useSession();
  const [{mode, selectedIds}, setState] = useState({mode: 'browse', selectedIds: new Set()});
  const selectedItems = mode === 'browse' ? [] : items.filter(({id}) => selectedIds.has(id));

  const setMode = (nextMode, ids = []) => setState({mode: nextMode, selectedIds: new Set(ids)});
  const isOwnItem = item => item.ownerId === session.userId;

  usePreventRemove(mode !== 'browse', () => setMode('browse'));

  function getBrowseProps(item) {
    return {
      onPress: () => navigation.navigate('ImageViewer', {collection: 'mediaItems', id: item.id}),
      onLongPress: isOwnItem(item) ? () => setMode('select', [item.id]) : undefined,
    };
  }

  function getSelectProps(item) {
    return isOwnItem(item)
      ? {
          isSelected: selectedIds.has(item.id),
          onPress: () => setMode(mode, xor([...selectedIds], [item.id])),
        }
      : {disabled: true};
  }

  function getMoveTargetProps(item) {
    return {
      onPress() {
        moveMediaItem(session, selectedItems[0], item);
        setMode('arrange');
      },
    };
  }

  function getTileProps(item) {
    if (mode === 'browse') {
      return getBrowseProps(item);
    }
    const isMoveTarget =
      mode === 'arrange' && selectedItems.length > 0 && !selectedIds.has(item.id);
    return isMoveTarget ? getMoveTargetProps(item) : getSelectProps(item);
  }

  return {
    mode,
    selectedItems,
    hasOwnItems: items.some(isOwnItem),
    setMode,
    selectAll: () =>
      setMode(
        'select',
        items.filter(isOwnItem).map(({id}) => id),
      ),
    getTileProps,
  };
}
