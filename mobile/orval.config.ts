import { defineConfig } from 'orval';

export default defineConfig({
  manhal: {
    input: '../server/openapi.json',
    output: {
      target: `${process.env.API_OUTPUT_DIRECTORY ?? 'src/api/generated'}/index.ts`,
      client: 'react-query',
      clean: true,
      override: {
        header: () => [
          'Generated from server/openapi.json by `npm run generate:api`. Do not edit.',
        ],
        mutator: { path: 'src/api/client.ts', name: 'sendRequest' },
      },
    },
  },
});
