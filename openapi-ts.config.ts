import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.json',
  output: 'src/services/generated',
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true, baseUrl: false },
    '@hey-api/typescript',
    { name: '@hey-api/sdk', auth: false },
  ],
});
