import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { deviceCaptureServices } from './capture/captureServices';
import { deviceFileSharer } from './fileSharer';
import { deviceFileStorage } from './fileStorage';
import { deviceNetworkMonitor } from './networkMonitor';
import { deviceNotifier } from './notifier';
import { devicePdfPrinter } from './pdfPrinter';
import type { DeviceServices } from './services';

export const deviceServices: DeviceServices = {
  ...deviceCaptureServices,
  keyValueStorage: AsyncStorage,
  fileStorage: deviceFileStorage,
  fileSharer: deviceFileSharer,
  networkMonitor: deviceNetworkMonitor,
  notifier: deviceNotifier,
  pdfPrinter: devicePdfPrinter,
  SheetTextInput: BottomSheetTextInput,
};
