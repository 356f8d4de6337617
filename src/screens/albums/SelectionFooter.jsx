import Button from '../../components/ui/Button.jsx';
import ButtonRow from '../../components/ui/ButtonRow.jsx';
import Footer from '../../components/ui/Footer.jsx';
import {showUndoToast} from '../../components/ui/toasts.js';
import {useSession} from '../../context/session.js';
import {t} from '../../locales/i18n.js';
import {deleteMediaItems} from '../../services/albums.js';
import {useShareImages} from './useShareImages.jsx';

export default function SelectionFooter({items, onDone}) {
  const session = useSession();
  const shareImages = useShareImages();
  const count = items.length;

  async function handleShare() {
    if (await shareImages('mediaItems', items)) {
      onDone();
    }
  }

  function handleDelete() {
    showUndoToast(t('albums.photosDeleted', {count}), deleteMediaItems(session, items));
    onDone();
  }

  return (
    <Footer>
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('viewer.share')}
          disabled={count === 0}
          onPress={handleShare}
        />
        <Button
          variant="dangerSecondary"
          label={t('common.delete')}
          disabled={count === 0}
          onPress={handleDelete}
        />
      </ButtonRow>
    </Footer>
  );
}
