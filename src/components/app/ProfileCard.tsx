import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {layoutStyles} from '../../theme';
import {Avatar} from '../common/Avatar';
import {Card} from '../common/Card';
import {Text} from '../common/Text';

interface ProfileCardProps {
  name: string;
  detail: string;
  action?: ReactNode;
}

/** Names the person or group that a settings screen is about. */
export function ProfileCard({
  name,
  detail,
  action,
}: ProfileCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <Avatar name={name} size={56} />
      <View style={layoutStyles.fill}>
        <Text variant="title" numberOfLines={2}>
          {name}
        </Text>
        <Text color="secondaryText" numberOfLines={2}>
          {detail}
        </Text>
      </View>
      {action}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center'},
});
