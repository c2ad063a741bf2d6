import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {Logo} from '../../components/app/Logo';
import {OfflineBanner} from '../../components/app/OfflineBanner';
import {CodeForm} from '../../components/auth/CodeForm';
import {EmailForm} from '../../components/auth/EmailForm';
import {ServerAddressForm} from '../../components/auth/ServerAddressForm';
import {Button} from '../../components/common/Button';
import {Callout} from '../../components/common/Callout';
import {PageContainer} from '../../components/common/PageContainer';
import {Text} from '../../components/common/Text';
import {usePlatform} from '../../context/PlatformContext';
import {useSession} from '../../context/SessionContext';
import {useCodeRequest} from '../../hooks/useCodeRequest';
import {getPendingRoute} from '../../navigation/pendingRoute';
import type {ScreenProps} from '../../navigation/types';
import type {SignOutReason} from '../../services/sessionStore';
import {layoutStyles, sizes, spacing} from '../../theme';

function getSignInReason(
  signOutReason: SignOutReason,
): 'JoinGroup' | 'ItemCode' | SignOutReason {
  const pendingName = getPendingRoute()?.name;
  if (pendingName === 'JoinGroup' || pendingName === 'ItemCode') {
    return pendingName;
  }
  return signOutReason;
}

export default function SignInScreen({
  navigation,
}: ScreenProps<'SignIn'>): ReactElement {
  const {t} = useTranslation();
  const {fixedServerUrl} = usePlatform();
  const {serverUrl, signOutReason} = useSession();
  const reason = getSignInReason(signOutReason);
  // Most invitees have no account, and signing up also signs in a known address.
  const {recipient, isCodeSent, recordSentCode, discardSentCode} =
    useCodeRequest(
      reason === 'JoinGroup' && !signOutReason
        ? {email: '', displayName: ''}
        : {email: ''},
    );

  function renderForm(): ReactElement {
    if (!serverUrl) {
      return <ServerAddressForm />;
    }
    return isCodeSent ? (
      <CodeForm recipient={recipient} onBack={discardSentCode} />
    ) : (
      <EmailForm initialRecipient={recipient} onCodeSent={recordSentCode} />
    );
  }

  return (
    <SafeAreaView edges={['top']} style={layoutStyles.fill}>
      <OfflineBanner />
      <PageContainer centered>
        <View style={[layoutStyles.column, styles.content]}>
          <View role="heading" aria-level={1}>
            <Logo large />
          </View>
          <Text color="secondaryText" centered style={styles.tagline}>
            {t('auth.tagline')}
          </Text>
          {reason && (
            <Callout
              tone={reason === 'cardRefused' ? 'error' : 'primary'}
              message={t(`auth.reasons.${reason}`)}
            />
          )}
          {renderForm()}
          <Button
            variant="outlined"
            icon="qr-code-scanner"
            title={t('auth.scanCard')}
            onPress={() => navigation.navigate('Scan')}
          />
          {!fixedServerUrl && serverUrl ? (
            <Button
              variant="text"
              compact
              icon="dns"
              title={t('common.labelledValue', {
                label: t('auth.titles.ServerAddress'),
                value: serverUrl,
              })}
              onPress={() => navigation.navigate('ServerAddress')}
            />
          ) : null}
        </View>
      </PageContainer>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: sizes.dialogWidth,
    alignSelf: 'center',
    paddingVertical: spacing.xl,
  },
  tagline: {marginBottom: spacing.sm},
});
