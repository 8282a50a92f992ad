import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { PictureFilter } from '@trail-camera/contract/gallery';

export type TabParams = {
  Gallery: undefined;
  Activity: undefined;
  Map: undefined;
  Cameras: undefined;
  Account: undefined;
};

export type RootStackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  SignIn: undefined;
  Register: undefined;
  MagicLink: { token: string };
  VerifyEmail: { token: string };
  Profile: undefined;
  Password: { reason?: 'revoked' } | undefined;
  Language: undefined;
  Privacy: undefined;
  Licences: undefined;
  DeleteData: undefined;
  Alerts: undefined;
  PendingChanges: undefined;
  Export: undefined;
  Picture: { pictureId: string; filter?: PictureFilter };
  Video: { pictureId: string };
  Location: { locationId: string };
  LocationEdit: { locationId?: string } | undefined;
  Camera: { cameraId: string };
  CameraEdit: { cameraId: string };
  AddCamera: { locationId?: string } | undefined;
  MessageLog: { cameraId: string };
  Import: { cameraId: string };
  Invite: { locationId: string };
  ScanInvite: undefined;
  AcceptInvite: { token: string };
};

export type ScreenProps<RouteName extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  RouteName
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's way to type `useNavigation`.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends RootStackParams {}
  }
}
