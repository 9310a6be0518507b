import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Chip, Icon, usePickOption, type PickerOption } from '../../../../shared/components';
import { useConversations, useTitleOf } from '../../../conversations';
import { MemberAvatar, useMembers } from '../../../members';
import type { Filters } from '../../services/results';

interface FilterChipsProps {
  filters: Filters;
  onChange: (filters: Filters) => void;
  disabled: boolean;
}

type Option = PickerOption<string>;

const PICTURE_SIZE = 28;

function byLabel(first: Option, second: Option): number {
  return first.label.localeCompare(second.label);
}

/** Rooms, then DMs. */
function useConversationOptions(): Option[] {
  const conversations = useConversations().data ?? [];
  const titleOf = useTitleOf();
  return ['room', 'dm'].flatMap((kind) =>
    conversations
      .filter((conversation) => conversation.kind === kind)
      .map((conversation) => ({
        value: conversation.id,
        label: titleOf(conversation),
        leading: (
          <Icon
            name={kind === 'room' ? 'chatbubbles-outline' : 'person-outline'}
            size={PICTURE_SIZE}
            tone="action"
          />
        ),
      }))
      .sort(byLabel),
  );
}

function useSenderOptions(): Option[] {
  return (useMembers().data ?? [])
    .map(({ id, displayName, username }) => ({
      value: id,
      label: displayName,
      subtitle: `@${username}`,
      leading: <MemberAvatar userId={id} size={PICTURE_SIZE} />,
    }))
    .sort(byLabel);
}

export function FilterChips({ filters, onChange, disabled }: FilterChipsProps): ReactElement {
  const { t } = useTranslation();
  const conversations = useConversationOptions();
  const senders = useSenderOptions();
  return (
    <View className={disabled ? 'opacity-50' : undefined}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-1.5 px-5 py-2"
      >
        <ChoiceChip
          title={t('search.filters.where')}
          anyLabel={t('search.filters.everywhere')}
          options={conversations}
          value={filters.conversationId}
          disabled={disabled}
          onChange={(conversationId) => onChange({ ...filters, conversationId })}
        />
        <ChoiceChip
          title={t('search.filters.who')}
          anyLabel={t('search.filters.anyone')}
          options={senders}
          value={filters.senderId}
          disabled={disabled}
          onChange={(senderId) => onChange({ ...filters, senderId })}
        />
        <Chip
          icon="attach"
          label={t('search.filters.hasFile')}
          selected={Boolean(filters.hasAttachment)}
          disabled={disabled}
          onPress={() => onChange({ ...filters, hasAttachment: !filters.hasAttachment })}
        />
      </ScrollView>
    </View>
  );
}

interface ChoiceChipProps {
  title: string;
  anyLabel: string;
  options: Option[];
  value: string | undefined;
  disabled: boolean;
  onChange: (value: string | undefined) => void;
}

function ChoiceChip({
  title,
  anyLabel,
  options,
  value,
  disabled,
  onChange,
}: ChoiceChipProps): ReactElement {
  const { t } = useTranslation();
  const pickOption = usePickOption();
  const choice = options.find((option) => option.value === value)?.label ?? anyLabel;

  async function pick(): Promise<void> {
    const leading = <Icon name="apps-outline" size={PICTURE_SIZE} tone="action" />;
    const picked = await pickOption<string | null>({
      title,
      options: [{ value: null, label: anyLabel, leading }, ...options],
      selected: value ?? null,
    });
    if (picked !== undefined) onChange(picked ?? undefined);
  }

  return (
    <View className="max-w-56">
      <Chip
        dropdown
        label={choice}
        aria-label={t('search.filters.spoken', { filter: title, choice })}
        selected={value !== undefined}
        disabled={disabled}
        onPress={() => void pick()}
      />
    </View>
  );
}
