import { generateSW } from 'workbox-build';

/**
 * Lets a web build start with no network or server. A load asks the server first, so a new build takes over at the next
 * load. A page that is open keeps the code that it started with, and is never reloaded.
 */
export async function makeServiceWorker(folder) {
  const { warnings } = await generateSW({
    globDirectory: folder,
    globPatterns: ['**/*.{html,js,css,wasm,ttf,png,ico,txt,webmanifest}'],
    // Expo puts fonts and SQLite under assets/node_modules, which the default would leave out.
    globIgnores: [],
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
    maximumFileSizeToCacheInBytes: 10e6,
    directoryIndex: null,
    runtimeCaching: [
      {
        urlPattern: ({ request }) => request.mode === 'navigate',
        handler: 'NetworkOnly',
        options: {
          precacheFallback: { fallbackURL: 'index.html' },
          plugins: [
            {
              requestWillFetch: async ({ request }) => new Request(request.url, { signal: AbortSignal.timeout(2000) }),
              fetchDidSucceed: async ({ response }) => (response.ok ? response : Promise.reject(new Error('No app'))),
            },
          ],
        },
      },
    ],
    skipWaiting: true,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    swDest: `${folder}/sw.js`,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
