export const recovery = {
  recovery: {
    newerStore: {
      title: 'Update Pawmanac',
      message:
        'Your diary was saved by a newer version of the app. It hasn’t been changed. Update the app to open it.',
    },
    unreadableStore: {
      title: 'Can’t open your diary',
      message: 'This device’s storage is full or isn’t responding. Free up some space and try again.',
    },
    failingStore: {
      status: 'Storage full',
      explanation:
        'This device’s storage is full or isn’t responding, so syncing has paused. Free up some space.',
    },
    suspendedPet: {
      title: 'Ask for a new invite to {{name}}',
      message:
        'The server was restored from a backup made before you joined. Your entries are safe on this device, and are sent once you join again.',
      remove: 'Remove from this device',
      removeTitle: 'Remove {{name}} from this device?',
      removeMessage: 'Entries that exist only on this device can’t be brought back.',
      removeConfirm: 'Remove',
    },
    previousDiary: {
      title: 'Bring your diary over?',
      message:
        'This device still has the diary you kept as {{email}}. The server no longer has that account, so you were given a new one.',
      transfer: 'Bring it over',
      transferred: 'Your diary is back.',
      discard: 'Delete the old diary',
      discardTitle: 'Delete the old diary?',
      discardMessage: 'It exists only on this device and can’t be brought back.',
    },
  },
};
