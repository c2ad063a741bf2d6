import {hasPermission, type Group, type Item} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useGroups} from '../../../hooks/useGroups';
import {layoutStyles} from '../../../theme';
import {Card} from '../../common/Card';
import {Chip} from '../../common/Chip';
import {FieldMessage} from '../../common/FieldMessage';
import type {ItemFormControl} from './itemFormSchema';

interface TargetGroupsCardProps {
  control: ItemFormControl;
  ownerGroup: Group;
  item?: Item;
}

/** Offers the groups that list the item and those that the user administers. Renders nothing when there is no other. */
export function TargetGroupsCard({
  control,
  ownerGroup,
  item,
}: TargetGroupsCardProps): ReactElement | null {
  const {t} = useTranslation();
  const {data: groups = []} = useGroups();
  const {field, fieldState} = useController({control, name: 'groupIds'});
  const adminGroups = groups.filter(({role}) =>
    hasPermission(role, 'manageItems'),
  );
  const groupNamesById = new Map(
    [...adminGroups, ...(item?.groups ?? [])].map(({id, name}) => [id, name]),
  );
  groupNamesById.delete(ownerGroup.id);

  function toggleGroup(groupId: string): void {
    field.onChange(
      field.value.includes(groupId)
        ? field.value.filter(id => id !== groupId)
        : [...field.value, groupId],
    );
  }

  if (groupNamesById.size === 0) {
    return null;
  }
  return (
    <Card title={t('items.editor.targetGroups')}>
      <View style={layoutStyles.wrappingRow}>
        {[...groupNamesById].map(([groupId, name]) => (
          <Chip
            key={groupId}
            icon="groups"
            title={name}
            selected={field.value.includes(groupId)}
            onPress={() => toggleGroup(groupId)}
          />
        ))}
      </View>
      <FieldMessage
        error={fieldState.error?.message}
        hint={t('items.editor.targetGroupsHint', {groupName: ownerGroup.name})}
      />
    </Card>
  );
}
