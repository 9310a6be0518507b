import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { SectionLabel, Text } from '../../../shared/components';
import type { Section } from '../services/catalog';
import { toGridRows, type GridRow } from '../services/gridRows';
import { SectionTabs } from './SectionTabs';

const SIDE_MARGINS = 24;
const NARROWEST_CELL = 44;
const MOSTLY_IN_VIEW = { itemVisiblePercentThreshold: 50, minimumViewTime: 0 };

interface EmojiGridProps {
  sections: Section[];
  onPick: (emoji: string) => void;
}

export function EmojiGrid({ sections, onPick }: EmojiGridProps): ReactElement {
  const list = useRef<FlashListRef<GridRow>>(null);
  const columns = Math.floor((useSafeAreaFrame().width - SIDE_MARGINS) / NARROWEST_CELL);
  const rows = useMemo(() => toGridRows(sections, columns), [sections, columns]);
  const titles = rows.filter((row) => row.kind === 'title').map((row) => row.section);
  const [current, setCurrent] = useState(titles[0]);

  function scrollTo(title: Section['title']): void {
    void list.current?.scrollToIndex({ index: rows.findIndex((row) => row.section === title) });
  }

  return (
    <>
      <FlashList
        ref={list}
        data={rows}
        getItemType={(row) => row.kind}
        renderItem={({ item }) => <Row row={item} columns={columns} onPick={onPick} />}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        viewabilityConfig={MOSTLY_IN_VIEW}
        onViewableItemsChanged={({ viewableItems }) => setCurrent(viewableItems[0]?.item.section)}
      />
      {titles.length > 1 && <SectionTabs titles={titles} current={current} onChoose={scrollTo} />}
    </>
  );
}

interface RowProps extends Pick<EmojiGridProps, 'onPick'> {
  row: GridRow;
  columns: number;
}

function Row({ row, columns, onPick }: RowProps): ReactElement {
  const { t } = useTranslation();
  if (row.kind === 'title') {
    return (
      <SectionLabel className="px-5 pb-1 pt-3">{t(`emoji.sections.${row.section}`)}</SectionLabel>
    );
  }
  // Cells are plain and keyed by place, so that a recycled row costs little in a fast scroll.
  return (
    <View className="flex-row px-3">
      {row.emojis.map(({ emoji, name }, place) => (
        <Pressable
          key={place}
          role="button"
          aria-label={name}
          onPress={() => onPick(emoji)}
          className="h-12 items-center justify-center rounded-field active:bg-quiet"
          style={{ width: `${100 / columns}%` }}
        >
          <Text variant="title" weight="regular" allowFontScaling={false}>
            {emoji}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
