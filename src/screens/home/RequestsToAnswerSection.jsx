import {useSelector} from 'react-redux';
import SectionHeader from '../../components/ui/SectionHeader.jsx';
import {useNowMs} from '../../context/clock.jsx';
import {t} from '../../locales/i18n.js';
import {selectRequestsToAnswer} from '../../store/requests.js';
import RequestCard from '../requests/RequestCard.jsx';

export default function RequestsToAnswerSection() {
  const nowMs = useNowMs();
  const requests = useSelector(state => selectRequestsToAnswer(state, nowMs));
  if (requests.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('home.toAnswer')} />
      {requests.map(request => (
        <RequestCard key={request.id} showsCircle request={request} />
      ))}
    </>
  );
}
