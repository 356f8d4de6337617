import OverlayHost from '../components/ui/OverlayHost.jsx';
import authScreens from '../screens/auth/index.js';
import StackContainer from './StackContainer.jsx';

export default function SignedOutRoot() {
  return (
    <OverlayHost>
      <StackContainer screens={authScreens} />
    </OverlayHost>
  );
}
