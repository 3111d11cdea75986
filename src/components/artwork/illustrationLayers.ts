import type { ColorName } from '../../theme';
import { createCirclePath, createRoundedRectPath, mirrorPath } from './pathData';

/** Coordinates are in a 200 × 150 box centred on the origin. */
interface Layer {
  path: string;
  fill?: ColorName;
  stroke?: ColorName;
}

function createShape(path: string): Layer {
  return { path, fill: 'surface', stroke: 'accent' };
}

/** `glyph` holds relative commands, starting at the centre of the badge. */
function createBadge(tone: 'accent' | 'success' | 'warning' | 'danger', glyph: string): Layer[] {
  return [
    { path: createCirclePath(47, 27, 17), fill: `${tone}Tint`, stroke: tone },
    { path: `M47,27 ${glyph}`, stroke: tone },
  ];
}

/** One half of the progress bar: four segments, starting at `x`. */
function createSegments(x: number, fill: ColorName): Layer {
  const segments = [0, 1, 2, 3].map((index) => createRoundedRectPath(x + index * 15, 52, 12, 4, 2));
  return { path: segments.join(' '), fill };
}

const GLYPHS = {
  plus: 'm-7,0 h14 m-7,-7 v14',
  check: 'm-7,0.5 l5,5 l9.5,-10.5',
  cross: 'm-5.5,-5.5 l11,11 m0,-11 l-11,11',
  pause: 'm-4,-6 v12 m8,-12 v12',
  exclamation: 'm0,-8 v9 m0,6.4 v0.2',
  question: 'm-5,-4 c0,-6.5 10,-6.5 10,0 c0,3.5 -5,3.5 -5,7 m0,5.4 v0.2',
  lock: 'm-6.5,-2 h13 v9.5 h-13 z m2.5,0 v-3 a4,4 0 0 1 8,0 v3',
  link: 'm-3,3 l6,-6 m-4,-2.5 l1.5,-1.5 a4.6,4.6 0 0 1 6.5,6.5 l-1.5,1.5 m-4.5,4.5 l-1.5,1.5 a4.6,4.6 0 0 1 -6.5,-6.5 l1.5,-1.5',
};

const VEHICLE: Layer[] = [
  createShape(
    mirrorPath(`M42,22 L42,32 Q42,36 38,36 L33,36 Q29,36 29,32 L29,22 Z
      M41,-15 L41,-18 Q41,-21 45,-21 Q52,-21 52,-17 Q52,-14 48,-14 Z`),
  ),
  createShape(`M0,-38 C12,-38 19,-37.5 24,-36.5 Q29,-35.5 31,-31 L38,-14 Q45,-9 45,1 L45,19
    Q45,27 37,27 L-37,27 Q-45,27 -45,19 L-45,1 Q-45,-9 -38,-14 L-31,-31 Q-29,-35.5 -24,-36.5
    C-19,-37.5 -12,-38 0,-38 Z`),
  {
    path: `M-22,-30.5 Q0,-32.5 22,-30.5 Q24.5,-30 25.5,-28 L31,-14 Q0,-16 -31,-14 L-25.5,-28
      Q-24.5,-30 -22,-30.5 Z ${mirrorPath('M22,3 L24.5,-2 L38,-5 Q39,2 34,2.5 Z')}
      ${createRoundedRectPath(-14, 11, 28, 9, 2)}`,
    fill: 'accentTint',
    stroke: 'accent',
  },
  { path: 'M-15,-3 H15 M-13,3 H13', stroke: 'borderStrong' },
];

const CLOUD = createShape(`M-32,30 A24,24 0 0 1 -35,-17.8 A32,32 0 0 1 26.5,-13.5
  A22,22 0 1 1 34,30 Z`);

