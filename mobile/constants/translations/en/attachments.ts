export const attachments = {
  video: {
    label: 'Video',
    hint: 'One clip of up to {{limit}} seconds.',
    record: 'Record video',
    choose: 'Choose video',
    remove: 'Remove video',
    play: 'Play video',
    share: 'Share video',
    compressing: 'Compressing video',
    percent: '{{percent}}%',
    loading: 'Loading the video. A new one may still be uploading.',
    offline: 'Offline. This video isn’t on this device yet, and will play when you reconnect.',
    unplayable: 'This device can’t play the video. Share it to open it in another app.',
    shareFailed: 'Couldn’t share the video. Try again.',
    premium: {
      add: 'Add video with Premium',
      title: 'Video is part of Premium',
      message:
        'Show the vet the limp or cough that never happens at the clinic. What you typed will be here when you come back.',
      confirm: 'See Premium',
    },
    problems: {
      cameraDenied: 'Camera access is off. Turn it on in Settings, or choose a video instead.',
      tooLong: 'That video is longer than {{limit}} seconds. Trim it in your gallery, then choose it again.',
      unreadable: 'That file couldn’t be converted on this device. Try another video.',
    },
  },
  documents: {
    label: 'Documents',
    hint: 'Up to {{limit}} PDFs, such as lab results.',
    attach: 'Attach PDF',
    untitled: 'Document',
    open: 'Open PDF: {{title}}',
    remove: 'Remove PDF: {{title}}',
    openFailed: 'Couldn’t open the PDF. Check your connection and try again.',
    problems: {
      tooLarge: 'That PDF is over {{limit}} MB. Choose a smaller one.',
      unreadable: 'That file isn’t a PDF. Choose another.',
    },
  },
};
