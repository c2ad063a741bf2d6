import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScanPage} from '../../components/scan/ScanPage';
import {useSession} from '../../context/SessionContext';
import type {ScreenProps} from '../../navigation/types';

export default function ScanScreen({route}: ScreenProps<'Scan'>): ReactElement {
  const {t} = useTranslation();
  const {profile, isCardSession} = useSession();
  const signedInKey = isCardSession ? 'cardSession' : 'any';

  return (
    <ScanPage
      groupId={route.params?.groupId}
      instruction={t(`scan.instructions.${profile ? signedInKey : 'card'}`)}
    />
  );
}
