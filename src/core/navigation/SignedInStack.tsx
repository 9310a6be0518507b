import { NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { HostAdminScreen } from '../../features/admin';
import { NewPasswordScreen } from '../../features/auth';
import { NewDmScreen } from '../../features/dms';
import { ArchivedScreen } from '../../features/home';
import { KnockBanner } from '../../features/knocks';
import { MediaViewerScreen } from '../../features/media';
import { ConversationScreen } from '../../features/messages';
import {
  NotificationsHost,
  NotificationsScreen,
  useReportOnScreen,
} from '../../features/notifications';
import { useDroppedWriteToasts } from '../../features/outbox';
import { PollComposerScreen } from '../../features/polls';
import { ConversationSearchScreen } from '../../features/search';
import {
  ChangePasswordScreen,
  DeleteAccountScreen,
  EditProfileScreen,
} from '../../features/settings';
import { ScreenViewerScreen, useCallFailureToasts, VoiceRoomScreen } from '../../features/voice';
import { OverlayHost } from '../../shared/components';
import type { ScreenProps } from '../../shared/navigation/routes';
import { navigationTheme } from '../../shared/theme/navigationTheme';
import { Stack, STACK_OPTIONS } from './stack';
import { Tabs } from './Tabs';

/** Going from one conversation to another reuses the route, so the key gives it a fresh screen. */
function ConversationRoute(props: ScreenProps<'Conversation'>): ReactElement {
  const { conversationId } = props.route.params;
  useReportOnScreen(conversationId);
  return <ConversationScreen key={conversationId} {...props} />;
}

export function SignedInStack(): ReactElement {
  useDroppedWriteToasts();
  useCallFailureToasts();
  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Archived" component={ArchivedScreen} />
        <Stack.Screen
          name="NewDm"
          component={NewDmScreen}
          options={{ animation: 'slide_from_bottom' }}
        />
        <Stack.Screen name="Conversation" component={ConversationRoute} />
        <Stack.Screen
          name="MediaViewer"
          component={MediaViewerScreen}
          options={{ animation: 'fade', orientation: 'default', gestureEnabled: false }}
        />
        <Stack.Screen name="ConversationSearch" component={ConversationSearchScreen} />
        <Stack.Screen
          name="PollComposer"
          component={PollComposerScreen}
          options={{ animation: 'slide_from_bottom' }}
        />
        <Stack.Screen
          name="VoiceRoom"
          component={VoiceRoomScreen}
          options={{ animation: 'slide_from_bottom' }}
        />
        <Stack.Screen
          name="ScreenViewer"
          component={ScreenViewerScreen}
          options={{ animation: 'fade', orientation: 'default', gestureEnabled: false }}
        />
        <Stack.Screen name="Notifications" component={NotificationsScreen} />
        <Stack.Screen name="EditProfile" component={EditProfileScreen} />
        <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
        <Stack.Screen name="NewPassword" component={NewPasswordScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        <Stack.Screen name="HostAdmin" component={HostAdminScreen} />
      </Stack.Navigator>
      <NotificationsHost />
      <OverlayHost banner={<KnockBanner />} />
    </NavigationContainer>
  );
}
