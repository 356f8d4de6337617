import {t} from '../../locales/i18n.js';
import Button from './Button.jsx';

export default function ShowMoreButton({count, onPress}) {
  return (
    <Button isCompact variant="plain" label={t('common.showMore', {count})} onPress={onPress} />
  );
}
