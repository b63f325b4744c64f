import ExportCsvScreen from '../../screens/ExportCsvScreen';
import ImportCsvScreen from '../../screens/ImportCsvScreen/ImportCsvScreen';

export default {
  ImportCsv: ImportCsvScreen,
  ExportCsv: ExportCsvScreen,
};
