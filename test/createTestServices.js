import { startAppLifecycle } from '../src/services/appLifecycle';
import { createServices } from '../src/services/createServices';
import { createTestAdapters } from './createTestAdapters';
import { createTestServer } from './createTestServer';

const cleanups = [];

afterEach(() => cleanups.splice(0).forEach((cleanUp) => cleanUp()));

/**
 * Launches the app's services on test adapters and a scripted server.
 * @param {object} [options] Pass an earlier result to relaunch on the same phone.
 */
export async function createTestServices({
  adapters = createTestAdapters(),
  routes = createTestServer(),
} = {}) {
  const services = await createServices(adapters);
  cleanups.push(startAppLifecycle(services), () => services.queryClient.clear());
  return { services, adapters, routes };
}
