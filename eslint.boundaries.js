/** App layers, highest first. A layer imports only the layers after it, type imports included. */
const APP_LAYERS = [
  ['navigation/navigators'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['actions'],
  ['navigation/routes'],
  ['stores'],
  ['services'],
  ['utils', 'theme'],
];

/** Server modules, highest first. A module imports only the services of modules in later rows. */
const SERVER_LAYERS = [
  ['accounts', 'imports', 'bootstrap', 'abuse-reports'],
  ['workouts', 'crews'],
  [
    'weeks',
    'challenges',
    'crew-programmes',
    'cards',
    'live-workouts',
    'history',
    'measurements',
    'profiles',
    'comparisons',
  ],
  ['personal-records', 'drops', 'splits', 'personal-entities', 'planned-workouts', 'auth'],
  ['messages'],
  ['media'],
  ['users', 'memberships', 'exercises', 'cosmetics'],
];

const TOOLING_DIRECTORIES = ['./dev', './test', './bench'];

const workspaceZones = [
  { target: './core', from: ['./mobile', './server', ...TOOLING_DIRECTORIES] },
  { target: './mobile', from: ['./server', ...TOOLING_DIRECTORIES] },
  { target: './server', from: ['./mobile', ...TOOLING_DIRECTORIES] },
];

const getAppPath = (directory) => `./mobile/src/${directory}`;
const getModulePath = (moduleName) => `./server/src/modules/${moduleName}`;

const appZones = [
  ...APP_LAYERS.slice(1).map((layer, index) => ({
    target: layer.map(getAppPath),
    from: APP_LAYERS.slice(0, index + 1)
      .flat()
      .map(getAppPath),
    message: 'A layer imports only the layers after it in APP_LAYERS.',
  })),
  {
    target: ['./mobile/App.tsx', ...APP_LAYERS.flat().map(getAppPath)],
    from: getAppPath('adapters'),
    message: 'Only an entry point imports adapters.',
  },
  {
    target: getAppPath('adapters'),
    from: APP_LAYERS.slice(0, -2).flat().map(getAppPath),
    message: 'An adapter imports only services, utils and the theme.',
  },
  {
    target: getAppPath('stores/!(overlays)/**'),
    from: getAppPath('stores/overlays'),
    message: 'A flow that asks or shows a toast belongs in actions/.',
  },
  ...Object.entries({ components: './ui', hooks: './ui', stores: './overlays', actions: [] }).map(
    ([directory, except]) => ({
      target: getAppPath('components/ui'),
      from: getAppPath(directory),
      except: [except].flat(),
      message: 'components/ui imports no feature.',
    }),
  ),
];

const serverModules = SERVER_LAYERS.flatMap((layer, depth) =>
  layer.map((name) => ({ name, depth })),
);

const serverZones = [
  ...serverModules.flatMap((importer) =>
    serverModules
      .filter((imported) => imported !== importer)
      .map((imported) => ({
        target: getModulePath(importer.name),
        from: getModulePath(imported.name),
        except: imported.depth > importer.depth ? ['./service.ts'] : [],
        message: 'A module calls another only through its service, and only downward.',
      })),
  ),
  {
    target: getModulePath('*/*[rR]outes.ts'),
    from: getModulePath('*/*[rR]epository.ts'),
    message: 'Routes call the service.',
  },
  {
    target: getModulePath('*/*[rR]epository.ts'),
    from: [getModulePath('*/service.ts'), getModulePath('*/*[rR]outes.ts')],
    message: 'A repository calls no service.',
  },
  { target: './server/src/infrastructure', from: './server/src/modules' },
];

export const importZones = [...workspaceZones, ...appZones, ...serverZones];
