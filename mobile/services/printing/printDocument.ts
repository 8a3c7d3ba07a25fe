import { printToFileAsync } from 'expo-print';
import { deviceFiles } from '../files/deviceFiles';
import type { PrintDocument } from './contract';

const A4_POINTS = { width: 595, height: 842 };
/** Only iOS reads this option; Android follows the document's `@page` rule. */
const MARGIN_POINTS = { top: 36, right: 36, bottom: 36, left: 36 };

export const printDocument: PrintDocument = async (html, title) => {
  const { uri } = await printToFileAsync({ html, ...A4_POINTS, margins: MARGIN_POINTS });
  await deviceFiles.shareFile(uri, { fileName: `${title}.pdf`, mimeType: 'application/pdf' });
};
