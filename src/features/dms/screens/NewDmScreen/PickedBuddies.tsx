import type { User } from '@porchlight/contract';
import { useRef, type ComponentRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Chip } from '../../../../shared/components';
import { MemberAvatar } from '../../../members';

interface PickedBuddiesProps {
  buddies: User[];
  onRemove: (buddy: User) => void;
}

/** One line that scrolls, so that eight names leave room for the list and the keyboard. */
export function PickedBuddies({ buddies, onRemove }: PickedBuddiesProps): ReactElement {
  const line = useRef<ComponentRef<typeof ScrollView>>(null);
  return (
    <View>
      <ScrollView
        ref={line}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={() => line.current?.scrollToEnd({ animated: false })}
        contentContainerClassName="gap-1.5 px-5"
      >
        {buddies.map((buddy) => (
          <View key={buddy.id} className="max-w-56">
            <Chip
              label={buddy.displayName}
              leading={<MemberAvatar userId={buddy.id} size={28} />}
              removable
              onPress={() => onRemove(buddy)}
            />
          </View>
        ))}
      </ScrollView>
    </View>
  );
}
