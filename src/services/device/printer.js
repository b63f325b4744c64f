import { File } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { printAsync, printToFileAsync } from 'expo-print';
import { allocateExportFile } from './exportFiles';

// In points, 72 to the inch.
const LETTER_SIZE = { width: 612, height: 792 };
const A4_SIZE = { width: 595, height: 842 };
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

// Only iOS reports that the print dialog was cancelled.
const PRINT_CANCELLED_CODE = 'ERR_PRINT_INCOMPLETE';

function buildPrintOptions(html) {
  const [{ regionCode }] = getLocales();
  const pageSize = LETTER_REGIONS.includes(regionCode) ? LETTER_SIZE : A4_SIZE;
  // Without textZoom, Android's WebView applies the system font scale to the page.
  return { html, ...pageSize, textZoom: 100 };
}

export const printer = {
  async printHtml(html) {
    try {
      await printAsync(buildPrintOptions(html));
    } catch (error) {
      if (error.code !== PRINT_CANCELLED_CODE) throw error;
    }
  },
  async writePdf(name, html) {
    const file = allocateExportFile(name);
    // expo-print gives the PDF a random name.
    const { uri } = await printToFileAsync(buildPrintOptions(html));
    await new File(uri).move(file);
    return file.uri;
  },
};