export const ILLUSTRATION_LAYERS = {
  emptyLog: [...VEHICLE, ...createBadge('accent', GLYPHS.plus)],
  entryComplete: [
    ...VEHICLE,
    createSegments(-61, 'success'),
    createSegments(4, 'borderStrong'),
    ...createBadge('success', GLYPHS.check),
  ],
  noMatch: [
    createShape(`${createRoundedRectPath(-64, -30, 128, 44, 7)} M30,-30 V14`),
    {
      path: `M-54,1 l5,-14 l5,14 m-8.5,-4 h7 M-36,-13 l5,-4 v18 M-22,-13 c0,-5.5 9,-5.5 9,0.5
        c0,4 -6,8 -9,13.5 h9 M-5,-17 h8.5 l-5,7 c8,-0.5 7,11 1,11 q-4,0 -4.5,-3
        M12,-13 l9,14 m0,-14 l-9,14 M39,-20 h6 l-4,10 M50,-20 h6 l-4,10`,
      stroke: 'borderStrong',
    },
    { path: 'M59.5,39.5 L70,50', stroke: 'accent' },
    ...createBadge('accent', GLYPHS.cross),
  ],
  allUploaded: [
    CLOUD,
    { path: 'M-4,16 V-14 m-12,12 l12,-12 l12,12', stroke: 'accent' },
    createSegments(-61, 'success'),
    createSegments(4, 'success'),
    ...createBadge('success', GLYPHS.check),
  ],
  offline: [
    CLOUD,
    {
      path: 'M-25,-3 a30,30 0 0 1 42,0 M-18,5 a20,20 0 0 1 28,0 M-11,12.5 a10,10 0 0 1 14,0 M-4,19 v0.2',
      stroke: 'borderStrong',
    },
    { path: 'M-20,-15 L13,20', stroke: 'accent' },
    ...createBadge('warning', GLYPHS.pause),
  ],
  cloudLink: [
    CLOUD,
    {
      path: 'M-23,-9 q0,-4 4,-4 h9 l5,5 h16 q4,0 4,4 v17 q0,4 -4,4 h-30 q-4,0 -4,-4 Z',
      fill: 'accentTint',
      stroke: 'accent',
    },
    ...createBadge('accent', GLYPHS.link),
  ],
  cameraDenied: [
    createShape(`M-39,-26 H-22 L-17,-35 Q-15.5,-38 -12,-38 H12 Q15.5,-38 17,-35 L22,-26 H39
      Q49,-26 49,-16 V24 Q49,34 39,34 H-39 Q-49,34 -49,24 V-16 Q-49,-26 -39,-26 Z`),
    { path: createCirclePath(0, 3, 20), fill: 'accentTint', stroke: 'accent' },
    createShape(createCirclePath(0, 3, 11)),
    { path: 'M-39,-15 h9', stroke: 'borderStrong' },
    ...createBadge('warning', GLYPHS.lock),
  ],
  notFound: [
    createShape(createRoundedRectPath(-38, -42, 76, 86, 9)),
    { path: createRoundedRectPath(-16, -48, 32, 13, 5), fill: 'accentTint', stroke: 'accent' },
    {
      path: `${createRoundedRectPath(-25, -22, 50, 16, 3)} M11,-22 v16`,
      fill: 'accentTint',
      stroke: 'accent',
    },
    { path: 'M-25,7 H20 M-25,18 H14 M-25,29 H0', stroke: 'borderStrong' },
    ...createBadge('accent', GLYPHS.question),
  ],
  failure: [
    createShape('M-29,32 L-7,-40 Q-6,-44 -2,-44 H2 Q6,-44 7,-40 L29,32 Z'),
    {
      path: 'M-12.5,-22 H12.5 L16.5,-9 H-16.5 Z M-20.4,4 H20.4 L24.4,17 H-24.4 Z',
      fill: 'accentTint',
      stroke: 'accent',
    },
    createShape(createRoundedRectPath(-41, 32, 82, 9, 4)),
    ...createBadge('danger', GLYPHS.exclamation),
  ],
} satisfies Record<string, Layer[]>;

export const BACKGROUND_LAYERS: Layer[] = [
  { path: createRoundedRectPath(-84, -64, 168, 128, 14), fill: 'accentTint' },
  {
    path: mirrorPath(
      'M62,-72 L72,-72 C83,-72 92,-63 92,-52 L92,-42 M92,42 L92,52 C92,63 83,72 72,72 L62,72',
    ),
    stroke: 'borderStrong',
  },
];
