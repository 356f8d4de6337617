import ArrowsUpDownIcon from 'react-native-heroicons/outline/esm/ArrowsUpDownIcon.js';
import {useSelector} from 'react-redux';
import Row from '../../components/ui/Row.jsx';
import {useSession} from '../../context/session.js';
import {useOverlays} from '../../hooks/useOverlays.jsx';
import {t} from '../../locales/i18n.js';
import {moveListItem} from '../../services/listItems.js';
import {selectItemSections} from '../../store/lists.js';

/** Reorders an open item without a gesture. */
export default function MoveItemRow({list, item}) {
  const session = useSession();
  const {showMenu} = useOverlays();
  const {openItems} = useSelector(state => selectItemSections(state, list.id));
  const index = openItems.findIndex(({id}) => id === item.id);
  const lastIndex = openItems.length - 1;
  if (index === -1 || lastIndex === 0) {
    return null;
  }

  function buildOption(target, toIndex) {
    return {
      label: t(`lists.moveTargets.${target}`),
      onPress: () => moveListItem(session, list, item.id, toIndex),
    };
  }

  function showMoveMenu() {
    showMenu({
      title: t('lists.move'),
      subtitle: t('lists.moveHint'),
      options: [
        index > 0 && buildOption('top', 0),
        index > 1 && buildOption('up', index - 1),
        index < lastIndex - 1 && buildOption('down', index + 1),
        index < lastIndex && buildOption('bottom', lastIndex),
      ],
    });
  }

  return (
    <Row
      icon={ArrowsUpDownIcon}
      title={t('lists.move')}
      value={t('lists.position', {position: index + 1, itemCount: openItems.length})}
      onPress={showMoveMenu}
    />
  );
}
