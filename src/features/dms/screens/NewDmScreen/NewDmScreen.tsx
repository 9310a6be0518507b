import { LIMITS, type User } from '@porchlight/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  OfflinePill,
  Screen,
  ScreenHeader,
  SearchField,
  useToast,
} from '../../../../shared/components';
import { useIsOffline } from '../../../../shared/services';
import { useBuddies } from '../../../members';
import { BuddyChoices } from './BuddyChoices';
import { OpenDmButton } from './OpenDmButton';
import { PickedBuddies } from './PickedBuddies';

// NativeWind's classes don't reach keyboard-controller's animated views.
const FILL = { flex: 1 };

export function NewDmScreen(): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const insets = useSafeAreaInsets();
  const isOffline = useIsOffline();
  const buddies = useBuddies();
  const [query, setQuery] = useState('');
  const [pickedIds, setPickedIds] = useState<string[]>([]);
  // Someone who leaves the server meanwhile drops out here.
  const picked = pickedIds.flatMap((id) => buddies.filter((buddy) => buddy.id === id));

  function toggle({ id }: User): void {
    if (pickedIds.includes(id)) {
      setPickedIds(pickedIds.filter((other) => other !== id));
    } else if (picked.length < LIMITS.dmBuddies.max) {
      setPickedIds([...pickedIds, id]);
      setQuery('');
    } else {
      toast.error(t('dms.full', { max: LIMITS.dmBuddies.max }));
    }
  }

  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={FILL}>
      <Screen>
        <ScreenHeader title={t('dms.title')} leading="close" />
        {isOffline && <OfflinePill message={t('dms.offline')} className="mx-5" />}
        {buddies.length > 0 && (
          <SearchField
            label={t('dms.find')}
            value={query}
            onChangeText={setQuery}
            className="px-5 py-2"
          />
        )}
        {picked.length > 0 && <PickedBuddies buddies={picked} onRemove={toggle} />}
        <BuddyChoices query={query} pickedIds={pickedIds} onToggle={toggle} />
        {buddies.length > 0 && <OpenDmButton buddies={picked} />}
      </Screen>
    </KeyboardAvoidingView>
  );
}
