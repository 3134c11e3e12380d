import eslint from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

export default defineConfig(
    globalIgnores(['dist']),
    eslint.configs.recommended,
    tseslint.configs.recommendedTypeChecked,
    {
        languageOptions: {
            parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
        },
        rules: {
            '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_' }],
        },
    },
    {
        files: ['src/**'],
        ignores: ['**/__tests__/**'],
        rules: {
            'no-restricted-imports': [
                'error',
                { patterns: ['**/dev/**', '**/testing/**', '**/benchmarks/**'] },
            ],
        },
    },
    {
        files: ['dev/store/public/*.js'],
        languageOptions: { globals: { document: 'readonly', window: 'readonly' } },
    },
    {
        files: ['**/__tests__/**', '**/*.js', '*.config.ts'],
        extends: [tseslint.configs.disableTypeChecked],
    }
);
