export const APP_LINK_SCHEME = 'trailcamera';

/** The paths that mails, pushes and QR codes link to, by the app's route name. The server declares them to iOS. */
export const APP_LINK_PATHS = {
  Picture: 'picture/:pictureId',
  Camera: 'camera/:cameraId',
  AcceptInvite: 'invite/:token',
  MagicLink: 'sign-in/:token',
  VerifyEmail: 'verify-email/:token',
  Export: 'export',
  Alerts: 'alerts',
} as const;
