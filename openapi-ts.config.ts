import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.json',
  output: {
    path: 'src/services/generated',
    // The generated runtime names DOM types that React Native's type definitions lack.
    header: ['// Generated from server/openapi.json by `npm run generate:api`.', '// @ts-nocheck'],
  },
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true, baseUrl: false },
    '@hey-api/typescript',
    { name: '@hey-api/sdk', auth: false },
  ],
});
