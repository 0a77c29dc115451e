import { registerRootComponent } from 'expo';

import { startDevice } from './device/startDevice';
import { PreviewPage } from './panel/PreviewPage';
import { DEVICE_PAGE_QUERY } from './previewConfig';

if (window.location.search === DEVICE_PAGE_QUERY) {
  void startDevice();
} else {
  registerRootComponent(PreviewPage);
}
