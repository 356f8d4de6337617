import DocumentDuplicateIcon from 'react-native-heroicons/outline/esm/DocumentDuplicateIcon.js';
import {useSelector} from 'react-redux';
import Banner from '../../components/ui/Banner.jsx';
import {useSession} from '../../context/session.js';
import {t} from '../../locales/i18n.js';
import {canCopyItem} from '../../services/lists.js';
import {selectListItems} from '../../store/lists.js';

/** Says how many items of `list` a copy for `circleId` takes, and how many it leaves out. */
export default function DuplicateSummary({list, circleId}) {
  const session = useSession();
  const items = useSelector(state => selectListItems(state, list.id));
  const copiedCount = items.filter(item => canCopyItem(session, {list, item, circleId})).length;
  const sentences = [t('lists.copiedCount', {count: copiedCount})];
  if (copiedCount < items.length) {
    sentences.push(t('lists.omittedCount', {count: items.length - copiedCount}));
  }
  return <Banner icon={DocumentDuplicateIcon} message={sentences.join(' ')} />;
}
