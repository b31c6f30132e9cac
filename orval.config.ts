import { defineConfig } from 'orval';

const CONTRACT_PATH = 'server/openapi.yaml';
const createHeader = () => [
  `Generated from ${CONTRACT_PATH} by \`npm run generate\`. Do not edit.`,
];

export default defineConfig({
  client: {
    input: CONTRACT_PATH,
    output: {
      workspace: 'shared/api/generated/client',
      target: 'api.ts',
      mode: 'tags',
      client: 'axios-functions',
      clean: true,
      override: {
        header: createHeader,
        mutator: { path: '../../http-client.ts', name: 'sendRequest' },
      },
    },
  },
  // Forms take their length limits from the constants that the zod output exports.
  limits: {
    input: CONTRACT_PATH,
    output: {
      target: 'shared/api/generated/limits/api.ts',
      mode: 'tags',
      client: 'zod',
      clean: true,
      override: {
        header: createHeader,
        zod: {
          generate: { body: true, query: true, param: false, header: false, response: false },
        },
        // The most features of a test plan is the `maxItems` of this response.
        operations: { getTestPlan: { zod: { generate: { response: true } } } },
      },
    },
  },
});
