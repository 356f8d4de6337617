import Button from '../../components/ui/Button.jsx';
import Header from '../../components/ui/Header.jsx';
import {t} from '../../locales/i18n.js';

/** Replaces the album's header while images are selected or arranged. */
export default function GridModeHeader({album, grid: {mode, selectedItems, setMode}}) {
  const count = selectedItems.length;
  const titles =
    mode === 'select'
      ? {title: t('albums.selectedCount', {count}), subtitle: album.title}
      : {
          title: t('albums.arrange'),
          subtitle: t(count > 0 ? 'albums.arrangeTarget' : 'albums.arrangeSource'),
        };
  return (
    <Header
      {...titles}
      actions={
        <Button
          isCompact
          variant="header"
          label={t('common.done')}
          onPress={() => setMode('browse')}
        />
      }
    />
  );
}
