jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/report.pdf', numberOfPages: 1 })),
}));

// As in the library's native code, iOS resolves to a path and Android to a URI.
jest.mock('react-native-view-shot', () => ({
  async captureRef() {
    const { Platform } = jest.requireActual('react-native');
    return Platform.OS === 'ios' ? '/cache/card.png' : 'file:///cache/card.png';
  },
}));
