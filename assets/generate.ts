/** Draws the icons, the splash images and the map markers. Run it with `npx tsx assets/generate.ts`. */
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import Ionicons from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import { chromium, type Page } from '@playwright/test';

import { BRAND_MARK_PATH, BRAND_MARK_SIZE } from '@/components/brandMarkPath';
import { MARKER_ICON_SIZE, MARKER_LABEL_SIZE, type MarkerStyle } from '@/services/map/markerStyle';
import type { MarkerAppearance } from '@/services/map/types';
import {
  getMarkerImageKey,
  HEADING_STEP_DEG,
  listMarkerLayers,
  MARKER_PIXEL_RATIO,
  MAX_MARKER_NUMBER,
} from '@/services/map/yandex/markerLayers';
import { SCHEME_COLORS } from '@/theme/colors';

const { dark, light } = SCHEME_COLORS;

/** `markScale` is the share of the image that the mark's box takes. Android masks all but the central 61%. */
const BRAND_IMAGES = [
  { name: 'icon.png', size: 1024, markScale: 0.68, color: dark.vehicle, background: dark.background },
  { name: 'adaptive-icon.png', size: 1024, markScale: 0.46, color: dark.vehicle },
  { name: 'notification-icon.png', size: 96, markScale: 0.96, color: '#FFFFFF' },
  { name: 'splash-dark.png', size: 512, markScale: 1, color: dark.vehicle },
  { name: 'splash-light.png', size: 512, markScale: 1, color: light.vehicle },
];

const FONT_FILES = {
  Ionicons: '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf',
  Inter: '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf',
};

async function writeBrandImages(page: Page): Promise<void> {
  for (const { name, size, markScale, color, background } of BRAND_IMAGES) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`
      <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background ?? 'none'}">
        <svg width="${size * markScale}" viewBox="0 0 ${BRAND_MARK_SIZE} ${BRAND_MARK_SIZE}">
          <path d="${BRAND_MARK_PATH}" fill="${color}" fill-rule="evenodd" />
        </svg>
      </body>`);
    await page.screenshot({ path: path.join(__dirname, name), omitBackground: !background });
  }
}

async function loadFonts(page: Page): Promise<void> {
  for (const [family, file] of Object.entries(FONT_FILES)) {
    const source = `url(data:font/ttf;base64,${readFileSync(require.resolve(file), 'base64')})`;
    await page.evaluate(async (font) => void document.fonts.add(await new FontFace(font.family, font.source).load()), {
      family,
      source,
    });
  }
}

function drawMarker(page: Page, markerLayer: MarkerStyle): Promise<string> {
  const content = markerLayer.icon
    ? { text: String.fromCodePoint(Ionicons[markerLayer.icon]), font: `${MARKER_ICON_SIZE}px Ionicons` }
    : { text: markerLayer.label ?? '', font: `${MARKER_LABEL_SIZE}px Inter` };
  return page.evaluate(
    ({ layer, text, font, pixelRatio }) => {
      const size = layer.haloDiameter * pixelRatio;
      const canvas = Object.assign(document.createElement('canvas'), { width: size, height: size });
      const context = canvas.getContext('2d')!;
      context.setTransform(pixelRatio, 0, 0, pixelRatio, size / 2, size / 2);
      for (const [color, diameter] of [
        [layer.haloColor, layer.haloDiameter],
        [layer.borderWidth > 0 ? layer.borderColor : 'transparent', layer.diameter],
        [layer.fillColor, layer.diameter - 2 * layer.borderWidth],
      ] as const) {
        context.fillStyle = color;
        context.beginPath();
        context.arc(0, 0, diameter / 2, 0, 2 * Math.PI);
        context.fill();
      }
      context.rotate(((layer.iconRotationDeg ?? 0) * Math.PI) / 180);
      Object.assign(context, { font, fillStyle: layer.contentColor, textAlign: 'center' });
      const { actualBoundingBoxAscent, actualBoundingBoxDescent } = context.measureText(text);
      context.fillText(text, 0, (actualBoundingBoxAscent - actualBoundingBoxDescent) / 2);
      return canvas.toDataURL('image/png');
    },
    { layer: markerLayer, ...content, pixelRatio: MARKER_PIXEL_RATIO },
  );
}

function listAllMarkerLayers(): MarkerStyle[] {
  const deviceTypes = ['vehicle', 'watch', 'pet'] as const;
  const headings = [undefined, ...Array.from({ length: 360 / HEADING_STEP_DEG }, (_, step) => step * HEADING_STEP_DEG)];
  const appearances: MarkerAppearance[] = [
    ...(['point', 'user', 'alarm', 'home', 'school'] as const).map((kind) => ({ kind })),
    ...Array.from({ length: MAX_MARKER_NUMBER + 1 }, (_, index) => ({ kind: 'number' as const, value: index + 1 })),
    ...deviceTypes.flatMap((deviceType) =>
      headings.flatMap((headingDeg) =>
        [false, true].map((isStale) => ({ kind: 'device' as const, deviceType, headingDeg, isStale })),
      ),
    ),
  ];
  return [dark, light]
    .flatMap((scheme) => deviceTypes.map((accentName) => ({ ...scheme, accent: scheme[accentName] })))
    .flatMap((colors) => appearances.flatMap((appearance) => listMarkerLayers(appearance, colors)));
}

async function writeMarkerImages(page: Page): Promise<void> {
  await loadFonts(page);
  const dataUris: Record<string, string> = {};
  for (const layer of listAllMarkerLayers()) dataUris[getMarkerImageKey(layer)] ??= await drawMarker(page, layer);
  writeFileSync(path.join(__dirname, 'markers.json'), `${JSON.stringify(dataUris, null, 2)}\n`);
}

async function generateAssets(): Promise<void> {
  const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH ?? '/usr/bin/chromium' });
  try {
    const page = await browser.newPage();
    await writeBrandImages(page);
    await writeMarkerImages(page);
  } finally {
    await browser.close();
  }
}

void generateAssets();
