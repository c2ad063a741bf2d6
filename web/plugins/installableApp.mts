import type {Plugin} from 'vite';
import {VitePWA} from 'vite-plugin-pwa';

/** Emits the web app manifest and a service worker that caches the build's files and no API response. */
export function buildInstallableApp(): Plugin[] {
  return VitePWA({
    registerType: 'autoUpdate',
    injectRegister: false,
    includeManifestIcons: false,
    manifest: {
      name: 'Lendcrate',
      short_name: 'Lendcrate',
      description:
        'Equipment and book lending for workplaces, clubs and classrooms',
      display: 'standalone',
      theme_color: '#1976d2',
      background_color: '#f5f5f5',
      icons: [
        {src: 'icon-192.png', sizes: '192x192', type: 'image/png'},
        {src: 'icon-512.png', sizes: '512x512', type: 'image/png'},
        {
          src: 'icon-maskable-512.png',
          sizes: '512x512',
          type: 'image/png',
          purpose: 'maskable',
        },
      ],
    },
    workbox: {
      globPatterns: [
        'index.html',
        'favicon.svg',
        'assets/*.{js,css,png,woff2,wasm}',
      ],
      skipWaiting: true,
      clientsClaim: true,
    },
  });
}
