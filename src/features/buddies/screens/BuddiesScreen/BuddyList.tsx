import type { User } from '@porchlight/contract';
import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';
import {
  ErrorState,
  SectionLabel,
  SkeletonRows,
  useTabBarClearance,
} from '../../../../shared/components';
import { describeError } from '../../../../shared/services';
import { NoBuddies } from '../../../dms';
import type { BuddySection } from '../../services/groups';
import { BuddyRow } from './BuddyRow';
import { MyStatusCard } from './MyStatusCard';
import { useBuddySections } from './useBuddySections';

/** A screenful. Each section's heading and foot count as rows too. */
const FIRST_ROWS = 20;

export function BuddyList(): ReactElement {
  const { t } = useTranslation();
  const { sections, isLoading, error, retry } = useBuddySections();
  const paddingBottom = useTabBarClearance();
  const list = useRef<SectionList<User, BuddySection>>(null);
  useScrollToTop(list);

  function renderEmpty(): ReactElement {
    if (error) return <ErrorState cause={describeError(error, t)} onRetry={retry} />;
    return isLoading ? <SkeletonRows /> : <NoBuddies />;
  }

  return (
    <SectionList
      ref={list}
      sections={sections}
      initialNumToRender={FIRST_ROWS}
      stickySectionHeadersEnabled={false}
      renderSectionHeader={({ section: { key } }) => (
        <SectionLabel tone={key === 'voice' ? 'live' : 'hint'} className="px-5 pb-2 pt-4">
          {t(`buddies.groups.${key}`)}
        </SectionLabel>
      )}
      renderItem={({ item }) => <BuddyRow buddy={item} />}
      ListHeaderComponent={MyStatusCard}
      ListEmptyComponent={renderEmpty()}
      contentContainerStyle={{ flexGrow: 1, paddingBottom }}
    />
  );
}
