import {getSharingFields} from '../../functions/shared/collections.js';

/** Sharing binds a list or album to `circleId`. Making it private leaves `boundCircleId` as it is. */
export function getBoundSharingFields(circleId) {
  return {...getSharingFields(circleId), ...(circleId && {boundCircleId: circleId})};
}
