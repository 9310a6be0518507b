import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, Skeleton, SkeletonGroup, Text } from '../../../../shared/components';
import { useIsCramped } from '../../../../shared/hooks/useIsCramped';
import { useAppNavigation } from '../../../../shared/navigation/routes';
import { MemberAvatar, useSelf } from '../../../members';

/** The name takes the spare width. When there is none, Edit drops to fill a line of its own. */
export function ProfileCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const me = useSelf();
  const isCramped = useIsCramped();
  if (!me) return <LoadingCard />;
  return (
    <Card className="flex-row flex-wrap items-center gap-3">
      <View className="shrink grow-[100] flex-row items-center gap-3">
        {!isCramped && <MemberAvatar userId={me.id} size={56} />}
        <View className="shrink">
          <Text variant="heading" numberOfLines={2} className="text-left">
            {me.displayName}
          </Text>
          <Text variant="small" tone="hint">
            {t(`members.handle.${me.role}`, { username: me.username })}
          </Text>
        </View>
      </View>
      <Button
        label={t('common.edit')}
        aria-label={t('settings.profile.title')}
        variant="quiet"
        size="small"
        className="grow"
        onPress={() => navigation.navigate('EditProfile')}
      />
    </Card>
  );
}

function LoadingCard(): ReactElement {
  return (
    <Card>
      <SkeletonGroup className="flex-row items-center gap-3">
        <Skeleton className="size-14 rounded-full" />
        <Skeleton className="h-4 w-2/5 rounded-full" />
      </SkeletonGroup>
    </Card>
  );
}
