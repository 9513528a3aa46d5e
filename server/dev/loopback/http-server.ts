import { once } from 'node:events';
import {
    createServer,
    type IncomingHttpHeaders,
    type IncomingMessage,
    type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

export const LOOPBACK_HOST = '127.0.0.1';

export interface LoopbackRequest {
    path: string;
    headers: IncomingHttpHeaders;
    body: string;
}

export interface LoopbackResponse {
    statusCode: number;
    json?: object;
}

/** An HTTP server on an ephemeral loopback port. */
export class LoopbackHttpServer {
    private readonly server = createServer((request, response) => {
        this.sendResponse(request, response).catch(() => response.destroy());
    });

    constructor(
        private readonly handleRequest: (
            request: LoopbackRequest,
        ) => LoopbackResponse,
    ) {}

    get url(): string {
        const { port } = this.server.address() as AddressInfo;
        return `http://${LOOPBACK_HOST}:${port}`;
    }

    async start(): Promise<void> {
        await once(this.server.listen(0, LOOPBACK_HOST), 'listening');
    }

    async stop(): Promise<void> {
        this.server.close().closeAllConnections();
        await once(this.server, 'close');
    }

    private async sendResponse(
        request: IncomingMessage,
        response: ServerResponse,
    ): Promise<void> {
        const { statusCode, json } = this.handleRequest({
            path: request.url ?? '/',
            headers: request.headers,
            body: await text(request),
        });
        response
            .writeHead(statusCode, { 'content-type': 'application/json' })
            .end(JSON.stringify(json));
    }
}
