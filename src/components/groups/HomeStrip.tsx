import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSession} from '../../context/SessionContext';
import {useGroup} from '../../hooks/useGroups';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {layoutStyles} from '../../theme';
import {Icon} from '../common/Icon';
import {Text} from '../common/Text';
import {Touchable} from '../common/Touchable';
import {TopStrip} from './TopStrip';

/** groupId is undefined until the groups have loaded. */
export function HomeStrip({groupId}: {groupId?: string}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {isCardSession} = useSession();
  const name = useGroup(groupId)?.name ?? t('app.name');
  const title = (
    <Text
      variant="title"
      color="primary"
      numberOfLines={1}
      style={layoutStyles.shrink}>
      {name}
    </Text>
  );

  return (
    <TopStrip>
      <View role="heading" aria-level={1} style={layoutStyles.shrink}>
        {isCardSession ? (
          title
        ) : (
          <Touchable
            aria-label={t('groups.switchGroup', {name})}
            onPress={() => navigation.navigate('GroupPicker')}
            style={styles.button}>
            {title}
            <Icon name="expand-more" />
          </Touchable>
        )}
      </View>
    </TopStrip>
  );
}

const styles = StyleSheet.create({
  button: {flexDirection: 'row', alignItems: 'center'},
});
