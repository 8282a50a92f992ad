export type PushDevice = { platform: 'ios' | 'android'; token: string };

export type PushMessage = {
  title: string;
  body: string;
  imageUrl?: string;
  /** A path inside the app, such as `picture/{id}`. */
  deepLink: string;
};

export type PushSender = {
  /** Makes one attempt. Rejects on any failure other than a token that the provider no longer knows. */
  sendPush(device: PushDevice, message: PushMessage): Promise<'sent' | 'tokenInvalid'>;
};
