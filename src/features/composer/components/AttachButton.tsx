import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { IconButton, SheetAction, useSheets, type IconName } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { colors } from '../../../shared/theme/tokens';
import { useAttach, type AttachSource } from '../hooks/useAttach';
import type { Notify } from '../hooks/useNotice';

type Choice = AttachSource | 'poll';

// Android's camera takes either a photo or a video, so each has a row.
const MENU: { choice: Choice; icon: IconName }[] = [
  { choice: 'library', icon: 'images-outline' },
  { choice: 'photo', icon: 'camera-outline' },
  { choice: 'video', icon: 'videocam-outline' },
  { choice: 'files', icon: 'document-outline' },
  { choice: 'poll', icon: 'stats-chart-outline' },
];

interface AttachButtonProps {
  conversationId: string;
  notify: Notify;
}

export function AttachButton({ conversationId, notify }: AttachButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const sheets = useSheets();
  const { attachFrom, isPicking } = useAttach(conversationId, notify);

  // The answer comes once the sheet has gone, which is when iOS can present a picker.
  async function openMenu(): Promise<void> {
    const chosen = await sheets.ask<Choice>((answer) => (
      <View>
        {MENU.map(({ choice, icon }) => (
          <SheetAction
            key={choice}
            icon={icon}
            label={t(`composer.menu.${choice}`)}
            onPress={() => answer(choice)}
          />
        ))}
      </View>
    ));
    if (chosen === 'poll') navigation.navigate('PollComposer', { conversationId });
    else if (chosen) attachFrom(chosen);
  }

  if (isPicking) {
    return (
      <View className="size-11 items-center justify-center rounded-full bg-field">
        <ActivityIndicator aria-label={t('composer.attaching')} color={colors.hint} />
      </View>
    );
  }
  return (
    <IconButton
      variant="field"
      icon="add"
      label={t('composer.attach')}
      onPress={() => void openMenu()}
    />
  );
}
