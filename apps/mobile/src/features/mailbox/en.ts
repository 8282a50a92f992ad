export const en = {
  setup: {
    title: 'Let your camera send its pictures here',
    message:
      'Enter this address as the e\u2011mail or MMS recipient in the camera’s menu, then take a test picture.',
    waitingTitle: 'Waiting for first picture',
    waitingMessage: 'You can leave this screen.',
    noPictureTitle: 'A message arrived, but no picture',
    showMessage: 'Show message',
    arrivedTitle: 'Your first picture is here',
    arrivedMessage: '{{name}} is connected. Every new picture goes straight to your gallery.',
  },
  address: 'Recipient address',
  copyAddress: 'Copy address',
  copyValue: 'Copy {{label}}: {{value}}',
  loginTitle: 'If the camera asks for a mail server',
  login: { host: 'Server', port: 'Port', username: 'User', password: 'Password' },
  section: { title: 'E-mail delivery', login: 'Show mail server login' },
  regenerate: {
    password: {
      action: 'New password',
      title: 'Create a new password?',
      message: 'If the camera logs in, it cannot send until you enter the new password in its menu.',
      confirm: 'Create password',
      done: 'New password created',
    },
    address: {
      action: 'New address and login',
      title: 'Create a new address?',
      message:
        'The old address and login stop working at once. No picture arrives until you enter the new ones in the camera.',
      confirm: 'Create address',
      done: 'New address created',
    },
  },
  log: {
    title: 'Messages',
    none: 'None yet',
    footnote: 'The latest messages are listed here and kept for {{count}} days.',
    emptyTitle: 'No messages yet',
    emptyMessage:
      'Take a test picture. If nothing shows up here, check the address and the SIM card in the camera.',
    backToCamera: 'Check the address',
    from: 'From {{sender}}',
    openPicture_one: 'Open picture',
    openPicture_other: 'Open picture {{position}}',
    copyText: 'Copy text',
    downloadVideo: 'Download {{fileName}}',
    downloadMessage: 'Download original message',
  },
  outcome: {
    processing: 'Being processed…',
    pictures_one: '{{count}} picture',
    pictures_other: '{{count}} pictures',
    duplicates_one: 'Duplicate skipped',
    duplicates_other: '{{count}} duplicates skipped',
    videos_one: '{{count}} video',
    videos_other: '{{count}} videos',
    confirmation: 'Forwarding confirmation',
    statusOnly: 'Status only',
    noPicture: 'No picture',
  },
  problems: {
    image_too_large: {
      title: 'Picture larger than {{maxImageMb}} MB',
      advice: 'Choose a smaller picture size in the camera.',
    },
    image_too_many_pixels: {
      title: 'Picture larger than {{maxMegapixels}} megapixels',
      advice: 'Choose a smaller picture size in the camera.',
    },
    image_too_small: { title: 'Picture too small', advice: 'Choose a larger picture size in the camera.' },
    image_unreadable: {
      title: 'Picture not readable',
      advice: 'The file was empty, damaged or not a JPEG or PNG. Check battery, SD card and signal.',
    },
    too_many_pictures: {
      title: 'More than {{maxPictureCount}} pictures',
      advice: 'The rest were skipped. Let the camera send more often.',
    },
    forwarded_too_deeply: {
      title: 'Forwarded more than {{maxForwardingDepth}} times',
      advice: 'Send the camera’s own message straight to its address.',
    },
    link_host_unknown: {
      title: 'Link from an unknown host',
      advice: 'We only load pictures from makers we know. Let the camera attach its pictures instead.',
    },
    link_failed: {
      title: 'Linked picture could not be loaded',
      advice: 'The maker’s server did not hand it over. Let the camera attach its pictures if it can.',
    },
    message_too_large: {
      title: 'Message larger than {{maxMessageMb}} MB',
      advice: 'Choose shorter videos or fewer pictures per message.',
    },
    message_unreadable: {
      title: 'Message not fully readable',
      advice: 'It had too many parts. Let the camera send fewer files per message.',
    },
    processing_failed: {
      title: 'Message could not be processed',
      advice: 'Something went wrong on our side. Download the original message to see any missing pictures.',
    },
  },
};
