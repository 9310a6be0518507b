import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../shared/components';
import { EmojiPicker } from '../../emoji';

interface StatusEmojiSheetProps {
  current: string | null;
  onChoose: (emoji: string | null) => void;
}

export function StatusEmojiSheet({ current, onChoose }: StatusEmojiSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <View className="flex-row flex-wrap justify-between px-1 pb-1">
        <Button
          label={t('common.back')}
          icon="chevron-back"
          variant="plain"
          size="medium"
          onPress={() => onChoose(current)}
        />
        {current ? (
          <Button
            label={t('common.removeNamed', { name: current })}
            variant="plain"
            size="medium"
            onPress={() => onChoose(null)}
          />
        ) : null}
      </View>
      <EmojiPicker onPick={onChoose} />
    </>
  );
}
