import {useSelector} from 'react-redux';
import {t} from '../locales/i18n.js';
import {selectIsFormerCircle} from '../store/circles.js';
import {useRecord} from './useRecord.js';

/** Names who can see an item: "Only me" for a null `circleId`, else the circle. */
export function useVisibilityLabel(circleId) {
  const circle = useRecord('circles', circleId);
  const isFormerCircle = useSelector(state => selectIsFormerCircle(state, circleId));
  if (!circleId) {
    return t('visibility.private');
  }
  return circle?.name ?? t(isFormerCircle ? 'visibility.formerCircle' : 'circles.circle');
}
