import type { Member } from '@trail-camera/contract/locations';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar, OptionRow } from '../../../ui';

const AVATAR_SIZE = 36;

interface RecipientListProps {
  partners: Member[];
  selectedIds: string[];
  onChange: (userIds: string[]) => void;
}

export function RecipientList({ partners, selectedIds, onChange }: RecipientListProps): ReactNode {
  return (
    <View>
      {partners.map(({ userId, displayName }) => {
        const isSelected = selectedIds.includes(userId);
        return (
          <OptionRow
            key={userId}
            role="checkbox"
            leading={<Avatar name={displayName} size={AVATAR_SIZE} />}
            title={displayName}
            isSelected={isSelected}
            onPress={() =>
              onChange(isSelected ? selectedIds.filter((id) => id !== userId) : [...selectedIds, userId])
            }
          />
        );
      })}
    </View>
  );
}
