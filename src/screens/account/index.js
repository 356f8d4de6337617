import ConfirmDeletionScreen from './ConfirmDeletionScreen.jsx';
import DeleteAccountScreen from './DeleteAccountScreen.jsx';
import ExportScreen from './ExportScreen.jsx';

export default {
  Export: ExportScreen,
  DeleteAccount: DeleteAccountScreen,
  ConfirmDeletion: ConfirmDeletionScreen,
};
