import { writeFile } from 'node:fs/promises';

import { buildOpenApiDocument } from './document.js';

await writeFile('openapi.json', `${JSON.stringify(buildOpenApiDocument(), null, 4)}\n`);
