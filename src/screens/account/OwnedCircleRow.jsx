import {useSelector} from 'react-redux';
import CircleIcon from '../../components/CircleIcon.jsx';
import Row from '../../components/ui/Row.jsx';
import {t} from '../../locales/i18n.js';
import {selectSuccessorName} from '../circles/successorName.js';

/** Says what becomes of a circle that the user owns when the account is deleted. */
export default function OwnedCircleRow({circle}) {
  const successor = useSelector(state => selectSuccessorName(state, circle.id));
  return (
    <Row
      leading={<CircleIcon circle={circle} width={34} />}
      title={circle.name}
      subtitle={successor ? t('account.newOwner', {name: successor}) : t('account.circleDeleted')}
    />
  );
}
