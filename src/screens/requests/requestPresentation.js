import {getParticipantIds, getParticipantIdsByAnswer} from '../../../functions/shared/requests.js';
import {t} from '../../locales/i18n.js';

export const REQUEST_STATE_COLORS = {
  open: 'amber',
  confirmed: 'success',
  declined: 'danger',
  cancelled: 'private',
  expired: 'private',
};

export function formatConfirmedCount(request) {
  return t('requests.confirmedCount', {
    count: getParticipantIdsByAnswer(request, 'confirm').length,
    total: getParticipantIds(request).length,
  });
}
