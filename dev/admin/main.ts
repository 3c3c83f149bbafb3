import { renderAdminPage } from '@gablebid/admin/src/renderAdminPage';
import { browserLocalPersistence } from 'firebase/auth';

import { createEmulatorClient } from '../emulatorClient';

renderAdminPage(
  createEmulatorClient({ persistence: browserLocalPersistence, host: location.hostname }),
);
