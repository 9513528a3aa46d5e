import { defineConfig } from 'orval';

export default defineConfig({
    munan: {
        input: './server/openapi.json',
        output: {
            target: './src/api/generated/client.ts',
            client: 'axios-functions',
            urlEncodeParameters: true,
            override: {
                mutator: {
                    path: './src/api/http-client.ts',
                    name: 'sendRequest',
                },
            },
        },
    },
});
