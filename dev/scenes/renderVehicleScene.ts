import type { VehicleSide } from '../../src/domain/slots';
import { BODY_TYPES, type BodyType } from './bodyTypes';
import { renderGradients, type Paint } from './gradients';
import { renderFront } from './renderFront';
import { renderHall } from './renderHall';
import { renderProfile } from './renderProfile';
import { renderRear } from './renderRear';
import { renderSoftEllipse } from './shading';

interface VehicleScene {
  plate: string;
  side: VehicleSide;
  phase: 'entry' | 'exit';
}

const PAINTS = [
  { light: '#ffffff', base: '#e3e7eb', dark: '#8f98a3' },
  { light: '#6ea3ec', base: '#1f56ad', dark: '#0b2350' },
  { light: '#f0686a', base: '#b5171f', dark: '#4d080d' },
  { light: '#e3e8ed', base: '#a2abb5', dark: '#505862' },
  { light: '#737d8a', base: '#272c34', dark: '#0b0d10' },
  { light: '#6fb197', base: '#1f624c', dark: '#0a291f' },
  { light: '#ffb26b', base: '#d3661a', dark: '#622a07' },
] as const;

/** `scale` is pixels per centimetre; `halfLength` is in centimetres. */
const END_FRAMING = {
  scale: 6.5,
  groundY: 1215,
  halfLength: 97,
  laneMarking: 'M400,0 h14 L960,600 h-44 Z M-400,0 h-14 L-960,600 h44 Z',
};
const PROFILE_FRAMING = {
  scale: 3.75,
  groundY: 1040,
  halfLength: 220,
  laneMarking: 'M-960,76 h1920 v9 h-1920 Z M-960,330 h1920 v22 h-1920 Z',
};

function hashPlate(plate: string): number {
  return [...plate.replaceAll(' ', '')].reduce(
    (hash, character) => (hash * 31 + character.charCodeAt(0)) % 1_000_003,
    0,
  );
}

function selectByHash<Item>(items: readonly [Item, ...Item[]], hash: number): Item {
  return items[hash % items.length] ?? items[0];
}

function renderVehicle(bodyType: BodyType, side: VehicleSide, plate: string): string {
  switch (side) {
    case 'front':
      return renderFront(bodyType, plate);
    case 'rear':
      return renderRear(bodyType, plate);
    case 'left':
      return renderProfile(bodyType);
    case 'right':
      return `<g transform="scale(-1 1)">${renderProfile(bodyType)}</g>`;
  }
}

/** Returns a 1920 × 1440 SVG document. `plate` determines the body type and the paint. */
export function renderVehicleScene({ plate, side, phase }: VehicleScene): string {
  const hash = hashPlate(plate);
  const { scale, groundY, halfLength, laneMarking } =
    side === 'front' || side === 'rear' ? END_FRAMING : PROFILE_FRAMING;

  return `<svg xmlns="http://www.w3.org/2000/svg" width="1920" height="1440"
    viewBox="-960 0 1920 1440" fill="none" stroke-linecap="round" stroke-linejoin="round">
    <defs>${renderGradients(selectByHash<Paint>(PAINTS, hash))}</defs>
    ${renderHall(phase === 'exit', laneMarking)}
    <g transform="translate(0 ${groundY}) scale(${scale})">
      ${renderSoftEllipse('shadow', [0, -6], [halfLength * 1.6, 36], 0.7)}
      <filter id="blur" y="-.5" height="2" color-interpolation-filters="sRGB">
        <feGaussianBlur stdDeviation="3.5"/>
      </filter>
      <path d="M${-halfLength},3 H${halfLength} l-10,-31 H${10 - halfLength} Z" fill="#000"
        fill-opacity=".78" filter="url(#blur)"/>
      ${renderVehicle(selectByHash(BODY_TYPES, hash), side, plate)}
    </g>
  </svg>`;
}
