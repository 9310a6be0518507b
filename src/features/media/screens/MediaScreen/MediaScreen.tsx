import { attachmentTypeSchema } from '@porchlight/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Chip, ChoiceChip, OfflinePill, Screen, TabHeader } from '../../../../shared/components';
import { useIsOffline } from '../../../../shared/services';
import { useConversationOptions } from '../../../conversations';
import { useMediaList } from '../../hooks/useMediaList';
import type { MediaFilter } from '../../services/mediaList';
import { MediaGrid } from './MediaGrid';
import { NoMedia } from './NoMedia';

const TYPES = [undefined, ...attachmentTypeSchema.options];

export function MediaScreen(): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<MediaFilter>({});
  const list = useMediaList(filter);
  const conversations = useConversationOptions();
  const isOffline = useIsOffline();
  const hasItems = list.items.length > 0;

  return (
    <Screen edges={['top']}>
      <TabHeader
        title={t('gallery.title')}
        trailing={
          <ChoiceChip
            title={t('gallery.where')}
            anyLabel={t('gallery.everywhere')}
            options={conversations}
            value={filter.conversationId}
            onChange={(conversationId) => setFilter({ ...filter, conversationId })}
          />
        }
      />
      <View>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerClassName="gap-1.5 px-5 pb-1"
        >
          {TYPES.map((type) => (
            <Chip
              key={type ?? 'all'}
              label={t(`gallery.types.${type ?? 'all'}`)}
              selected={type === filter.type}
              onPress={() => setFilter({ ...filter, type })}
            />
          ))}
        </ScrollView>
      </View>
      {isOffline && hasItems && (
        <OfflinePill message={t('gallery.offline')} className="mx-5 my-1" />
      )}
      {hasItems ? (
        <MediaGrid key={`${filter.type} ${filter.conversationId}`} list={list} filter={filter} />
      ) : (
        <NoMedia list={list} filter={filter} onShowAll={() => setFilter({})} />
      )}
    </Screen>
  );
}
