import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { IconButton, type IconName } from '../../../shared/components';
import type { Section } from '../services/catalog';

type Title = Section['title'];

const ICONS: Record<Title, IconName> = {
  results: 'search-outline',
  recent: 'time-outline',
  smileys_emotion: 'happy-outline',
  people_body: 'hand-left-outline',
  animals_nature: 'paw-outline',
  food_drink: 'pizza-outline',
  travel_places: 'airplane-outline',
  activities: 'football-outline',
  objects: 'bulb-outline',
  symbols: 'shapes-outline',
  flags: 'flag-outline',
};

interface SectionTabsProps {
  titles: Title[];
  current: Title | undefined;
  onChoose: (title: Title) => void;
}

export function SectionTabs({ titles, current, onChoose }: SectionTabsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="tablist" className="border-t border-card-outline">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow justify-between px-3 py-1"
      >
        {titles.map((title) => (
          <IconButton
            key={title}
            role="tab"
            aria-selected={title === current}
            icon={ICONS[title]}
            iconSize={20}
            label={t(`emoji.sections.${title}`)}
            variant={title === current ? 'quiet' : 'plain'}
            tone={title === current ? 'action' : 'hint'}
            onPress={() => onChoose(title)}
          />
        ))}
      </ScrollView>
    </View>
  );
}
