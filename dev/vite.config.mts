import path from 'node:path'
import { transformAsync } from '@babel/core'
import { defineConfig, loadEnv, type Plugin } from 'vite'
import { rnw } from 'vite-plugin-rnw'
import svgr from 'vite-plugin-svgr'

const PROJECT_ROOT = path.resolve(import.meta.dirname, '..')

const previewPort = Number(process.env.PREVIEW_PORT ?? 5173)
const serverPort =
  loadEnv('development', path.join(PROJECT_ROOT, 'server'), 'PORT').PORT ?? 3000
const outputDirectory = path.join(PROJECT_ROOT, `build/preview-${previewPort}`)

const APP_MODULE_PATTERN = /\.tsx?$/
const LIBRARY_MODULE_PATTERN =
  /react-native-(gesture-handler|keyboard-controller|reanimated)\/.*\.js$/

/** Babel dominates the build time, so it runs only where a worklet can occur. */
const createWorkletsPlugin = (modulePatterns: RegExp[]): Plugin => ({
  name: 'worklets',
  transform: {
    filter: {
      id: modulePatterns,
      code: /['"]worklet['"]|react-native-(gesture-handler|reanimated|worklets)|use(Animated|Derived|\w*Gesture\()/,
    },
    handler: async (code, filename) => {
      const result = await transformAsync(code, {
        filename,
        cwd: PROJECT_ROOT,
        configFile: false,
        parserOpts: { plugins: ['jsx'] },
        plugins: ['react-native-worklets/plugin'],
        sourceMaps: true,
      })
      return { code: result?.code ?? code, map: result?.map }
    },
  },
})

export default defineConfig({
  root: path.join(PROJECT_ROOT, 'dev/preview'),
  cacheDir: path.join(PROJECT_ROOT, `node_modules/.vite/${previewPort}`),
  plugins: [
    svgr({ include: '**/*.svg', svgrOptions: { native: true } }),
    rnw(),
    createWorkletsPlugin([APP_MODULE_PATTERN, LIBRARY_MODULE_PATTERN]),
  ],
  resolve: {
    alias: {
      '@': path.join(PROJECT_ROOT, 'src'),
      '@dev': path.join(PROJECT_ROOT, 'dev'),
    },
  },
  optimizeDeps: {
    // The dependency scan does not see the import that svgr generates.
    include: ['react-native-svg'],
    // The scan also runs these plugins, on TypeScript that Babel cannot parse.
    rolldownOptions: {
      plugins: [createWorkletsPlugin([LIBRARY_MODULE_PATTERN])],
    },
  },
  build: {
    outDir: path.join(outputDirectory, 'dist'),
    emptyOutDir: true,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
  },
  server: {
    port: previewPort,
    strictPort: true,
    proxy: {
      '/api': {
        target: `http://127.0.0.1:${serverPort}`,
        rewrite: (requestPath) => requestPath.replace(/^\/api/, ''),
      },
    },
  },
  preview: {
    port: previewPort,
    // Cross-origin isolation gives the benchmarks a high-resolution clock.
    headers: {
      'Cross-Origin-Opener-Policy': 'same-origin',
      'Cross-Origin-Embedder-Policy': 'require-corp',
    },
  },
})
