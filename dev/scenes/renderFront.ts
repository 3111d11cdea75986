import { mirrorPath } from '../../src/components/artwork/pathData';
import type { BodyType } from './bodyTypes';
import { renderEndGlass, renderEndView } from './renderEndView';
import { renderPlate } from './renderPlate';
import {
  renderClipped,
  renderMirrored,
  renderPanelGap,
  renderRepeated,
  renderSoftEllipse,
  renderSoftStroke,
} from './shading';

const WINDSCREEN =
  'M0,-142 Q30,-142 49,-139 Q55,-138 57,-133 L70,-104 Q71,-100 65,-100 Q32,-103 0,-103';
const MIRROR_INDICATOR = '<path d="M89,-107.5 L102,-107" stroke="#e8eef3" stroke-width=".9"/>';
const WIPERS =
  '<path d="M-48,-103 L-8,-107 M2,-104 L46,-106.5" stroke="#050607" stroke-width="1.1"/>';
const STEERING_WHEEL =
  '<path d="M17,-104 C19,-117 44,-117 46,-104" stroke="#07090b" stroke-width="2.6"/>';

function renderProjector(x: number, y: number, radius: number): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="#1b2733" stroke="url(#chrome)"/>
    <circle cx="${x}" cy="${y}" r="${radius * 0.6}" fill="#e9f4ff"/>
    ${renderSoftEllipse('highlight', [x, y], [radius * 2.4, radius * 2], 0.6)}`;
}

function renderHalf({ front }: BodyType): string {
  return `${renderSoftStroke('M54,-99 Q46,-91 38,-83', '#000', 7, 0.2)}
    ${renderSoftStroke('M50,-99 Q42,-91 35,-83', '#fff', 3, 0.5)}
    ${renderSoftEllipse('highlight', [64, -60], [30, 6], 0.45)}
    ${renderSoftEllipse('shadow', [68, -50], [28, 8], 0.3)}
    ${renderPanelGap('M71,-100 Q76,-92 70,-82 M0,-83 Q30,-83 48,-79 M85,-70 L91,-62')}
    <path d="${front.headlight}" fill="url(#headlight)" stroke="#08090b" stroke-width="1.1"/>
    ${renderProjector(62, -74, 3)}${renderProjector(74, -76, 3.8)}
    <path d="M50,-69 L72,-70 Q81,-70.5 83,-79" stroke="#f6fbff" stroke-width="1.3"/>
    <path d="M58,-43 L81,-50 Q85,-51 85,-46 L84,-33 Q84,-29 79,-29 L65,-29 Q62,-29 61,-33 Z" fill="#0e1013"/>
    <path d="M62,-40 H82 M64,-35 H82" stroke="#2a2e34" stroke-width=".9"/>
    <circle cx="75" cy="-38" r="3.6" fill="url(#chrome)" stroke="#050607"/>`;
}

function renderGrille(id: string, halfPath: string, slatColor: string): string {
  const path = mirrorPath(halfPath);
  const mesh = `<rect x="-60" y="-85" width="120" height="65" fill="#07080a"/>
    ${renderRepeated(21, (index) => `<path d="M${index * 5 - 50},-85 v65" stroke="#1c1f24" stroke-width=".8"/>`)}
    ${renderRepeated(15, (index) => `<path d="M-60,${index * 4.2 - 83} q60,2 120,0" stroke="${slatColor}" stroke-width=".9"/>`)}
    ${renderSoftStroke(path, '#000', 8, 0.9)}`;
  return `${renderClipped(id, path, mesh)}<path d="${path}" stroke="${slatColor}" stroke-width="1.1"/>`;
}

export function renderFront(bodyType: BodyType, plate: string): string {
  const panels = `${renderEndGlass(WINDSCREEN)}${STEERING_WHEEL}${WIPERS}
    ${renderSoftEllipse('highlight', [-12, -93], [52, 8], 0.5)}
    ${renderSoftEllipse('highlight', [0, -54], [60, 4], 0.35)}
    ${renderMirrored(renderHalf(bodyType))}
    ${renderGrille('grille', bodyType.front.grille, '#b4bcc4')}
    ${renderGrille('intake', bodyType.front.intake, '#2a2e34')}
    <ellipse cy="-69" rx="7" ry="5" fill="#151a21" stroke="url(#chrome)" stroke-width="1.4"/>
    <path d="M0,-72 l3.5,3 l-3.5,3 l-3.5,-3 Z" fill="url(#chrome)"/>
    ${renderPlate(plate, -45)}`;
  return renderEndView(bodyType, panels, MIRROR_INDICATOR);
}
