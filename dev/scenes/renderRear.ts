import type { BodyType } from './bodyTypes';
import { renderEndGlass, renderEndView } from './renderEndView';
import { renderPlate } from './renderPlate';
import { renderMirrored, renderPanelGap, renderSoftEllipse, renderSoftStroke } from './shading';

const MIRROR_GLASS = `<path d="M84.5,-105 V-110.5 Q84.5,-113.5 89,-113.5 Q101.5,-113.5 102,-107
  Q101.5,-103.5 96,-103.5 Z" fill="url(#chrome)" stroke="#0b0d10" stroke-width="1.4"/>`;

function renderHalf({ rear }: BodyType): string {
  return `${renderPanelGap('M69,-106 Q66,-98 64,-90 L60,-68 Q58,-60 49,-60 H0 M84,-77 L91,-66')}
    <path d="${rear.taillight}" fill="url(#taillight)" stroke="#210406" stroke-width=".9"/>
    ${renderSoftStroke(rear.lightGuide, '#ff3b30', 6, 0.9)}
    <path d="${rear.lightGuide}" stroke="#ff9486" stroke-width="1.1"/>
    <path d="M67,-87.5 H77" stroke="#f3e6e4" stroke-width="1.8"/>
    <path d="M63,-41 L83,-44 V-40 L65,-38 Z" fill="#b3141f" stroke="#30060a" stroke-width=".6"/>`;
}

export function renderRear(bodyType: BodyType, plate: string): string {
  const panels = `${renderEndGlass(bodyType.rear.glass)}
    <path d="M-13,-139.5 H13" stroke="#b3141f" stroke-width="1.8"/>
    ${renderSoftStroke('M-68,-100 Q0,-104 68,-100', '#fff', 3, 0.7)}
    ${renderSoftStroke('M-68,-96 Q0,-100 68,-96', '#000', 6, 0.25)}
    <path d="M-42,-84 H42 L34,-64 H-34 Z" fill="url(#shade)"/>
    ${renderSoftStroke('M-88,-59 Q-70,-55 0,-55 Q70,-55 88,-59', '#fff', 6, 0.5)}
    ${renderSoftEllipse('shadow', [0, -46], [110, 8], 0.3)}
    ${renderMirrored(renderHalf(bodyType))}
    <path d="M-66,-18 L-56,-33 Q-54,-36 -48,-36 H48 Q54,-36 56,-33 L66,-18 Z" fill="#16181b"/>
    <path d="M-32,-23 H32" stroke="#7d858e" stroke-width="2"/>
    <rect x="-55" y="-28" width="13" height="6" rx="3" fill="#030304" stroke="url(#chrome)"/>
    <path d="M0,-99.5 l3.5,2.5 l-3.5,2.5 l-3.5,-2.5 Z" fill="url(#chrome)" stroke="#22262b" stroke-width=".4"/>
    ${renderPlate(plate, -74.5)}`;
  return renderEndView(bodyType, panels, MIRROR_GLASS);
}
