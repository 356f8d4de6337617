import EyeIcon from 'react-native-heroicons/outline/esm/EyeIcon.js';
import {useSelector} from 'react-redux';
import UnsentUnshareBanner from '../../components/UnsentUnshareBanner.jsx';
import Banner from '../../components/ui/Banner.jsx';
import {t} from '../../locales/i18n.js';
import {selectIsFormerCircle} from '../../store/circles.js';
import {useOwnership} from './useOwnership.js';

/** Appears while a circle can still see `record`: after its owner left, or after it was made private offline. */
export default function SharingBanner({record, onMakePrivate, style}) {
  const {isOwn} = useOwnership(record);
  const isFormerCircle = useSelector(state => selectIsFormerCircle(state, record.circleId));
  if (!isOwn || !isFormerCircle) {
    return <UnsentUnshareBanner record={record} style={style} />;
  }
  return (
    <Banner
      icon={EyeIcon}
      color="amber"
      message={t('library.formerCircle')}
      actionLabel={t('library.makePrivate')}
      style={style}
      onAction={onMakePrivate}
    />
  );
}
