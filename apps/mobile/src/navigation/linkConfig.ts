import type { LinkingOptions } from '@react-navigation/native';
import { APP_LINK_PATHS } from '@trail-camera/contract/links';
import type { RootStackParams } from './routes';

/** Returns the path of every route. A linked screen opens above the first one, so that Back has a target. */
export function getLinkConfig(isSignedIn: boolean): LinkingOptions<RootStackParams>['config'] {
  return {
    initialRouteName: isSignedIn ? 'Tabs' : 'SignIn',
    screens: {
      ...APP_LINK_PATHS,
      // The filter is the gallery's state and no part of a link.
      Picture: {
        path: APP_LINK_PATHS.Picture,
        parse: { filter: () => undefined },
        stringify: { filter: () => '' },
      },
      Tabs: {
        screens: { Gallery: '', Activity: 'activity', Map: 'map', Cameras: 'cameras', Account: 'account' },
      },
      SignIn: 'sign-in',
      Register: 'register',
      Profile: 'account/profile',
      Password: 'account/password',
      Language: 'account/language',
      Privacy: 'account/privacy',
      Licences: 'account/licences',
      DeleteData: 'account/delete',
      PendingChanges: 'pending-changes',
      Video: 'picture/:pictureId/video',
      Location: 'location/:locationId',
      LocationEdit: 'edit-location/:locationId?',
      Invite: 'location/:locationId/invite',
      ScanInvite: 'scan-invite',
      AddCamera: 'add-camera',
      CameraEdit: 'camera/:cameraId/edit',
      MessageLog: 'camera/:cameraId/messages',
      Import: 'camera/:cameraId/import',
    },
  };
}
