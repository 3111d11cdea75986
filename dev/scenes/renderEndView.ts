import { mirrorPath } from '../../src/components/artwork/pathData';
import type { BodyType } from './bodyTypes';
import { renderClipped, renderMirrored, renderSoftEllipse, renderSoftStroke } from './shading';

const BODY_PATH = `M0,-147 C22,-147 40,-146 50,-143.5 C57,-142 60,-138 63,-132 L77,-102
  C86,-95 90,-86 90.5,-72 Q92,-50 90,-30 Q89,-19 78,-19 H-78 Q-89,-19 -90,-30 Q-92,-50 -90.5,-72
  C-90,-86 -86,-95 -77,-102 L-63,-132 C-60,-138 -57,-142 -50,-143.5 C-40,-146 -22,-147 0,-147 Z`;
const TYRE = `<rect x="65" y="-50" width="23.5" height="50.5" rx="5" fill="url(#tyre)"/>
  <path d="M70.5,-40 V0 M74.7,-40 V0 M78.9,-40 V0 M83,-40 V0" stroke="#060607" stroke-width=".9"/>`;
const DOOR_MIRROR = `<path d="M75,-101 L88,-104" stroke="#111316" stroke-width="4"/>
  <path d="M83,-104 V-111 Q83,-115 89,-115 Q103,-115 103.5,-107 Q103,-102 96,-102 Z"
    fill="url(#paintedPart)" stroke="#000" stroke-opacity=".35" stroke-width=".4"/>`;
const ROOF_RAIL =
  '<path d="M53,-143 L51,-146.5 L45,-147.5 L44,-144" fill="#2b2f35" stroke="#2b2f35" stroke-width="2"/>';

/** Draws a window and the cabin behind it. `halfPath` is the half with x ≥ 0. */
export function renderEndGlass(halfPath: string): string {
  const path = mirrorPath(halfPath);
  const seat = `<rect x="22" y="-129" width="19" height="13" rx="5" fill="#11171c"/>
    <path d="M9,-98 Q10,-115 22,-115 H41 Q53,-115 54,-98 Z M27,-117 h9 v3 h-9 Z" fill="#141b21"/>`;
  return renderClipped(
    'endGlass',
    path,
    `<rect x="-75" y="-143" width="150" height="46" fill="url(#glass)"/>
    <path d="M-40,-133 H40 L48,-114 H-48 Z" fill="#a9bcc6" fill-opacity=".22"/>
    ${renderMirrored(seat)}
    <rect x="-10" y="-134" width="20" height="6" rx="2.5" fill="#0c1014"/>
    <path d="M-3,-142 h6 l-1,9 h-4 Z" fill="#0c1014"/>
    <path d="M-44,-143 h30 l-22,46 h-38 Z M-9,-143 h5 l-19,46 h-7 Z" fill="url(#sheen)" fill-opacity=".45"/>
    ${renderSoftEllipse('highlight', [20, -140], [70, 14], 0.22)}
    <path d="${path}" stroke="#08090b" stroke-width="3.5"/>`,
  );
}

/** Draws the shell that the front and rear share, with `panels` clipped to it. */
export function renderEndView(bodyType: BodyType, panels: string, mirrorDetail: string): string {
  const bodywork = `<path d="${BODY_PATH}" fill="url(#paint)"/>
    ${renderMirrored(`${renderSoftEllipse('shadow', [96, -56], [36, 70], 0.55)}
      ${renderSoftStroke('M59,-135 L74,-102 Q84,-94 86,-86', '#fff', 4, 0.5)}`)}
    ${renderSoftStroke(BODY_PATH, '#000', 4, 0.4)}
    <path d="M-92,-20 Q0,-17 92,-20" stroke="#1b1d21" stroke-width="${bodyType.hasCladding ? 26 : 6}"/>
    ${panels}`;
  return `<path d="M-66,-40 H66 V${-13 - bodyType.lift} H-66 Z" fill="#060708"/>${renderMirrored(TYRE)}
    <g transform="translate(0 ${-bodyType.lift})">
      ${renderMirrored(DOOR_MIRROR + mirrorDetail + (bodyType.hasRoofRails ? ROOF_RAIL : ''))}
      ${renderClipped('body', BODY_PATH, bodywork)}
    </g>`;
}
