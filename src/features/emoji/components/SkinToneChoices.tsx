import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SKIN_TONES, withSkinTone, type SkinTone } from '../services/skinTones';
import { EmojiButton } from './EmojiButton';

export function sampleOf(tone: SkinTone): string {
  return withSkinTone('👋', tone);
}

interface SkinToneChoicesProps {
  selected: SkinTone;
  onChoose: (tone: SkinTone) => void;
}

export function SkinToneChoices({ selected, onChoose }: SkinToneChoicesProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row justify-between px-5 pb-2">
      {SKIN_TONES.map((tone) => (
        <EmojiButton
          key={tone}
          emoji={sampleOf(tone)}
          label={t(`emoji.skinTones.${tone}`)}
          selected={tone === selected}
          onPress={() => onChoose(tone)}
        />
      ))}
    </View>
  );
}
