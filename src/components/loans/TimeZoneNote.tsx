import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {usePlatform} from '../../context/PlatformContext';
import {Text} from '../common/Text';

/** Renders nothing when the device is in timeZone. */
export function TimeZoneNote({
  timeZone,
}: {
  timeZone: string;
}): ReactElement | null {
  const {t} = useTranslation();
  const deviceTimeZone = usePlatform().getDeviceLocale().timeZone;
  return timeZone === deviceTimeZone ? null : (
    <Text variant="caption">
      {t('loans.calendar.timeZone', {timeZone: timeZone.replace(/_/g, ' ')})}
    </Text>
  );
}
