import type { BodyType } from './bodyTypes';
import { renderWheel } from './renderWheel';
import { renderClipped, renderPanelGap, renderSoftEllipse, renderSoftStroke } from './shading';

const WHEEL_CENTERS_X = [-137, 131];
const PANEL_GAPS = `M-85,-97 C-92,-80 -90,-55 -86,-35 Q-85,-29 -78,-29 L70,-29 Q78,-29 80,-37
  C84,-62 96,-76 112,-85 Q121,-93 121,-105 M22,-101 Q15,-66 18,-29
  M-102,-99 Q-145,-94 -172,-86 M-184,-69 L-170,-58 M196,-85 L163,-61
  M150,-93 h13 q3,0 3,3 v7 q0,3 -3,3 h-13 q-3,0 -3,-3 v-7 q0,-3 3,-3`;

function renderSideGlass(path: string): string {
  const contents = `<path d="${path}" fill="url(#glass)"/>
    <path d="M-58,-104 Q-40,-124 -22,-130 Q30,-137 88,-130 L94,-109 Z" fill="#a9bcc6" fill-opacity=".3"/>
    <path d="M2,-98 L8,-110 M11,-120 L12,-125 M82,-102 L88,-113 M90,-119 L91,-121"
      stroke="#10151a" stroke-width="11"/>
    <path d="M-44,-98 L-50,-110 M-80,-99 L-58,-103" stroke="#10151a" stroke-width="3.5"/>
    <path d="M-20,-145 h26 l-30,50 h-26 Z M60,-145 h12 l-30,50 h-12 Z M78,-145 h4 l-30,50 h-4 Z"
      fill="url(#sheen)" fill-opacity=".4"/>
    <path d="M20,-146 h12 l-3,48 h-15 Z M92,-146 h5 l9,48 h-6 Z M-90,-96 L-66,-116 V-96 Z" fill="#0b0d10"/>
    <path d="${path}" stroke="#08090b" stroke-width="4"/>`;
  return `${renderClipped('sideGlass', path, contents)}
    <path d="${path}" stroke="#cfd5db" stroke-width=".9"/>`;
}

function renderReflections(bodyPath: string): string {
  return `<path d="M-176,-80 Q0,-89 220,-98 V-72 Q0,-64 -176,-72 Z" fill="url(#shade)" fill-opacity=".5"/>
    ${renderSoftStroke('M-172,-83 Q0,-92 215,-101', '#fff', 8, 0.4)}
    <path d="M-176,-80 Q0,-89 220,-98" stroke="#fff" stroke-opacity=".55" stroke-width=".6"/>
    ${renderSoftEllipse('shadow', [-5, -54], [150, 18], 0.28)}
    <path d="M-88,-39 Q10,-41 88,-52 L80,-30 H-86 Z" fill="url(#sheen)" fill-opacity=".5"/>
    ${renderSoftEllipse('highlight', [-40, -75], [70, 14], 0.2)}
    ${renderSoftEllipse('shadow', [-228, -50], [36, 70], 0.5)}
    ${renderSoftEllipse('shadow', [230, -60], [40, 80], 0.5)}
    ${renderSoftStroke('M178,-64 L224,-68 M-222,-56 L-186,-57', '#fff', 5, 0.3)}
    ${renderSoftStroke(bodyPath, '#000', 5, 0.4)}
    ${renderSoftStroke('M-96,-105 Q-56,-134 -32,-140.5 Q20,-149 84,-142', '#fff', 3, 0.6)}`;
}

function renderWheelArch(centerX: number, { wheelRadius, lift, hasCladding }: BodyType): string {
  const radius = wheelRadius + 4;
  const arch = `M${centerX - radius},-16 V${lift * 0.7 - wheelRadius}
    a${radius},${radius} 0 0 1 ${2 * radius},0 V-16`;
  return `${renderSoftStroke(arch, '#000', 26, 0.3)}
    <path d="${arch}" stroke="${hasCladding ? '#1e2024' : 'url(#paintedPart)'}" stroke-width="9"/>
    <path d="${arch}" fill="#050607"/>`;
}

function renderDoorHandle(x: number, y: number): string {
  return `${renderSoftEllipse('shadow', [x + 10, y + 3], [12, 6], 0.65)}
    <rect x="${x}" y="${y}" width="20" height="3.6" rx="1.8" fill="url(#chrome)"/>`;
}

export function renderProfile(bodyType: BodyType): string {
  const { profile, lift, hasCladding, hasRoofRails } = bodyType;
  const bodyPath = `M-212,-19 Q-222,-19 -222,-29 C-225,-40 -226,-53 -223,-63 ${profile.upperBody}
    Q226,-68 225,-54 L223,-36 Q221,-27 211,-26 L165,-21 L90,-19 Z`;
  const bodywork = `<path d="${bodyPath}" fill="url(#paint)"/>
    ${renderReflections(bodyPath)}${renderPanelGap(PANEL_GAPS)}
    <path d="M-226,-19 H120 L226,-28" stroke="#1b1d21" stroke-width="${hasCladding ? 24 : 6}"/>
    ${WHEEL_CENTERS_X.map((x) => renderWheelArch(x, bodyType)).join('')}
    <path d="${profile.endGlass}" fill="url(#glass)" stroke="#0b0d10" stroke-width=".8"/>
    <path d="${profile.taillight}" fill="url(#taillight)" stroke="#2b0508" stroke-width=".7"/>
    <path d="M190,-95.5 L218,-95" stroke="#ff6f61" stroke-width="1.4"/>
    <g transform="translate(0 ${-lift * 0.6})">
      <path d="M-224,-65 L-198,-67 Q-182,-71 -172,-84 Q-196,-81 -216,-75 Z" fill="url(#headlight)"
        stroke="#0b0d10" stroke-width=".7"/>
      <path d="M-219,-68 L-199,-70 Q-188,-73 -181,-80" stroke="#f2f9ff" stroke-width="1.4"/>
    </g>
    <path d="M-226,-47 L-205,-46 Q-200,-45 -199,-40 L-198,-33 H-226 Z" fill="#0e1013"/>
    <path d="M209,-46 H224" stroke="#8f1018" stroke-width="2.5"/>`;
  const roofRail = `<path d="M-8,-147 Q0,-151 20,-151.5 Q100,-153 150,-148 L162,-144 M72,-152 v3"
    stroke="#2b2f35" stroke-width="2.6"/>`;

  return `<path d="M-170,-40 H180 V${-15 - lift} H-170 Z" fill="#060708"/>
    <g transform="translate(0 ${-lift})">
      ${hasRoofRails ? roofRail : ''}
      ${renderClipped('body', bodyPath, bodywork)}${renderSideGlass(profile.sideGlass)}
      ${renderDoorHandle(-10, -87)}${renderDoorHandle(88, -92)}
      ${renderSoftEllipse('shadow', [-58, -93], [15, 9], 0.5)}
      <path d="M-68,-97 l3,-7 h8 l-2,7 Z" fill="#111316"/>
      <path d="M-72,-105 Q-70,-114 -57,-114 Q-52,-114 -52,-108 Q-52,-101 -58,-101 Q-72,-100 -72,-105 Z"
        fill="url(#paintedPart)"/>
    </g>
    ${WHEEL_CENTERS_X.map((x) => renderWheel(x, bodyType)).join('')}`;
}
