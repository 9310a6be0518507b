import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Stack, STACK_OPTIONS } from '../../../src/core/navigation/stack';
import { ServiceProviders } from '../../../src/core/providers/ServiceProviders';
import { UiProviders } from '../../../src/core/providers/UiProviders';
import { MediaViewerScreen } from '../../../src/features/media';
import { ConversationScreen } from '../../../src/features/messages';
import { PollComposerScreen } from '../../../src/features/polls';
import { OverlayHost } from '../../../src/shared/components';
import { DeviceProvider } from '../../../src/shared/device/Device';
import type { StackRoutes } from '../../../src/shared/navigation/routes';
import { general } from '../fixtures';
import { fillIn, pressButton } from './forms';
import { startPhone, type Scene, type TestPhone } from './TestPhone';

interface OpenConversation {
  phone: TestPhone;
  navigation: ReturnType<typeof createNavigationContainerRef<StackRoutes>>;
}

/** The scene's first conversation, with the app's services. The route `Tabs` is a blank screen. */
export async function renderConversation(
  scene: Scene = {},
  messageId?: string,
): Promise<OpenConversation> {
  const phone = await startPhone(scene);
  await phone.untilLoaded();
  const navigation = createNavigationContainerRef<StackRoutes>();
  const params = { conversationId: (scene.conversations?.[0] ?? general).id, messageId };
  render(
    <DeviceProvider value={phone.device}>
      <UiProviders>
        <ServiceProviders services={phone.services}>
          <NavigationContainer ref={navigation}>
            <Stack.Navigator screenOptions={STACK_OPTIONS}>
              <Stack.Screen
                name="Conversation"
                component={ConversationScreen}
                initialParams={params}
              />
              <Stack.Screen name="MediaViewer" component={MediaViewerScreen} />
              <Stack.Screen name="PollComposer" component={PollComposerScreen} />
              <Stack.Screen name="Tabs">{() => null}</Stack.Screen>
            </Stack.Navigator>
            <OverlayHost />
          </NavigationContainer>
        </ServiceProviders>
      </UiProviders>
    </DeviceProvider>,
  );
  return { phone, navigation };
}

export async function sendMessage(text: string): Promise<void> {
  await fillIn({ Message: text });
  await pressButton('Send');
}

export async function holdMessage(text: string): Promise<void> {
  fireEvent(await screen.findByText(text), 'longPress');
  await screen.findByRole('button', { name: 'Dismiss' });
}
