import {LOCALES, type Locale} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {resolveLocale, useAppearance} from '../../context/AppearanceContext';
import {usePlatform} from '../../context/PlatformContext';
import {useSession} from '../../context/SessionContext';
import {useUpdateProfile} from '../../hooks/useProfile';
import {languageNames} from '../../i18n';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {layoutStyles} from '../../theme';
import {Card} from '../common/Card';
import {InlineError} from '../common/InlineError';
import {SegmentedControl} from '../common/SegmentedControl';
import {SettingsRow} from '../common/SettingsRow';
import {Text} from '../common/Text';

const APPEARANCES = ['system', 'light', 'dark'] as const;
const LANGUAGES = ['system', ...LOCALES] as const;

export function PreferencesCard(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {fixedServerUrl, getDeviceLocale} = usePlatform();
  const {isCardSession, serverUrl} = useSession();
  const {preferences, updatePreferences} = useAppearance();
  const updateProfile = useUpdateProfile();

  function handleLanguageChange(language: 'system' | Locale): void {
    updatePreferences({language});
    if (!isCardSession) {
      // The account's locale selects the language of its emails.
      updateProfile.mutate({
        locale: resolveLocale(language, getDeviceLocale().languageTag),
      });
    }
  }

  return (
    <Card title={t('account.settings')}>
      <View style={layoutStyles.compactColumn}>
        <Text bold aria-hidden>
          {t('account.appearance')}
        </Text>
        <SegmentedControl
          label={t('account.appearance')}
          options={APPEARANCES.map(value => ({
            value,
            label: t(`account.appearances.${value}`),
          }))}
          value={preferences.appearance}
          onChange={appearance => updatePreferences({appearance})}
        />
      </View>
      <View style={layoutStyles.compactColumn}>
        <Text bold aria-hidden>
          {t('account.language')}
        </Text>
        <SegmentedControl
          label={t('account.language')}
          options={LANGUAGES.map(value => ({
            value,
            label:
              value === 'system'
                ? t('account.appearances.system')
                : languageNames[value],
          }))}
          value={preferences.language}
          onChange={handleLanguageChange}
        />
      </View>
      <InlineError
        error={updateProfile.error}
        onRetry={() => handleLanguageChange(preferences.language)}
      />
      {!fixedServerUrl && !isCardSession && (
        <SettingsRow
          icon="dns"
          title={t('auth.titles.ServerAddress')}
          subtitle={serverUrl ?? undefined}
          onPress={() => navigation.navigate('ServerAddress')}
        />
      )}
    </Card>
  );
}
