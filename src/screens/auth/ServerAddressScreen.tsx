import type {ReactElement} from 'react';
import {ServerAddressForm} from '../../components/auth/ServerAddressForm';
import {PageContainer} from '../../components/common/PageContainer';
import {usePlatform} from '../../context/PlatformContext';
import {Redirect} from '../../navigation/Redirect';
import type {ScreenProps} from '../../navigation/types';

export default function ServerAddressScreen({
  navigation,
}: ScreenProps<'ServerAddress'>): ReactElement {
  if (usePlatform().fixedServerUrl) {
    return <Redirect to="Home" />;
  }
  return (
    <PageContainer>
      <ServerAddressForm onConnected={() => navigation.goBack()} />
    </PageContainer>
  );
}
