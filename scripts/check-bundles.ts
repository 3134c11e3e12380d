import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const EXPORT_DIRECTORY = 'dist';
const MAX_BUNDLE_BYTES = 5_000_000;
const DEVELOPMENT_SOURCE = /^\/(dev|test|e2e|benchmarks|server)\//;

function readJson(filePath: string) {
    return JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, filePath), 'utf8'));
}

/** Checks the Hermes bundle that `npm run export` wrote for `platform`. */
function checkBundle(platform: string): void {
    const bundlePath: string = readJson('metadata.json').fileMetadata[platform].bundle;
    const sources: string[] = readJson(`${bundlePath}.map`).sources;
    const { size } = statSync(path.join(EXPORT_DIRECTORY, bundlePath));
    console.log(
        `${platform}: ${(size / 1e6).toFixed(2)} MB, target at most ${MAX_BUNDLE_BYTES / 1e6} MB`
    );

    assert.ok(sources.includes('/index.ts'), `The ${platform} source map does not list /index.ts`);
    const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
    assert.deepEqual(developmentSources, [], `The ${platform} bundle contains development code`);
    assert.ok(size <= MAX_BUNDLE_BYTES, `The ${platform} bundle exceeds ${MAX_BUNDLE_BYTES} bytes`);
}

checkBundle('ios');
checkBundle('android');
