import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Card, Icon, Text, Touchable } from '../../../../shared/components';
import { useIsCramped } from '../../../../shared/hooks/useIsCramped';
import { useAppNavigation } from '../../../../shared/navigation/routes';
import { useClient } from '../../../../shared/services';
import { useMemberName } from '../../../members';
import { SharedScreen, USUAL_SHAPE } from '../../components/SharedScreen';
import type { Call } from '../../services/Call';

/** The page's margin and the card's outline. */
const SIDE = 21;

export function SharerTile({ call, sharerId }: { call: Call; sharerId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const name = useMemberName(sharerId);
  const isMine = sharerId === useClient().userId;
  const caption = isMine ? t('voice.screen.youAreSharing') : t('voice.screen.sharing', { name });
  const width = useWindowDimensions().width - 2 * SIDE;
  const isCramped = useIsCramped();
  const { conversationId } = call;

  return (
    <Touchable
      aria-label={`${caption}, ${t('voice.screen.watch')}`}
      onPress={() => navigation.navigate('ScreenViewer', { conversationId, sharerId })}
    >
      <Card padded={false} className="overflow-hidden">
        <View className="items-center bg-black">
          <SharedScreen key={sharerId} call={call} space={{ width, height: width / USUAL_SHAPE }} />
        </View>
        <View className="min-h-11 flex-row items-center gap-2 px-4 py-2">
          <Icon name="desktop-outline" size={18} tone="live" />
          <Text variant="small" numberOfLines={2} className="min-w-0 flex-1">
            {caption}
          </Text>
          {isCramped ? (
            <Icon name="expand" size={20} tone="action" />
          ) : (
            <Text variant="small" weight="medium" tone="action">
              {t('voice.screen.watch')}
            </Text>
          )}
        </View>
      </Card>
    </Touchable>
  );
}
