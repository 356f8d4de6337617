import {shallowEqual, useSelector} from 'react-redux';
import {selectRefusedTexts} from '../../store/refusedTexts.js';
import RefusedTextCard from './RefusedTextCard.jsx';

export default function RefusedTextsSection() {
  const refusedTexts = useSelector(selectRefusedTexts, shallowEqual);
  const collections = new Set(refusedTexts.map(({collection}) => collection));
  return [...collections].map(collection => (
    <RefusedTextCard
      key={collection}
      collection={collection}
      refusedTexts={refusedTexts.filter(refusedText => refusedText.collection === collection)}
    />
  ));
}
