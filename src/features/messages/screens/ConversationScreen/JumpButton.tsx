import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, IconButton } from '../../../../shared/components';

// NativeWind's classes don't reach keyboard-controller's animated views.
const IN_THE_CORNER = { position: 'absolute', right: 12, bottom: 12 } as const;

interface JumpButtonProps {
  isFinding: boolean;
  onPress: () => void;
}

/** Floats above the composer: the way back to the newest message, or a jump that is under way. */
export function JumpButton({ isFinding, onPress }: JumpButtonProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }} style={IN_THE_CORNER}>
      {isFinding ? (
        <Button loading variant="quiet" size="medium" label={t('messages.jump.finding')} />
      ) : (
        <IconButton
          icon="chevron-down"
          variant="quiet"
          label={t('messages.jump.toNewest')}
          onPress={() => onPress()}
          className="border border-field-outline"
        />
      )}
    </KeyboardStickyView>
  );
}
