import { expect, test } from 'vitest';

import committedDocument from '../../openapi.json';
import { buildOpenApiDocument } from '../document.js';

test('openapi.json matches the output of `npm run generate:openapi`', () => {
    expect(committedDocument).toEqual(buildOpenApiDocument());
});
