import type { MediaItem, MediaQuery, Server } from '@porchlight/contract';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import {
  useNavigation,
  type CompositeScreenProps,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabRoutes = {
  Rooms: undefined;
  Buddies: undefined;
  Media: undefined;
  Search: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Welcome: undefined;
  CreateAccount: { server: Server; inviteCode: string };
  SignIn: undefined;
  NewPassword: { server: Server; code: string; username: string };
  Removed: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Archived: undefined;
  NewDm: undefined;
  Notifications: undefined;
  /** With `messageId`, it opens at that message and highlights it. Null goes to the newest. */
  Conversation: { conversationId: string; messageId?: string | null };
  /** It swipes through one message's attachments, or through Media under a filter. */
  MediaViewer: {
    attachmentId: string;
    among: MediaItem[] | Pick<MediaQuery, 'type' | 'conversationId'>;
  };
  ConversationSearch: { conversationId: string };
  VoiceRoom: { conversationId: string };
  ScreenViewer: { conversationId: string; sharerId: string };
  /** With `unsentId`, it starts from that poll in the outbox, and replaces it. */
  PollComposer: { conversationId: string; unsentId?: string };
  EditProfile: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
  HostAdmin: { segment: 'invites' | 'rooms' | 'members' };
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export type TabProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  NativeStackScreenProps<StackRoutes>
>;

export function useAppNavigation(): NativeStackNavigationProp<StackRoutes> {
  return useNavigation<NativeStackNavigationProp<StackRoutes>>();
}
