import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState, PINNED_TEXT_GROWTH, SearchField } from '../../../shared/components';
import { useEmojiHabits } from '../hooks/useEmojiHabits';
import { loadCatalog, nameEach, type Section } from '../services/catalog';
import { searchEmoji } from '../services/search';
import type { SkinTone } from '../services/skinTones';
import { EmojiButton } from './EmojiButton';
import { EmojiGrid } from './EmojiGrid';
import { sampleOf, SkinToneChoices } from './SkinToneChoices';

function sectionsFor(catalog: Section[], query: string, recents: string[]): Section[] {
  if (query.trim() !== '') return [{ title: 'results', emojis: searchEmoji(catalog, query) }];
  return [{ title: 'recent', emojis: nameEach(catalog, recents) }, ...catalog];
}

/** It fills the height that it is given, so its sheet needs `hasOwnList`. */
export function EmojiPicker({ onPick }: { onPick: (emoji: string) => void }): ReactElement {
  const { t } = useTranslation();
  const { recents, skinTone, isLoading, noteUse, setSkinTone } = useEmojiHabits();
  const [query, setQuery] = useState('');
  const [isChoosingTone, setIsChoosingTone] = useState(false);
  const catalog = useMemo(() => loadCatalog(skinTone), [skinTone]);
  const sections = useMemo(() => sectionsFor(catalog, query, recents), [catalog, query, recents]);
  const hasAny = sections.some((section) => section.emojis.length > 0);

  function chooseTone(tone: SkinTone): void {
    setSkinTone(tone);
    setIsChoosingTone(false);
  }

  function pick(emoji: string): void {
    noteUse(emoji);
    onPick(emoji);
  }

  return (
    <View className="flex-1">
      <View className="flex-row items-center gap-2 px-5 pb-2">
        <SearchField
          label={t('emoji.search')}
          value={query}
          onChangeText={setQuery}
          maxFontSizeMultiplier={PINNED_TEXT_GROWTH}
          className="flex-1"
        />
        <EmojiButton
          emoji={sampleOf(skinTone)}
          label={t('emoji.chooseSkinTone')}
          selected={isChoosingTone}
          onPress={() => setIsChoosingTone(!isChoosingTone)}
        />
      </View>
      {isChoosingTone && <SkinToneChoices selected={skinTone} onChoose={chooseTone} />}
      {hasAny && !isLoading && <EmojiGrid key={query} sections={sections} onPick={pick} />}
      {!hasAny && (
        <EmptyState
          icon="search-outline"
          title={t('emoji.noMatch.title')}
          body={t('emoji.noMatch.body')}
        />
      )}
    </View>
  );
}
