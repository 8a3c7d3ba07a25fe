import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { sanitizeFileName, type DeviceFiles } from './contract';

/** The file outlives the share sheet, because Android apps read it after the sheet has closed. */
function createOutputFile(fileName: string): File {
  const outputDirectory = new Directory(Paths.cache, 'shared');
  outputDirectory.create({ idempotent: true });
  return new File(outputDirectory, sanitizeFileName(fileName));
}

export const deviceFiles: DeviceFiles = {
  readBytes: (localUri) => new File(localUri).bytes(),
  async shareFile(localUri, { fileName, mimeType }) {
    const outputFile = createOutputFile(fileName);
    await new File(localUri).copy(outputFile, { overwrite: true });
    await shareAsync(outputFile.uri, { mimeType });
  },
  async shareText(text, { fileName, mimeType }) {
    const outputFile = createOutputFile(fileName);
    outputFile.create({ overwrite: true });
    outputFile.write(text);
    await shareAsync(outputFile.uri, { mimeType });
  },
};
