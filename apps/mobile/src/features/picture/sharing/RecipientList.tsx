import type { Member } from '@trail-camera/contract/locations';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar, OptionRow, toggleValue } from '../../../ui';

const AVATAR_SIZE = 36;

type RecipientListProps = {
  partners: Member[];
  selectedIds: string[];
  onChange: (userIds: string[]) => void;
};

export function RecipientList({ partners, selectedIds, onChange }: RecipientListProps): ReactNode {
  return (
    <View>
      {partners.map(({ userId, displayName }) => (
        <OptionRow
          key={userId}
          role="checkbox"
          leading={<Avatar name={displayName} size={AVATAR_SIZE} />}
          title={displayName}
          isSelected={selectedIds.includes(userId)}
          onPress={() => onChange(toggleValue(selectedIds, userId))}
        />
      ))}
    </View>
  );
}
