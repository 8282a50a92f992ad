export const en = {
  scanner: {
    refusedTitle: 'No access to your phone’s camera',
    refusedMessage: 'Allow it in the settings to scan a QR code.',
  },
};
