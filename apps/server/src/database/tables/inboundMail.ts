export type InboundMailTables = {
  mailboxes: { cameraId: string; localPart: string };
};
