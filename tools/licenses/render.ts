import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildLicenseFile } from './licenseFile';
import { PROJECT_ROOT } from './notice';

writeFileSync(path.join(PROJECT_ROOT, 'assets/licenses.json'), buildLicenseFile());
