import { ExportScreen } from '../screens/Export/ExportScreen';
import { ImportScreen } from '../screens/Import/ImportScreen';
import { ImportPreviewScreen } from '../screens/ImportPreview/ImportPreviewScreen';
import { Stack } from './Stack';

export const importExportScreens = (
  <>
    <Stack.Screen name="Import" component={ImportScreen} />
    <Stack.Screen name="ImportPreview" component={ImportPreviewScreen} />
    <Stack.Screen name="Export" component={ExportScreen} />
  </>
);
