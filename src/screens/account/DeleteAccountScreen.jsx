import ArrowDownTrayIcon from 'react-native-heroicons/outline/esm/ArrowDownTrayIcon.js';
import ArrowRightStartOnRectangleIcon from 'react-native-heroicons/outline/esm/ArrowRightStartOnRectangleIcon.js';
import TrashIcon from 'react-native-heroicons/outline/esm/TrashIcon.js';
import UsersIcon from 'react-native-heroicons/outline/esm/UsersIcon.js';
import {useSelector} from 'react-redux';
import BackButton from '../../components/ui/BackButton.jsx';
import Banner from '../../components/ui/Banner.jsx';
import Header from '../../components/ui/Header.jsx';
import RowGroup from '../../components/ui/RowGroup.jsx';
import Screen from '../../components/ui/Screen.jsx';
import ScrollContent from '../../components/ui/ScrollContent.jsx';
import SectionHeader from '../../components/ui/SectionHeader.jsx';
import {useSession} from '../../context/session.js';
import {t} from '../../locales/i18n.js';
import {selectCircles} from '../../store/circles.js';
import FactList from '../settings/FactList.jsx';
import ConfirmationWordForm from './ConfirmationWordForm.jsx';
import OwnedCircleRow from './OwnedCircleRow.jsx';

const DELETION_FACTS = [
  {key: 'immediate', icon: ArrowRightStartOnRectangleIcon, color: 'amber'},
  {key: 'purge', icon: TrashIcon, color: 'danger'},
  {key: 'otherMembers', icon: UsersIcon, color: 'teal'},
];

export default function DeleteAccountScreen({navigation}) {
  const {userId} = useSession();
  const ownedCircles = useSelector(selectCircles).filter(circle => circle.ownerId === userId);

  return (
    <Screen>
      <Header
        title={t('account.deleteTitle')}
        subtitle={t('account.irreversible')}
        leading={<BackButton />}
      />
      <ScrollContent>
        <FactList keyPrefix="account.deletionFacts" facts={DELETION_FACTS} />
        <Banner
          icon={ArrowDownTrayIcon}
          color="blue"
          message={t('account.exportFirst')}
          actionLabel={t('account.export')}
          onAction={() => navigation.navigate('Export')}
        />
        {ownedCircles.length > 0 && (
          <>
            <SectionHeader title={t('account.ownedCircles')} />
            <RowGroup>
              {ownedCircles.map(circle => (
                <OwnedCircleRow key={circle.id} circle={circle} />
              ))}
            </RowGroup>
          </>
        )}
      </ScrollContent>
      <ConfirmationWordForm onConfirmed={() => navigation.navigate('ConfirmDeletion')} />
    </Screen>
  );
}
