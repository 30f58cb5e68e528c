// Runs the Go dev server and Expo. When either exits, the other is stopped.
import { spawn, spawnSync } from 'node:child_process';
import { setTimeout as delay } from 'node:timers/promises';

const HEALTH_POLL_INTERVAL_MS = 200;

const httpAddress = process.env.HTTP_ADDRESS || ':8080';
const serverUrl = new URL(`http://${httpAddress.replace(/^:/, 'localhost:')}`);
const children = [];
let isStopping = false;

function stopChildren() {
  if (isStopping) return;
  isStopping = true;
  children.forEach((child) => child.kill());
}

function startChild(command, args, options) {
  const child = spawn(command, args, { stdio: 'inherit', ...options });
  children.push(child);
  child.on('error', (error) => console.error(error.message));
  child.on('close', (exitCode) => {
    if (!isStopping) process.exitCode = exitCode ?? 1;
    stopChildren();
  });
}

function checkServerHealth() {
  return fetch(new URL('/healthz', serverUrl), { signal: AbortSignal.timeout(1000) }).then(
    (response) => response.ok,
    () => false,
  );
}

// `go run` does not forward SIGTERM to the program, so the server is built and run directly.
const build = spawnSync('go', ['-C', 'server', 'build', '-o', 'bin/', './dev'], {
  stdio: 'inherit',
});
if (build.error) console.error(`Cannot run "go", which builds the server: ${build.error.message}`);
if (build.status !== 0) process.exit(1);

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, stopChildren);

// Expo starts second, so that a start-up error of the server is the last line of output.
startChild('./bin/dev', [], { cwd: 'server' });
while (!isStopping && !(await checkServerHealth())) await delay(HEALTH_POLL_INTERVAL_MS);

if (!isStopping) {
  startChild('expo', ['start', 'dev', '--dev-client', ...process.argv.slice(2)], {
    // The project uses no Expo account or hosted service, so the CLI needs no internet access.
    env: { EXPO_OFFLINE: '1', ...process.env, EXPO_PUBLIC_DEV_API_PORT: serverUrl.port },
  });
}
