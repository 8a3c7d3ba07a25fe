export const scanner = {
  scanner: {
    reason: 'Pawmanac needs the camera to read the code. No picture is saved or sent.',
    deniedTitle: 'Camera access is off',
    deniedMessage: 'Type the code instead, or turn on camera access in your settings.',
    failedTitle: 'The scanner couldn’t start',
    failedMessage: 'Close other apps that use the camera and try again, or type the code instead.',
    allow: 'Allow camera',
    openSettings: 'Open Settings',
    torchOn: 'Turn on the light',
    torchOff: 'Turn off the light',
    drug: { title: 'Scan a medicine pack', hint: 'Hold the pack’s QR code or barcode in the frame.' },
    invite: {
      title: 'Scan an invite',
      hint: 'Hold the invite’s QR code in the frame.',
      typeInstead: 'Type the code',
    },
  },
};
