import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import {
  Chip,
  CHOICE_PICTURE_SIZE,
  ChoiceChip,
  type PickerOption,
} from '../../../../shared/components';
import { compareNames } from '../../../../shared/utils/compareNames';
import { useConversationOptions } from '../../../conversations';
import { MemberAvatar, useMembers } from '../../../members';
import type { Filters } from '../../services/results';

interface FilterChipsProps {
  filters: Filters;
  onChange: (filters: Filters) => void;
  disabled: boolean;
}

type Option = PickerOption<string>;

function byLabel(first: Option, second: Option): number {
  return compareNames(first.label, second.label);
}

function useSenderOptions(): Option[] {
  return (useMembers().data ?? [])
    .map(({ id, displayName, username }) => ({
      value: id,
      label: displayName,
      subtitle: `@${username}`,
      leading: <MemberAvatar userId={id} size={CHOICE_PICTURE_SIZE} />,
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
