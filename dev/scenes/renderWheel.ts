import type { BodyType } from './bodyTypes';
import { renderRepeated, renderSoftEllipse } from './shading';

/** The wheel is drawn with a radius of 100, then scaled to `wheelRadius`. */
export function renderWheel(centerX: number, { wheelRadius, spokeCount }: BodyType): string {
  const halfWidth = 48 / spokeCount;
  const spokes = renderRepeated(
    spokeCount,
    (index) => `<g transform="rotate(${centerX + (index * 360) / spokeCount})">
      <path d="M${-halfWidth},-12 Q${-halfWidth / 2},-40 ${-halfWidth},-68 H${halfWidth}
        Q${halfWidth / 2},-40 ${halfWidth},-12 Z" fill="#d3d8dd" stroke="#6c747d" stroke-width="2"/>
    </g>`,
  );
  return `<g transform="translate(${centerX} ${0.6 - wheelRadius}) scale(${wheelRadius / 100})">
    <circle r="100" fill="#141517"/>
    <circle r="85" stroke="#25272b" stroke-width="15"/>
    <circle r="86" stroke="#34373c" stroke-width="4" stroke-dasharray="5 3 5 3 5 3 5 3 5 233"/>
    <circle r="73" fill="#08090a"/>
    <circle r="39" stroke="#4b5057" stroke-width="20"/>
    <path d="M42,-20 A46,46 0 0 1 42,20" stroke="#25282c" stroke-width="20"/>
    ${spokes}
    <circle r="69" stroke="url(#chrome)" stroke-width="5"/>
    <circle r="21" fill="#c9cfd5"/>
    ${renderRepeated(5, (index) => `<circle cy="-15" r="2.8" fill="#33383e" transform="rotate(${index * 72})"/>`)}
    <circle r="8" fill="#22262b" stroke="#f1f3f5" stroke-width="1.5"/>
    ${renderSoftEllipse('shadow', [0, -58], [84, 50], 0.4)}
  </g>`;
}
