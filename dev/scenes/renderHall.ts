import { renderMirrored, renderRepeated, renderSoftEllipse, renderClipped } from './shading';

/** Coordinates are pixels from the middle of the line where the back wall meets the floor. */
const GATE_OPENING = 'M-720,-690 H720 V0 H-720 Z';

const WALL = `<rect x="-960" y="-840" width="1920" height="840" fill="url(#wall)"/>
  <rect x="-960" y="-210" width="1920" height="210" fill="#44607f"/>
  <rect x="-960" y="-224" width="1920" height="14" fill="#e6e9ec"/>
  ${renderRepeated(16, (index) => `<path d="M${index * 120 - 900},-840 V0" stroke="#000" stroke-opacity=".07" stroke-width="3"/>`)}
  <rect x="-960" y="-18" width="1920" height="18" fill="#2b3440"/>
  <rect x="-960" y="-840" width="1920" height="76" fill="#3b424b"/>
  <rect x="-960" y="-764" width="1920" height="70" fill="url(#shade)" fill-opacity=".6"/>
  ${renderRepeated(
    4,
    (index) => `${renderSoftEllipse('highlight', [index * 480 - 720, -770], [300, 120], 0.5)}
    <rect x="${index * 480 - 850}" y="-792" width="260" height="16" rx="8" fill="#fff"/>`,
  )}`;

const FLOOR = `<rect x="-960" width="1920" height="600" fill="url(#floor)"/>
  <path d="${renderRepeated(13, (index) => `M${(index - 6) * 160},0 L${(index - 6) * 520},600`)}
    ${renderRepeated(5, (index) => `M-960,${36 * 1.9 ** index} h1920`)}"
    stroke="#000" stroke-opacity=".09" stroke-width="2.5"/>
  <rect x="-960" width="1920" height="46" fill="url(#shade)" fill-opacity=".45"/>
  ${renderMirrored(renderSoftEllipse('highlight', [720, 260], [300, 300], 0.14))}`;

const WINDOWS = renderRepeated(
  4,
  (index) => `<g transform="translate(${index * 480 - 910} -670)">
    <rect width="380" height="170" fill="url(#sky)"/><rect width="380" height="170" fill="#fff" fill-opacity=".5"/>
    <path d="M0,0 H380 V170 H0 Z M127,0 V170 M253,0 V170" stroke="#77818c" stroke-width="9"/>
    <rect x="-6" y="174" width="392" height="22" fill="url(#shade)" fill-opacity=".4"/></g>`,
);

const TOOL_CABINET = `${renderSoftEllipse('shadow', [-800, 34], [190, 26], 0.7)}
  <path d="M-890,10 v14 M-710,10 v14" stroke="#17191c" stroke-width="24"/>
  <rect x="-920" y="-240" width="240" height="250" rx="6" fill="#39414b"/>
  <rect x="-926" y="-252" width="252" height="16" rx="4" fill="#23272c"/>
  ${renderRepeated(
    5,
    (
      index,
    ) => `<rect x="-906" y="${index * 46 - 226}" width="212" height="40" rx="3" fill="#505a66"/>
    <path d="M-880,${index * 46 - 216} h160" stroke="#d5d9dd" stroke-width="5"/>`,
  )}
  <rect x="-890" y="-440" width="180" height="140" fill="#f2f4f5" stroke="#8a939c" stroke-width="5"/>
  <path d="M-866,-414 h80" stroke="#44607f" stroke-width="12"/>
  <path d="M-868,-384 h134 M-868,-364 h110 M-868,-344 h126 M-868,-324 h70" stroke="#b3bac1" stroke-width="6"/>`;

const BRAKE_TESTER_CONSOLE = `${renderSoftEllipse('shadow', [810, 32], [160, 24], 0.7)}
  <rect x="725" y="-250" width="170" height="280" rx="6" fill="#d5dade"/>
  <rect x="741" y="-196" width="138" height="206" rx="4" fill="#2f5f9e"/>
  <path d="M715,-250 h190 M810,-256 v-50" stroke="#23272c" stroke-width="16"/>
  <rect x="715" y="-424" width="190" height="124" rx="6" fill="#10263c" stroke="#1a1d21" stroke-width="10"/>
  <path d="M738,-340 a32,32 0 1 1 56,0 M826,-340 a32,32 0 1 1 56,0" stroke="#4ade9b" stroke-width="6"/>
  <path d="M766,-354 l14,-18 M854,-354 l10,-20" stroke="#fff" stroke-width="4"/>`;

function renderTree(index: number): string {
  const crown = renderRepeated(14, (clusterIndex) => {
    const angle = clusterIndex * 2.4 + index;
    const distance = 19 * Math.sqrt(14 - clusterIndex);
    return `<circle cx="${Math.cos(angle) * distance}" cy="${Math.sin(angle) * distance * 1.2}" r="34"
      fill="${Math.sin(angle + 0.7) > 0 ? '#6f9a69' : '#8bb27b'}"/>`;
  });
  return `<g transform="translate(${index * 158 - 710} ${-250 - 36 * Math.sin(index * 2.1)})">${crown}</g>`;
}

const YARD = `<rect x="-720" y="-690" width="1440" height="600" fill="url(#sky)"/>
  ${renderSoftEllipse('highlight', [-430, -540], [330, 70], 0.9)}
  ${renderSoftEllipse('highlight', [470, -590], [380, 130], 0.9)}
  <path d="M-660,-200 V-450 h190 V-200 M380,-200 V-420 h130 v-60 h150 V-200" fill="#bccbdb"/>
  ${renderRepeated(10, renderTree)}
  <rect x="-720" y="-200" width="1440" height="110" fill="#d5d8d6"/>
  ${renderRepeated(12, (index) => `<path d="M${index * 130 - 715},-202 v110" stroke="#b4b9b9" stroke-width="7"/>`)}
  <rect x="-720" y="-92" width="1440" height="92" fill="#bdbfbf"/>`;

const OPEN_GATE = `${renderClipped('gate', GATE_OPENING, YARD)}
  <rect x="-720" y="-700" width="1440" height="56" fill="#c7ccd1"/>
  <path d="M-720,-672 H720 M-720,-644 H720" stroke="#6d7680" stroke-width="5"/>
  <path d="M-752,0 V-728 H752 V0 H720 V-698 H-720 V0 Z" fill="#353c45"/>
  ${renderMirrored(`<rect x="720" y="-260" width="32" height="260" fill="#e9b824"/>
    ${renderRepeated(4, (index) => `<path d="M720,${index * 64 - 236} l32,-22 v32 l-32,22 Z" fill="#1d2024"/>`)}`)}
  <path d="M-720,0 H720 L1300,600 H-1300 Z" fill="url(#sheen)"/>
  <path d="M-720,0 H720 L1300,600 H-1300 Z" fill="#ffeec9" fill-opacity=".16"/>
  <rect x="822" y="-520" width="62" height="122" rx="14" fill="#1d2024"/>
  <circle cx="853" cy="-487" r="20" fill="#4a1c1c"/><circle cx="853" cy="-431" r="20" fill="#3ee08f"/>`;

export function renderHall(isGateOpen: boolean, laneMarking: string): string {
  return `<g transform="translate(0 840)">${WALL}${FLOOR}
    <path d="${laneMarking}" fill="#e2b52c" fill-opacity=".9"/>
    ${isGateOpen ? OPEN_GATE : WINDOWS + TOOL_CABINET + BRAKE_TESTER_CONSOLE}</g>`;
}
