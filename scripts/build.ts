// Builds dist/server and dist/web, each only if its sources have changed.
import buildServer from './builds/server';
import buildWebApp from './builds/webApp';

// npm runs this after every install too, and install.mjs leaves it to each command to build what it needs.
if (!process.env.INSTALL_ONLY) {
  await buildServer();
  await buildWebApp();
}
