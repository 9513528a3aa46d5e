// Renders every PNG in assets/images from mark.svg.
// Usage: node scripts/render-icons.ts

import { chromium } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { findChromiumPath } from '../e2e/support/chromium.ts';

const IMAGE_DIRECTORY = path.join(import.meta.dirname, '../assets/images');

interface Palette {
    primary: string;
    ring: string;
    sun: string;
}

interface ImageSpecification {
    fileName: string;
    sizePx: number;
    /** Width of the mark as a fraction of `sizePx`. */
    markScale: number;
    palette: Palette;
    /** A CSS background. The image is transparent without it. */
    background?: string;
}

const PALETTES = {
    onBrand: { primary: '#FFFFFF', ring: '#5EDDB4', sun: '#FCD34D' },
    onLight: { primary: '#0F6E56', ring: '#34C89A', sun: '#F5B83D' },
    onDark: { primary: '#F1F5F9', ring: '#34C89A', sun: '#FCD34D' },
    white: { primary: '#FFFFFF', ring: '#FFFFFF', sun: '#FFFFFF' },
};

// Android's safe zone is a 66 dp circle in the 108 dp adaptive icon.
const ADAPTIVE_MARK_SCALE = 54 / 108;

const IMAGES: ImageSpecification[] = [
    {
        fileName: 'icon.png',
        sizePx: 1024,
        markScale: 0.76,
        palette: PALETTES.onBrand,
        background: 'linear-gradient(#15866A, #0C5F4A)',
    },
    {
        fileName: 'adaptive-icon-foreground.png',
        sizePx: 1024,
        markScale: ADAPTIVE_MARK_SCALE,
        palette: PALETTES.onBrand,
    },
    {
        fileName: 'adaptive-icon-monochrome.png',
        sizePx: 1024,
        markScale: ADAPTIVE_MARK_SCALE,
        palette: PALETTES.white,
    },
    {
        fileName: 'notification-icon.png',
        sizePx: 96,
        markScale: 1,
        palette: PALETTES.white,
    },
    {
        fileName: 'splash-light.png',
        sizePx: 1024,
        markScale: 1,
        palette: PALETTES.onLight,
    },
    {
        fileName: 'splash-dark.png',
        sizePx: 1024,
        markScale: 1,
        palette: PALETTES.onDark,
    },
];

function buildHtml(markSvg: string, image: ImageSpecification): string {
    const { markScale, palette, background = 'transparent' } = image;
    return `<!doctype html>
        <style>
            body {
                display: grid;
                place-items: center;
                height: 100vh;
                margin: 0;
                background: ${background};
            }
            svg { width: ${markScale * 100}vw; }
            #roof, #check { stroke: ${palette.primary}; }
            #ring { stroke: ${palette.ring}; }
            #sun { fill: ${palette.sun}; }
        </style>
        ${markSvg}`;
}

const markSvg = await readFile(path.join(IMAGE_DIRECTORY, 'mark.svg'), 'utf8');
const browser = await chromium.launch({ executablePath: findChromiumPath() });
const page = await browser.newPage();
for (const image of IMAGES) {
    await page.setViewportSize({ width: image.sizePx, height: image.sizePx });
    await page.setContent(buildHtml(markSvg, image));
    await page.screenshot({
        path: path.join(IMAGE_DIRECTORY, image.fileName),
        omitBackground: image.background === undefined,
    });
}
await browser.close();
