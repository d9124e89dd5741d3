import path from 'node:path'
import { transformAsync } from '@babel/core'
import { defineConfig, loadEnv, type Plugin } from 'vite'
import { rnw } from 'vite-plugin-rnw'
import svgr from 'vite-plugin-svgr'

const PROJECT_ROOT = path.resolve(import.meta.dirname, '..')
const WORKLETS_BABEL_PLUGIN = 'react-native-worklets/plugin'
const WORKLET_DEPENDENCY_FILES =
  /react-native-(gesture-handler|keyboard-controller|reanimated)\/.*\.js$/

const previewPort = Number(process.env.PREVIEW_PORT ?? 5173)
const serverPort =
  loadEnv('development', path.join(PROJECT_ROOT, 'server'), 'PORT').PORT ?? 3000
const outputDirectory = path.join(PROJECT_ROOT, `build/preview-${previewPort}`)

/** Vite prebundles dependencies without Babel, which their worklets need. */
const dependencyWorkletsPlugin: Plugin = {
  name: 'dependency-worklets',
  transform: {
    filter: { id: WORKLET_DEPENDENCY_FILES },
    handler: async (code, filename) => {
      const result = await transformAsync(code, {
        filename,
        cwd: PROJECT_ROOT,
        configFile: false,
        parserOpts: { plugins: ['jsx'] },
        plugins: [WORKLETS_BABEL_PLUGIN],
      })
      return result?.code
    },
  },
}

export default defineConfig({
  root: path.join(PROJECT_ROOT, 'dev/preview'),
  cacheDir: path.join(PROJECT_ROOT, `node_modules/.vite/${previewPort}`),
  plugins: [
    svgr({ include: '**/*.svg', svgrOptions: { native: true } }),
    rnw({ babel: { plugins: [WORKLETS_BABEL_PLUGIN] } }),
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
    rolldownOptions: { plugins: [dependencyWorkletsPlugin] },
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
