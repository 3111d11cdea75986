import { renderRepeated } from './shading';

export interface Paint {
  light: string;
  base: string;
  dark: string;
}

type Stop = [offset: number, color: string, opacity?: number];

function renderStop([offset, color, opacity = 1]: Stop): string {
  return `<stop offset="${offset}" stop-color="${color}" stop-opacity="${opacity}"/>`;
}

function renderVerticalGradient(id: string, ...stops: Stop[]): string {
  return `<linearGradient id="${id}" x2="0" y2="1">${stops.map(renderStop).join('')}</linearGradient>`;
}

/** Opacity follows a raised cosine, so that the edge is invisible. */
function renderRadialFalloff(id: string, color: string): string {
  const stops = renderRepeated(9, (index) =>
    renderStop([index / 8, color, (1 + Math.cos((Math.PI * index) / 8)) / 2]),
  );
  return `<radialGradient id="${id}">${stops}</radialGradient>`;
}

export function renderGradients({ light, base, dark }: Paint): string {
  return [
    renderRadialFalloff('highlight', '#fff'),
    renderRadialFalloff('shadow', '#04060a'),
    renderVerticalGradient(
      'paint',
      [0, light],
      [0.1, base],
      [0.3, base],
      [0.38, light],
      [0.52, base],
      [0.72, base],
      [1, dark],
    ),
    renderVerticalGradient('paintedPart', [0, light], [0.45, base], [1, dark]),
    renderVerticalGradient('sheen', [0, '#fff', 0.5], [1, '#fff', 0]),
    renderVerticalGradient('shade', [0, '#000', 0.5], [1, '#000', 0]),
    renderVerticalGradient('glass', [0, '#526875'], [0.5, '#2b3b45'], [1, '#131b21']),
    renderVerticalGradient(
      'chrome',
      [0, '#fff'],
      [0.45, '#c3cad1'],
      [0.55, '#737c86'],
      [1, '#d5dbe0'],
    ),
    renderVerticalGradient('headlight', [0, '#0e1217'], [0.55, '#39434e'], [1, '#a3afba']),
    renderVerticalGradient('taillight', [0, '#42060b'], [0.45, '#a80f1a'], [1, '#52070d']),
    renderVerticalGradient('tyre', [0, '#08090a'], [0.6, '#222427'], [1, '#111214']),
    renderVerticalGradient('wall', [0, '#9aa2ab'], [0.4, '#d3d8dc'], [1, '#bcc2c8']),
    renderVerticalGradient('floor', [0, '#979da3'], [0.4, '#7d848b'], [1, '#565c63']),
    renderVerticalGradient('sky', [0, '#7db4e8'], [0.7, '#d7e9f7'], [1, '#f3f6f4']),
  ].join('');
}
