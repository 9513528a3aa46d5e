import { type ChildProcessWithoutNullStreams, spawn } from 'node:child_process';
import { join } from 'node:path';
import packageJson from '../../package.json' with { type: 'json' };
import { waitUntil } from './wait-until.js';

const MAX_OUTPUT_LENGTH = 100_000;

/** An entry point of the server, running as a child process. */
export class ServerProcess {
    /** The start of stdout and stderr, interleaved. */
    output = '';
    /** Null when a signal ended the process. */
    readonly exitCode: Promise<number | null>;
    private readonly child: ChildProcessWithoutNullStreams;

    constructor(
        directory: string,
        nodeArguments: string[],
        environment: NodeJS.ProcessEnv,
    ) {
        this.child = spawn(process.execPath, nodeArguments, {
            cwd: directory,
            env: { PORT: '0', ...environment },
        });
        this.exitCode = new Promise((resolve) =>
            this.child.on('close', resolve),
        );
        for (const stream of [this.child.stdout, this.child.stderr]) {
            stream.setEncoding('utf8').on('data', (chunk: string) => {
                if (this.output.length < MAX_OUTPUT_LENGTH) {
                    this.output += chunk;
                }
            });
        }
    }

    static spawnProduction(
        releaseDirectory: string,
        environment: NodeJS.ProcessEnv,
    ): ServerProcess {
        const nodeArguments = packageJson.scripts['start:prod']
            .replace('exec node ', '')
            .split(' ');
        return new ServerProcess(releaseDirectory, nodeArguments, environment);
    }

    static spawnDev(environment: NodeJS.ProcessEnv): ServerProcess {
        return new ServerProcess(
            join(import.meta.dirname, '../..'),
            ['--import', '@swc-node/register/esm-register', 'dev/main.ts'],
            environment,
        );
    }

    get pid(): number | undefined {
        return this.child.pid;
    }

    /** Waits until the server listens, and returns its URL. */
    async waitForUrl(): Promise<string> {
        const findUrl = (): string | undefined =>
            /listening on (http:[\w/.:]+)/.exec(this.output)?.[1];
        await waitUntil(
            () => findUrl() !== undefined || this.child.stdout.closed,
        );
        const url = findUrl();
        if (!url) {
            throw new Error(
                `The server exited before listening:\n${this.output}`,
            );
        }
        return url;
    }

    kill(signal: NodeJS.Signals): Promise<number | null> {
        this.child.kill(signal);
        return this.exitCode;
    }
}
