import CheckCircleIcon from 'react-native-heroicons/outline/esm/CheckCircleIcon.js';
import {getParticipantIds, getParticipantIdsByAnswer} from '../../../functions/shared/requests.js';
import Banner from '../../components/ui/Banner.jsx';
import {useSession} from '../../context/session.js';
import {useMemberNames} from '../../hooks/useMemberNames.js';
import {useOverlays} from '../../hooks/useOverlays.jsx';
import {t} from '../../locales/i18n.js';
import {confirmPartialRequest} from '../../services/requests.js';

/** Lets the creator confirm `request` for those who have confirmed so far. */
export default function PartialConfirmationBanner({request}) {
  const session = useSession();
  const {askConfirmation} = useOverlays();
  const {formatLabels, summarizeLabels} = useMemberNames(request.circleId);
  const confirmedIds = getParticipantIdsByAnswer(request, 'confirm');

  // The request stays open while the last confirmation is unsent.
  if (confirmedIds.length === getParticipantIds(request).length) {
    return null;
  }

  async function handleAction() {
    const isConfirmed = await askConfirmation({
      title: t('requests.goAheadTitle'),
      message: t('requests.goAheadMessage', {names: formatLabels(confirmedIds)}),
      confirmLabel: t('requests.goAhead'),
    });
    if (isConfirmed) {
      confirmPartialRequest(session, request);
    }
  }

  return (
    <Banner
      icon={CheckCircleIcon}
      color="success"
      message={t('requests.goAheadHint', {names: summarizeLabels(confirmedIds)})}
      actionLabel={t('requests.goAhead')}
      onAction={handleAction}
    />
  );
}
