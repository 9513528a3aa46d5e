import { inject, onTestFinished } from 'vitest';
import { ServerProcess } from './server-process.js';

export function killAfterTest(serverProcess: ServerProcess): ServerProcess {
    onTestFinished(async () => {
        await serverProcess.kill('SIGKILL');
    });
    return serverProcess;
}

/** Spawns the production build, and kills it when the test ends. */
export function spawnServer(environment: NodeJS.ProcessEnv): ServerProcess {
    return killAfterTest(
        ServerProcess.spawnProduction(inject('releaseDirectory'), environment),
    );
}
