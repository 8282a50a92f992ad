import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { DeleteDataScreen } from '../features/account/DeleteDataScreen';
import { LanguageScreen } from '../features/account/LanguageScreen';
import { LicencesScreen } from '../features/account/LicencesScreen';
import { PasswordScreen } from '../features/account/PasswordScreen';
import { PrivacyScreen } from '../features/account/PrivacyScreen';
import { ProfileScreen } from '../features/account/ProfileScreen';
import { AlertsScreen } from '../features/alerts/AlertsScreen';
import { MagicLinkScreen } from '../features/auth/MagicLinkScreen';
import { RegisterScreen } from '../features/auth/RegisterScreen';
import { SignInScreen } from '../features/auth/SignInScreen';
import { VerifyEmailScreen } from '../features/auth/VerifyEmailScreen';
import { AddCameraScreen } from '../features/cameras/AddCameraScreen';
import { CameraEditScreen } from '../features/cameras/CameraEditScreen';
import { CameraScreen } from '../features/cameras/CameraScreen';
import { VideoScreen } from '../features/devices/VideoScreen';
import { ExportScreen } from '../features/export/ExportScreen';
import { ImportScreen } from '../features/import/ImportScreen';
import { AcceptInviteScreen } from '../features/invites/AcceptInviteScreen';
import { InviteScreen } from '../features/invites/InviteScreen';
import { ScanInviteScreen } from '../features/invites/ScanInviteScreen';
import { LocationEditScreen } from '../features/locations/LocationEditScreen';
import { LocationScreen } from '../features/locations/LocationScreen';
import { MessageLogScreen } from '../features/mailbox/MessageLogScreen';
import { PendingChangesScreen } from '../features/pendingChanges/PendingChangesScreen';
import { PictureScreen } from '../features/picture/PictureScreen';
import { TabNavigator } from './TabNavigator';
import type { RootStackParams } from './routes';

const Stack = createNativeStackNavigator<RootStackParams>();

export function RootNavigator({ isSignedIn }: { isSignedIn: boolean }): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {isSignedIn ? (
        <Stack.Group>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="Profile" component={ProfileScreen} />
          <Stack.Screen name="Password" component={PasswordScreen} />
          <Stack.Screen name="Language" component={LanguageScreen} />
          <Stack.Screen name="Licences" component={LicencesScreen} />
          <Stack.Screen name="DeleteData" component={DeleteDataScreen} />
          <Stack.Screen name="Alerts" component={AlertsScreen} />
          <Stack.Screen name="VerifyEmail" component={VerifyEmailScreen} />
          <Stack.Screen name="Camera" component={CameraScreen} />
          <Stack.Screen name="AddCamera" component={AddCameraScreen} />
          <Stack.Screen name="CameraEdit" component={CameraEditScreen} />
          <Stack.Screen name="Video" component={VideoScreen} />
          <Stack.Screen name="Export" component={ExportScreen} />
          <Stack.Screen name="Import" component={ImportScreen} />
          <Stack.Screen name="Invite" component={InviteScreen} />
          <Stack.Screen name="ScanInvite" component={ScanInviteScreen} />
          <Stack.Screen name="Location" component={LocationScreen} />
          <Stack.Screen name="LocationEdit" component={LocationEditScreen} />
          <Stack.Screen name="MessageLog" component={MessageLogScreen} />
          <Stack.Screen name="PendingChanges" component={PendingChangesScreen} />
          <Stack.Screen name="Picture" component={PictureScreen} />
        </Stack.Group>
      ) : (
        <Stack.Group>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="Register" component={RegisterScreen} />
        </Stack.Group>
      )}
      {/* These work with and without a session. The key removes them from the stack when that changes. */}
      <Stack.Group navigationKey={isSignedIn ? 'signedIn' : 'signedOut'}>
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="MagicLink" component={MagicLinkScreen} />
        <Stack.Screen name="AcceptInvite" component={AcceptInviteScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
